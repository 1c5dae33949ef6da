import sql from 'sql-template-tag';
import { selectWardIds } from '../../access/chats.js';
import { lockProfilePair } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';

// The locks keep a like or visit from being written after a concurrent deletion has erased them.

export const addLike = withTransaction(async (services, viewer, memberId) => {
  await lockProfilePair(services, viewer, memberId);
  await services.db.execute(sql`
    insert into likes values (${viewer.id}, ${memberId}, ${services.clock.now()})
    on conflict do nothing`);
});

export async function removeLike({ db }, viewer, memberId) {
  await db.execute(sql`
    delete from likes where from_profile_id = ${viewer.id} and to_profile_id = ${memberId}`);
}

/** Keeps one row per visitor. A wali leaves none on his ward's profile. */
export const recordVisit = withTransaction(async (services, viewer, memberId) => {
  await lockProfilePair(services, viewer, memberId);
  await services.db.execute(sql`
    insert into visits select ${viewer.id}, ${memberId}, ${services.clock.now()}
    where ${memberId}::uuid not in (${selectWardIds(viewer.ownerAccountId)})
    on conflict (from_profile_id, to_profile_id) do update set visited_at = excluded.visited_at`);
});
