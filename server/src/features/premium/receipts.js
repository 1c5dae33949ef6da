import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { runInTransaction } from '../../database/database.js';
import { consumeRateLimit } from '../../security/rateLimits.js';
import { findAccount } from '../accounts/accounts.js';
import { isPremiumProduct } from './products.js';
import { recordPurchase } from './purchases.js';

const APP_STORES = ['apple', 'google'];

function requireVerifier({ receiptVerifiers }, store) {
  if (Object.hasOwn(receiptVerifiers, store)) return receiptVerifiers[store];
  throw new Refusal(APP_STORES.includes(store) ? 'store_unavailable' : 'receipt_invalid');
}

/** Verifies a receipt with its store, records the result and returns the subscription. */
export async function processReceipt(services, { store, payload }, senderAccountId) {
  const logStoreError = error =>
    services.logger.warn({ err: error, store }, 'Store request failed');
  const verifier = requireVerifier(services, store);
  const purchase = await verifier.verifyReceipt(payload).catch(error => {
    if (error instanceof Refusal) throw error;
    logStoreError(error);
    throw new Refusal('store_unavailable');
  });
  if (!isPremiumProduct(purchase.productId)) throw new Refusal('receipt_invalid');

  const subscription = await recordPurchase(services, purchase, senderAccountId);
  // The hourly refresh retries an acknowledgement that fails here.
  if (purchase.needsAcknowledgement) {
    await verifier.acknowledgePurchase(purchase).catch(logStoreError);
  }
  return subscription;
}

export async function redeemReceipt(services, accountId, receipt) {
  await consumeRateLimit(services, 'receipt', accountId);
  const subscription = await processReceipt(services, receipt, accountId);
  const isCurrent = subscription.entitledUntil > services.clock.now();
  if (!isCurrent) throw new Refusal('receipt_expired');
  if (subscription.accountId !== accountId) throw new Refusal('receipt_in_use');

  const { premiumUntil } = await findAccount(services, accountId);
  return { isPremium: true, premiumUntil };
}

export async function processAppleNotification(services, signedPayload) {
  const { id, purchase } = await requireVerifier(services, 'apple').verifyNotification(
    signedPayload,
  );
  if (!isPremiumProduct(purchase?.productId)) return;

  await runInTransaction(services, async transactionServices => {
    const insertedCount = await transactionServices.db.execute(sql`
      insert into apple_notifications values (${id}, ${services.clock.now()}) on conflict do nothing`);
    if (insertedCount > 0) await recordPurchase(transactionServices, purchase);
  });
}
