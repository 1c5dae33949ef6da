import { addDays, LIMITS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { publishEvents } from '../../realtime/eventChannel.js';

export const CHAT_ID_COLUMN = sql`
  (select id from chats where (woman_profile_id, man_profile_id)
    in ((from_profile_id, to_profile_id), (to_profile_id, from_profile_id))) as chat_id`;

/** Reads compare `expires_at` themselves, so nothing depends on when this runs. */
export const expireInterests = ({ db, clock }, condition = sql`true`) =>
  db.execute(sql`
    update interests set state = 'expired', resolved_at = expires_at
    where state = 'pending' and expires_at <= ${clock.now()} and ${condition}`);

/**
 * Selects the end of the wait after a decline or withdrawal. It binds the account that sent the
 * interest, and any account that received the sending profile in a handover.
 */
export const selectWaitEnd = (sender, toProfileId, now) => sql`
  select max(resolved_at) + make_interval(hours => ${LIMITS.interestWaitDays * 24}) as wait_ends_at
  from interests join profiles sender on sender.id = from_profile_id
  where to_profile_id = ${toProfileId}
    and ${sender.ownerAccountId} in (from_account_id, sender.owner_account_id, sender.former_account_id)
    and state in ('declined', 'withdrawn') and resolved_at > ${addDays(now, -LIMITS.interestWaitDays)}`;

/** Returned by a statement that writes interests, for `publishInterestUpdates`. */
export const INTEREST_WITH_OWNERS = sql`*,
  (select owner_account_id from profiles where id = from_profile_id) as sender_account_id,
  (select owner_account_id from profiles where id = to_profile_id) as recipient_account_id`;

function buildUpdate({ id, state }, { accountId, profileId, memberId, pendingStatus }) {
  const interestStatus = { pending: pendingStatus, accepted: 'accepted' }[state] ?? null;
  const data = { interestId: id, profileId, memberId, interestStatus };
  return { accountIds: [accountId], event: 'interest.updated', data };
}

/** Publishes the new `interestStatus` to the sender and the recipient of each interest. */
export const publishInterestUpdates = (services, interests) =>
  publishEvents(
    services,
    interests.flatMap(interest => {
      const { senderAccountId, recipientAccountId, fromProfileId, toProfileId } = interest;
      return [
        buildUpdate(interest, {
          accountId: senderAccountId,
          profileId: fromProfileId,
          memberId: toProfileId,
          pendingStatus: 'sent',
        }),
        buildUpdate(interest, {
          accountId: recipientAccountId,
          profileId: toProfileId,
          memberId: fromProfileId,
          pendingStatus: 'received',
        }),
      ];
    }),
  );

/** Moves the pending interests that match `condition` to `state`, and tells both sides. */
export async function closeInterests(services, condition, state) {
  await expireInterests(services, condition);
  const interests = await services.db.queryRows(sql`
    update interests set state = ${state}, resolved_at = ${services.clock.now()}
    where state = 'pending' and ${condition}
    returning ${INTEREST_WITH_OWNERS}`);
  await publishInterestUpdates(services, interests);
  return interests;
}

/** Expiring them, unlike a decline, starts no wait and does not reveal a block. */
export const cancelInterests = (services, condition) =>
  closeInterests(services, condition, 'expired');
