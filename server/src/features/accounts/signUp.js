import { addMilliseconds, LIMITS, Refusal, SECOND_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccount } from '../../access/accounts.js';
import { runInTransaction, withTransaction } from '../../database/database.js';
import { UNIQUE_VIOLATION } from '../../database/errorCodes.js';
import { queueEmail } from '../../mail/emails.js';
import { consumeRateLimit, limitEmailRequest } from '../../security/rateLimits.js';
import { generateCode } from '../../security/tokens.js';
import { assertEmailNotBarred, findVerifiedAccount, insertAccount } from './accounts.js';
import { issueEmailToken } from './emailTokens.js';
import { createSession } from './sessions.js';
import { findPendingSignUp } from './signIn.js';

const hashCode = ({ keyring }, account, code) =>
  keyring.hash('code', `${account.id} ${account.email} ${code}`);

/** A known address goes through the same steps, but its email holds neither link nor code. */
async function sendVerificationEmail(services, account) {
  const owner = await findVerifiedAccount(services, account.email);
  const code = generateCode();
  const codeHash = owner ? null : hashCode(services, account, code);
  const path = await issueEmailToken(services, account.id, 'verifyEmail', codeHash);
  const content = owner
    ? { language: owner.language, name: 'existingAccount', path: '/app/open' }
    : { language: account.language, name: 'verifyEmail', path, code };
  await queueEmail(services, { to: account.email, ...content });
}

export async function signUp(services, { email, password, language, units, device }, ip) {
  await limitEmailRequest(services, email, ip);
  // A retry after a lost response must continue the sign-up whose email is already on its way.
  const pendingAccount = await findPendingSignUp(services, { email, password });
  // Outside the transaction, so that no database connection waits for the password's hash.
  const account =
    pendingAccount ?? (await insertAccount(services, { email, password, language, units }));
  return runInTransaction(services, async transaction => {
    const waitSeconds = await getResendWaitSeconds(transaction, account.id);
    if (waitSeconds === 0) await sendVerificationEmail(transaction, account);
    return createSession(transaction, account.id, device);
  });
}

export async function getResendWaitSeconds({ db, clock }, accountId) {
  const token = await db.queryRow(sql`
    select created_at from email_tokens where account_id = ${accountId} and purpose = 'verifyEmail'`);
  if (!token) return 0;
  const elapsedSeconds = (clock.now() - token.createdAt) / SECOND_MS;
  return Math.max(0, Math.ceil(LIMITS.resendCooldownSeconds - elapsedSeconds));
}

/** Sends the verification email again. A corrected `email` is exempt from the cooldown. */
export const resendVerification = withTransaction(async (services, { accountId, email, ip }) => {
  const account = await lockAccount(services, accountId);
  if (account.emailVerified) return;

  const waitSeconds = await getResendWaitSeconds(services, accountId);
  if (email === account.email && waitSeconds > 0) {
    const retryAt = addMilliseconds(services.clock.now(), waitSeconds * SECOND_MS);
    throw new Refusal('resend_cooldown', { retryAt });
  }
  await limitEmailRequest(services, email, ip);
  await services.db.execute(sql`update accounts set email = ${email} where id = ${accountId}`);
  await sendVerificationEmail(services, { ...account, email });
});

/** Refuses a sign-up whose address was changed meanwhile, or was verified by another one first. */
export async function markEmailVerified(services, { id, email }) {
  await assertEmailNotBarred(services, email);
  const rowCount = await services.db
    .execute(sql`update accounts set email_verified = true where id = ${id} and email = ${email}`)
    .catch(error => {
      throw error.code === UNIQUE_VIOLATION ? new Refusal('link_invalid') : error;
    });
  if (rowCount === 0) throw new Refusal('link_invalid');
}

export async function verifyEmailCode(services, account, code) {
  if (account.emailVerified) return;
  await consumeRateLimit(services, 'codeByEmail', account.email);
  const token = await services.db.queryRow(sql`
    update email_tokens set attempt_count = attempt_count + 1
    where account_id = ${account.id} and purpose = 'verifyEmail'
      and attempt_count < ${LIMITS.codeAttempts} and expires_at > ${services.clock.now()}
    returning code_hash`);

  if (!token) throw new Refusal('code_expired', { field: 'code' });
  if (token.codeHash !== hashCode(services, account, code)) {
    throw new Refusal('code_incorrect', { field: 'code' });
  }
  await markEmailVerified(services, account);
}
