import { addDays } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { buildUnreadCondition } from '../chats/readMarks.js';
import { queueNotice } from './noticeEmails.js';
import { updateActivityTimestamp } from './presence.js';

const NOTIFIED_WALIS = sql`
  wali_links join accounts
    on accounts.id = wali_account_id and wali_links.state = 'active' and email_notices
  -- A wali who also runs the profile already gets its owner's notices.
  join profiles ward on ward.id = ward_profile_id and ward.owner_account_id <> accounts.id`;

export async function notifyWalisOfChat(services, ward) {
  const walis = await services.db.queryRows(sql`
    select accounts.* from ${NOTIFIED_WALIS} where ward_profile_id = ${ward.id}`);
  for (const wali of walis) {
    await queueNotice(services, wali, {
      name: 'waliChatBegan',
      values: { name: ward.firstName },
      path: '/app/wali',
    });
  }
}

/** At most one email a day for each wali, with the number of messages that he has not read. */
export const sendWaliDigests = withTransaction(async services => {
  const walis = await services.db.queryRows(sql`
    select accounts.id, email, accounts.language, count(*) as message_count
    from ${NOTIFIED_WALIS}
    left join account_activity on account_activity.account_id = accounts.id
    join chats on woman_profile_id = ward_profile_id
    join messages on messages.chat_id = chats.id
    where coalesce(wali_digest_sent_at, '-infinity') <= ${addDays(services.clock.now(), -1)}
      and messages.sent_at > coalesce(wali_digest_sent_at, '-infinity')
      and ${buildUnreadCondition(sql`accounts.id`, sql`chats.id`)}
    group by accounts.id`);

  for (const wali of walis) {
    const counts = { messages: wali.messageCount };
    await queueNotice(services, wali, { name: 'waliDigest', counts, path: '/app/wali' });
  }
  await updateActivityTimestamp(
    services,
    walis.map(wali => wali.id),
    'wali_digest_sent_at',
  );
});
