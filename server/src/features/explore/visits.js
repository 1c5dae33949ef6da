import sql from 'sql-template-tag';
import { selectWardIds } from '../../access/chats.js';
import { lockProfilePair } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';

/** Keeps one row per visitor. A wali leaves none on his ward's profile. */
export const recordVisit = withTransaction(async (services, viewer, memberId) => {
  // The lock prevents an insert after a concurrent deletion of either profile.
  await lockProfilePair(services, viewer, memberId);
  await services.db.execute(sql`
    insert into visits select ${viewer.id}, ${memberId}, ${services.clock.now()}
    where ${memberId}::uuid not in (${selectWardIds(viewer.ownerAccountId)})
    on conflict (from_profile_id, to_profile_id) do update set visited_at = excluded.visited_at`);
});
