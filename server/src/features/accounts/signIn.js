import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccount } from '../../access/accounts.js';
import { withTransaction } from '../../database/database.js';
import { verifyPassword } from '../../security/passwords.js';
import { limitSignIn } from '../../security/rateLimits.js';
import { findVerifiedAccount } from './accounts.js';
import { createSession } from './sessions.js';

const MAX_PENDING_CANDIDATES = 3;

/** A password that was replaced while it was being checked must not leave a session behind. */
const openSession = withTransaction(async (services, account, device) => {
  const { passwordHash } = await lockAccount(services, account.id);
  if (passwordHash !== account.passwordHash) throw new Refusal('credentials_incorrect');
  return createSession(services, account.id, device);
});

export async function findPendingSignUp({ db }, { email, password }) {
  const pendingAccounts = await db.queryRows(sql`
    select * from accounts where email = ${email} and not email_verified
    order by created_at desc limit ${MAX_PENDING_CANDIDATES}`);
  for (const account of pendingAccounts) {
    if (await verifyPassword(account.passwordHash, password)) return account;
  }
  return null;
}

export async function signIn(services, { email, password, device }, ip) {
  await limitSignIn(services, email, ip);
  const verifiedAccount = await findVerifiedAccount(services, email);
  const account = (await verifyPassword(verifiedAccount?.passwordHash, password))
    ? verifiedAccount
    : await findPendingSignUp(services, { email, password });
  if (!account) throw new Refusal('credentials_incorrect');
  return openSession(services, account, device);
}
