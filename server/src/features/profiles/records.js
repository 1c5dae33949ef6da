import sql from 'sql-template-tag';
import { buildAssignments } from '../../database/statements.js';
import { publishAccountUpdate } from '../../realtime/accountEvents.js';

/** Writes `changes` and tells the owner's devices. */
export async function updateProfile(services, profileId, changes) {
  const { ownerAccountId } = await services.db.queryRow(sql`
    update profiles set ${buildAssignments(changes)} where id = ${profileId}
    returning owner_account_id`);
  await publishAccountUpdate(services, ownerAccountId);
}
