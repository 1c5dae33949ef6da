import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { hashPassword, verifyPassword } from '../../security/passwords.js';
import { consumeRateLimit } from '../../security/rateLimits.js';
import { revokeSessions } from './sessions.js';

export async function assertPassword(services, account, password, field = 'password') {
  await consumeRateLimit(services, 'passwordCheck', account.id);
  if (!(await verifyPassword(account.passwordHash, password))) {
    throw new Refusal('password_incorrect', { field });
  }
}

/** Also voids the account's emailed links and every session but `account.sessionId`. */
export const setPassword = withTransaction(async (services, account, password) => {
  await services.db.execute(sql`
    update accounts set password_hash = ${await hashPassword(password)} where id = ${account.id}`);
  await services.db.execute(sql`delete from email_tokens where account_id = ${account.id}`);
  await revokeSessions(services, account.id, sql`id is distinct from ${account.sessionId}`);
});
