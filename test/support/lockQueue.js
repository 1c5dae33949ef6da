import sql from 'sql-template-tag';
import { countOutcomes } from './refusals.js';
import { waitUntil } from './waitUntil.js';

/**
 * Reproduces a race: holds the lock of `lockStatement` until `startFirst` and then `startSecond`
 * are both blocked in PostgreSQL. Resolves to the outcome counts of each.
 */
export async function raceBehindLock({ services: { db } }, lockStatement, startFirst, startSecond) {
  const countBlocked = () =>
    db.execute(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  const outcomes = [];
  await db.transact(async transaction => {
    await transaction.execute(lockStatement);
    for (const startRequest of [startFirst, startSecond]) {
      outcomes.push(countOutcomes([startRequest()]));
      await waitUntil(async () => (await countBlocked()) >= outcomes.length, 'a blocked request');
    }
  });
  return Promise.all(outcomes);
}

export const buildAccountLock = ({ accountId }) =>
  sql`select from accounts where id = ${accountId} for update`;
