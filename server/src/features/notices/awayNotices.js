import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { buildUnreadCondition } from '../chats/readMarks.js';
import { queueNotice } from './noticeEmails.js';
import { updateActivityTimestamp } from './presence.js';

const AWAY_AFTER_MS = 5 * MINUTE_MS;
const NOTICE_INTERVAL_MS = HOUR_MS;
const LOOKBACK_MS = 3 * NOTICE_INTERVAL_MS;

function findAwayAccounts({ db, clock }) {
  const getTimeAgo = milliseconds => addMilliseconds(clock.now(), -milliseconds);
  return db.queryRows(sql`
    with unseen_events as (
      select recipient.owner_account_id, messages.sent_at as occurred_at, 'message' as kind
      from messages
      join chats on chats.id = messages.chat_id
      join profiles recipient on recipient.id in (woman_profile_id, man_profile_id)
      where messages.sent_at > ${getTimeAgo(LOOKBACK_MS)} and chats.state = 'active'
        and ${buildUnreadCondition(sql`recipient.id`, sql`chats.id`)}
      union all
      select owner_account_id, coalesce(resolved_at, interests.created_at), state
      from interests
      join profiles on profiles.id = case state when 'pending' then to_profile_id else from_profile_id end
      where state in ('pending', 'accepted')
        and not exists (select from profiles party
          where party.id in (from_profile_id, to_profile_id) and party.is_suspended)
        and coalesce(resolved_at, interests.created_at) > ${getTimeAgo(LOOKBACK_MS)}
    )
    select accounts.id, email, language,
      count(*) filter (where kind = 'message') as message_count,
      count(*) filter (where kind = 'pending') as interest_count,
      count(*) filter (where kind = 'accepted') as acceptance_count
    from unseen_events
    join accounts on accounts.id = unseen_events.owner_account_id
    left join account_activity on account_activity.account_id = accounts.id
    where email_notices and suspension_reason is null
      and (account_activity.account_id is null or (
        connected_at <= ${getTimeAgo(AWAY_AFTER_MS)}
        and notice_sent_at <= ${getTimeAgo(NOTICE_INTERVAL_MS)}
        and occurred_at > notice_sent_at
        -- Only a read mark shows that a message was seen.
        and (kind = 'message' or occurred_at > connected_at)))
    group by accounts.id
    having min(occurred_at) <= ${getTimeAgo(AWAY_AFTER_MS)}`);
}

/** Emails counts, and never content, to the accounts that have unseen events and no running app. */
export const sendAwayNotices = withTransaction(async services => {
  const accounts = await findAwayAccounts(services);
  for (const { messageCount, interestCount, acceptanceCount, ...account } of accounts) {
    await queueNotice(services, account, {
      name: 'awayNotice',
      counts: { messages: messageCount, interests: interestCount, acceptances: acceptanceCount },
      path: messageCount + acceptanceCount > 0 ? '/app/chats' : '/app/interests',
    });
  }
  await updateActivityTimestamp(
    services,
    accounts.map(account => account.id),
    'notice_sent_at',
  );
});
