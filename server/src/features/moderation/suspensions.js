import sql from 'sql-template-tag';
import { lockAccounts } from '../../access/accounts.js';
import { withTransaction } from '../../database/database.js';
import { publishAccountUpdate, publishProfileRemoval } from '../../realtime/accountEvents.js';
import { publishEvent } from '../../realtime/eventChannel.js';
import { SESSIONS_REVOKED } from '../accounts/sessions.js';
import { publishProfileChats } from '../chats/events.js';
import { endWaliLinks } from '../wali/links.js';
import { appendLogEntry } from './auditLog.js';
import { queryNumberedPage } from './numberedPages.js';

/** A null `reason` reinstates. Returns the ids of the account's profiles. */
async function setSuspensionReason(services, accountId, reason) {
  await services.db.execute(
    sql`update accounts set suspension_reason = ${reason} where id = ${accountId}`,
  );
  const profiles = await services.db.queryRows(sql`
    update profiles set is_suspended = ${reason !== null} where owner_account_id = ${accountId}
    returning id`);
  const profileIds = profiles.map(profile => profile.id);
  await publishProfileChats(services, profileIds);
  await publishAccountUpdate(services, accountId);
  return profileIds;
}

/** The sessions stay valid, so that the owner can read the reason, export and delete. */
async function closeSockets(services, accountId) {
  const sessions = await services.db.queryRows(
    sql`select id from sessions where account_id = ${accountId}`,
  );
  await publishEvent(services, accountId, SESSIONS_REVOKED, {
    sessionIds: sessions.map(({ id }) => id),
  });
}

/** `reason` is a code of `CHOICES.reportReason`. */
export const suspendAccount = withTransaction(async (services, accountId, reason) => {
  await lockAccounts(services, [accountId]);
  const profileIds = await setSuspensionReason(services, accountId, reason);
  await endWaliLinks(services, sql`wali_account_id = ${accountId}`, 'stepped_down');
  await publishProfileRemoval(services, profileIds);
  await closeSockets(services, accountId);
});

/** Returns the outcome's code. */
export const reinstateAccount = withTransaction(async (services, moderator, accountId) => {
  await lockAccounts(services, [accountId]);
  const rowCount = await services.db.execute(sql`
    select from accounts where id = ${accountId} and suspension_reason is not null`);
  if (rowCount === 0) return 'not_suspended';
  await setSuspensionReason(services, accountId, null);
  await appendLogEntry(services, moderator, { action: 'reinstate', subjectId: accountId });
  return 'reinstate';
});

/** The list shows email addresses, by which a moderator matches an appeal, so it is logged. */
export async function viewSuspensions(services, moderator, { email, page }) {
  await appendLogEntry(services, moderator, { action: 'view_suspensions' });
  return queryNumberedPage(
    services,
    sql`
      select accounts.id, email, suspension_reason, entry.created_at as suspended_at, entry.report_id,
        array(select first_name from profiles
          where owner_account_id = accounts.id order by profiles.created_at) as first_names
      from accounts left join lateral (
        select created_at, report_id from moderation_log
        where subject_id = accounts.id and action = 'suspend' order by moderation_log.id desc limit 1
      ) entry on true
      where suspension_reason is not null and strpos(email, ${email}) > 0
      order by suspended_at desc nulls last, accounts.id`,
    page,
  );
}
