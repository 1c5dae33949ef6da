import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { hashToken } from '../security/tokens.js';

/** Returns the account that `token` signs in, with its `sessionId` and `isPremium`. */
export async function requireAccount({ db, clock }, token, options = {}) {
  if (!token) throw new Refusal('unauthorized');
  const now = clock.now();
  const account = await db.queryRow(sql`
    select accounts.*, sessions.id as session_id, coalesce(premium_until > ${now}, false) as is_premium
    from sessions join accounts on accounts.id = sessions.account_id
    where token_hash = ${hashToken(token)} and expires_at > ${now}`);

  if (!account) throw new Refusal('unauthorized');
  if (!account.emailVerified && !options.allowsUnverified) throw new Refusal('email_unverified');
  if (account.suspensionReason && !options.allowsSuspended) throw new Refusal('account_suspended');
  return account;
}

/** Serializes the transactions that involve these accounts. Lock accounts before any other row. */
export const lockAccounts = ({ db }, accountIds) =>
  db.execute(sql`select from accounts where id = any(${accountIds}) order by id for no key update`);

/** Locks an account and returns it as it is now. It can have been deleted since the request began. */
export async function lockAccount({ db }, accountId) {
  const account = await db.queryRow(sql`
    select * from accounts where id = ${accountId} for no key update`);
  if (!account) throw new Refusal('unauthorized');
  return account;
}
