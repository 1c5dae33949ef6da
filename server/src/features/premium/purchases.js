import { UUID_PATTERN } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccounts } from '../../access/accounts.js';
import { withTransaction } from '../../database/database.js';
import { buildAssignments, buildValues } from '../../database/statements.js';
import { publishAccountUpdate } from '../../realtime/accountEvents.js';
import { findAccount } from '../accounts/accounts.js';

/**
 * @typedef {object} Purchase A store's statement about one subscription.
 * @property {string} store
 * @property {string} purchaseId The same across renewals.
 * @property {string} [buyerAccountId] The account that the app named at the purchase.
 * @property {string} productId
 * @property {?Date} expiresAt
 * @property {?Date} [graceUntil] Undefined when the statement does not cover grace periods.
 * @property {boolean} isEntitled
 * @property {boolean} [isFinal]
 * @property {Date} purchasedAt
 * @property {Date} signedAt
 * @property {string} [replacedPurchaseId]
 * @property {boolean} [needsAcknowledgement]
 */

const findSubscription = ({ db }, store, purchaseId) =>
  db.queryRow(
    sql`select * from subscriptions where store = ${store} and purchase_id = ${purchaseId}`,
  );

const saveSubscription = ({ db }, record) =>
  db.queryRow(sql`
    insert into subscriptions ${buildValues(record)}
    on conflict (store, purchase_id) do update set ${buildAssignments(record)} returning *`);

/** The period is compared first, so that the refund of a past period leaves the current one. */
function isNewer(purchase, subscription) {
  if (!subscription) return true;
  if (subscription.isFinal) return false;
  const periodDifferenceMs = purchase.purchasedAt - subscription.purchasedAt;
  return periodDifferenceMs === 0
    ? purchase.signedAt > subscription.signedAt
    : periodDifferenceMs > 0;
}

async function findFirstExistingId(services, accountIds) {
  for (const accountId of accountIds) {
    if (accountId && (await findAccount(services, accountId))) return accountId;
  }
  return null;
}

/** Derives `premium_until` from the accounts' subscriptions. The caller holds the accounts' locks. */
export async function updatePremiumUntil(services, accountIds) {
  const premiumUntil = sql`(
    select max(entitled_until) from subscriptions
    where account_id = accounts.id and entitled_until > ${services.clock.now()})`;
  const changedAccounts = await services.db.queryRows(sql`
    update accounts set premium_until = ${premiumUntil}
    where id = any(${accountIds}) and premium_until is distinct from ${premiumUntil} returning id`);
  for (const { id } of changedAccounts) await publishAccountUpdate(services, id);
}

/**
 * Stores `purchase` unless a newer statement is stored, and returns the subscription.
 *
 * A subscription serves its buyer. The store keeps billing after that account is deleted, so it
 * then serves the first `senderAccountId` to send its receipt.
 */
export const recordPurchase = withTransaction(async (services, purchase, senderAccountId) => {
  const { store, purchaseId, replacedPurchaseId } = purchase;
  // The row may not exist yet, so there is no row lock to take.
  await services.db.execute(
    sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${purchaseId}))`,
  );
  const stored = await findSubscription(services, store, purchaseId);
  const replaced = await findSubscription(services, store, replacedPurchaseId);
  const latest = isNewer(purchase, stored) ? { ...stored, ...purchase } : stored;

  const buyerAccountId = UUID_PATTERN.test(latest.buyerAccountId) ? latest.buyerAccountId : null;
  const accountIds = [buyerAccountId, stored?.accountId, replaced?.accountId, senderAccountId];
  await lockAccounts(services, accountIds);

  const { productId, expiresAt, graceUntil, isEntitled, isFinal = false } = latest;
  const timestamps = { purchasedAt: latest.purchasedAt, signedAt: latest.signedAt };
  const subscription = await saveSubscription(services, {
    store,
    purchaseId,
    accountId: await findFirstExistingId(services, accountIds),
    productId,
    expiresAt,
    graceUntil,
    isEntitled,
    isFinal,
    ...timestamps,
  });
  if (replacedPurchaseId) {
    await saveSubscription(services, {
      store,
      purchaseId: replacedPurchaseId,
      isEntitled: false,
      isFinal: true,
      ...timestamps,
    });
  }
  await updatePremiumUntil(services, [
    subscription.accountId,
    stored?.accountId,
    replaced?.accountId,
  ]);
  return subscription;
});
