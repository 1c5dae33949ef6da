import { Refusal } from '@rifqa/rules';
import { verifyAppleSignature } from './appleSignatures.js';

const toDate = timestampMs => (timestampMs ? new Date(timestampMs) : null);

const toPurchase = transaction => ({
  store: 'apple',
  purchaseId: transaction.originalTransactionId,
  buyerAccountId: transaction.appAccountToken?.toLowerCase(),
  productId: transaction.productId,
  expiresAt: toDate(transaction.expiresDate),
  isEntitled: !transaction.revocationDate,
  purchasedAt: toDate(transaction.purchaseDate),
  signedAt: toDate(transaction.signedDate),
});

/** Verifies StoreKit 2 transactions and Server Notifications V2 without calling Apple. */
export function createAppleVerifier({ bundleId, environments, rootFingerprint }) {
  async function verifyReceipt(signedTransaction) {
    const transaction = await verifyAppleSignature(signedTransaction, rootFingerprint);
    if (transaction.bundleId !== bundleId || !environments.includes(transaction.environment)) {
      throw new Refusal('receipt_invalid');
    }
    return toPurchase(transaction);
  }

  /** Returns `{id, purchase}`. A test or summary notification has no `purchase`. */
  async function verifyNotification(signedPayload) {
    const { notificationUUID: id, data } = await verifyAppleSignature(
      signedPayload,
      rootFingerprint,
    );
    if (!data?.signedTransactionInfo) return { id };

    const purchase = await verifyReceipt(data.signedTransactionInfo);
    const renewal =
      data.signedRenewalInfo &&
      (await verifyAppleSignature(data.signedRenewalInfo, rootFingerprint));
    return { id, purchase: { ...purchase, graceUntil: toDate(renewal?.gracePeriodExpiresDate) } };
  }

  return { verifyReceipt, verifyNotification };
}
