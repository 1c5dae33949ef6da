import sql from 'sql-template-tag';
import { lockProfilePair } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';

/** The lock prevents an insert after a concurrent deletion of either profile. */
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
