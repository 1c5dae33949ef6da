import { addDays, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccounts } from '../../access/accounts.js';
import { withTransaction } from '../../database/database.js';
import { updatePremiumUntil } from './purchases.js';
import { processReceipt } from './receipts.js';

const REFRESH_CONCURRENCY = 4;
// Longer than Google's longest pause (three months) followed by its longest account hold (60 days).
const REFRESH_AFTER_EXPIRY_DAYS = 160;
// Apple stops retrying a notification within a week.
const NOTIFICATION_RETENTION_DAYS = 30;

async function refreshGoogleSubscription(services, { purchaseId }) {
  try {
    await processReceipt(services, { store: 'google', payload: purchaseId });
  } catch (error) {
    // The stored expiry still applies, and the next run tries again.
    if (!(error instanceof Refusal)) throw error;
  }
}

/** Google sends its notifications only through Cloud Pub/Sub, so its subscriptions are polled. */
async function refreshGoogleSubscriptions(services) {
  const subscriptions = await services.db.queryRows(sql`
    select purchase_id from subscriptions
    where store = 'google' and account_id is not null and not is_final
      and (expires_at is null
        or expires_at > ${addDays(services.clock.now(), -REFRESH_AFTER_EXPIRY_DAYS)})
    order by expires_at`);
  for (let index = 0; index < subscriptions.length; index += REFRESH_CONCURRENCY) {
    const batch = subscriptions.slice(index, index + REFRESH_CONCURRENCY);
    await Promise.all(batch.map(subscription => refreshGoogleSubscription(services, subscription)));
  }
}

export const refreshAccountPremium = withTransaction(async (services, accountId) => {
  await lockAccounts(services, [accountId]);
  await updatePremiumUntil(services, [accountId]);
});

/** The hourly job. Premium ends on time without it; it tells the open apps of each lapse. */
export async function refreshSubscriptions(services) {
  const { db, clock, receiptVerifiers } = services;
  if (receiptVerifiers.google) await refreshGoogleSubscriptions(services);

  const lapsedAccounts = await db.queryRows(sql`
    select id from accounts where premium_until <= ${clock.now()}`);
  for (const { id } of lapsedAccounts) await refreshAccountPremium(services, id);
  await db.execute(sql`
    delete from apple_notifications
    where received_at <= ${addDays(clock.now(), -NOTIFICATION_RETENTION_DAYS)}`);
}
