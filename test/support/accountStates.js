import { addDays } from '@rifqa/rules';
import sql from 'sql-template-tag';

// Stores and moderators bring these states about in production, and their own suites test how.

export const setPremiumDays = (server, { accountId }, dayCount = 30) =>
  server.services.db.execute(sql`
    update accounts set premium_until = ${addDays(server.clock.now(), dayCount)}
    where id = ${accountId}`);

export async function markSuspended({ services: { db } }, { accountId }) {
  await db.execute(
    sql`update accounts set suspension_reason = 'harassment' where id = ${accountId}`,
  );
  await db.execute(
    sql`update profiles set is_suspended = true where owner_account_id = ${accountId}`,
  );
}
