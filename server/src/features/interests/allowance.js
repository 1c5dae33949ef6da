import { addDays, getDailyInterestLimit } from '@rifqa/rules';
import sql from 'sql-template-tag';

/**
 * Counts the last 24 hours' unaccepted interests. A profile also inherits those that the account's
 * deleted profiles sent before it was made, so that replacing a profile resets nothing.
 */
export async function getAllowance({ db, clock }, profile) {
  const interests = await db.queryRows(sql`
    select interests.created_at
    from interests join profiles sender on sender.id = from_profile_id
    where (sender.id = ${profile.id}
        or (sender.former_account_id = ${profile.ownerAccountId}
          and interests.created_at <= ${profile.createdAt}))
      and state <> 'accepted' and interests.created_at > ${addDays(clock.now(), -1)}
    order by interests.created_at desc`);

  const limit = getDailyInterestLimit(profile.isPremium);
  const remaining = Math.max(0, limit - interests.length);
  return {
    limit,
    remaining,
    nextAt: remaining > 0 ? null : addDays(interests[limit - 1].createdAt, 1),
  };
}
