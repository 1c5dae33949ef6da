import { addMilliseconds, DAY_MS, HOUR_MS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { buildAssignments, buildValues } from '../../database/statements.js';
import { enqueueJob } from '../../jobs/queue.js';
import { queueEmail } from '../../mail/emails.js';
import { limitEmailRequest } from '../../security/rateLimits.js';
import { generateToken, hashToken } from '../../security/tokens.js';
import { findVerifiedAccount } from './accounts.js';

/** The emailed links that act on an account. A purpose is also the name of its email. */
const LINK_PURPOSES = {
  verifyEmail: { path: '/verify', lifetimeMs: DAY_MS },
  resetPassword: { path: '/reset-password', lifetimeMs: HOUR_MS },
  deleteAccount: { path: '/delete-account', lifetimeMs: HOUR_MS },
  exportData: { path: '/export', lifetimeMs: DAY_MS },
};

/** Replaces the account's token for `purpose`, and returns the path of its link. */
export async function issueEmailToken({ db, clock }, accountId, purpose, codeHash = null) {
  const { path, lifetimeMs } = LINK_PURPOSES[purpose];
  const token = generateToken();
  const record = {
    tokenHash: hashToken(token),
    codeHash,
    attemptCount: 0,
    createdAt: clock.now(),
    expiresAt: addMilliseconds(clock.now(), lifetimeMs),
  };
  await db.execute(sql`
    insert into email_tokens ${buildValues({ accountId, purpose, ...record })}
    on conflict (account_id, purpose) do update set ${buildAssignments(record)}`);
  return `${path}/${token}`;
}

export async function requireTokenAccount({ db, clock }, purpose, token) {
  const account = await db.queryRow(sql`
    select accounts.* from email_tokens join accounts on accounts.id = account_id
    where token_hash = ${hashToken(token)} and purpose = ${purpose} and expires_at > ${clock.now()}`);
  if (!account) throw new Refusal('link_invalid');
  return account;
}

/** A job looks the address up, so the response and its timing are the same for an unknown one. */
export async function requestAccountLink(services, { email, purpose, ip }) {
  await limitEmailRequest(services, email, ip);
  const ciphertext = services.keyring.encrypt('address', email);
  await enqueueJob(services, 'sendAccountLink', { ciphertext, purpose });
}

export const emailAccountLink = withTransaction(async (services, account, purpose) => {
  const path = await issueEmailToken(services, account.id, purpose);
  await queueEmail(services, {
    to: account.email,
    language: account.language,
    name: purpose,
    path,
  });
});

export async function sendAccountLink(services, { ciphertext, purpose }) {
  const account = await findVerifiedAccount(
    services,
    services.keyring.decrypt('address', ciphertext),
  );
  if (account) await emailAccountLink(services, account, purpose);
}
