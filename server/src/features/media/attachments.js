import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { enqueueJob } from '../../jobs/queue.js';

/** Attaches unused uploads of one account and purpose to a profile, and returns their rows. */
export async function attachMedia({ db }, keys, { accountId, purpose, profileId, chatId }) {
  const rows = await db.queryRows(sql`
    update media set profile_id = ${profileId}, chat_id = ${chatId}
    where key = any(${keys}) and owner_account_id = ${accountId} and purpose = ${purpose}
      and profile_id is null
    returning preview_uri, duration_sec`);
  if (rows.length !== keys.length) throw new Refusal('media_unavailable');
  return rows;
}

/** Access ends at the commit. A job then erases the bytes, which may live outside the database. */
export const deleteMedia = withTransaction(async (services, condition) => {
  const rows = await services.db.queryRows(sql`delete from media where ${condition} returning key`);
  if (rows.length > 0) {
    await enqueueJob(services, 'eraseRenditions', { keys: rows.map(row => row.key) });
  }
});

export const eraseRenditions = ({ mediaStore }, { keys }) => mediaStore.deleteRenditions(keys);
