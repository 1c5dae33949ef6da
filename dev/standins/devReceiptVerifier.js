import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { date, object, string } from 'yup';
import { refreshAccountPremium } from '../../server/src/features/premium/subscriptions.js';

const payloadSchema = object({
  transactionId: string().required().max(200),
  productId: string().required(),
  accountId: string().required(),
  expiresAt: date().required(),
}).json();

/** Accepts the unsigned receipts of flagBilling.js. Pass it as `receiptVerifiers.dev`. */
export const createDevReceiptVerifier = () => ({
  async verifyReceipt(payload) {
    const receipt = await payloadSchema.validate(payload).catch(() => {
      throw new Refusal('receipt_invalid');
    });
    return {
      store: 'dev',
      purchaseId: receipt.transactionId,
      buyerAccountId: receipt.accountId,
      productId: receipt.productId,
      expiresAt: receipt.expiresAt,
      isEntitled: true,
      purchasedAt: new Date(),
      signedAt: new Date(),
    };
  },
});

/** Ends every dev subscription. The rows become final, so resending a receipt restores nothing. */
export async function expireDevSubscriptions(services) {
  const subscriptions = await services.db.queryRows(sql`
    update subscriptions set is_entitled = false, is_final = true
    where store = 'dev' and not is_final returning account_id`);
  for (const { accountId } of subscriptions) await refreshAccountPremium(services, accountId);
}
