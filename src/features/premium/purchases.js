import { Refusal } from '@rifqa/rules';
import { isTransient } from '../../services/refusals';

/** The store makes the sale, and only the server, from the receipt, grants Premium. */
export function createPurchases({ api, session, billing }) {
  const getAccount = () => session.store.getState().account;

  async function submitReceipts(receipts) {
    const results = await Promise.allSettled(
      receipts.map(receipt => api.post('/account/receipts', receipt)),
    );
    if (receipts.length > 0) await session.refreshAccount();
    if (!getAccount().isPremium) {
      throw results.find(result => result.reason)?.reason ?? new Refusal('nothing_to_restore');
    }
  }

  return {
    async buyPlan(productId) {
      const receipt = await billing.purchase(productId, { accountId: getAccount().id });
      await submitReceipts([receipt]).catch(error => {
        // The store has charged by now, and the receipt is sent again on each reconnection.
        const isPending = isTransient(error) || error.code === 'store_unavailable';
        throw isPending ? new Refusal('purchase_pending') : error;
      });
    },

    restorePurchases: async () => submitReceipts(await billing.restore()),

    /** Completes a purchase that was interrupted before its receipt reached the server. */
    async resubmitEntitlements() {
      const { role, isPremium } = getAccount();
      if (role === 'member' && !isPremium) await submitReceipts(await billing.entitlements());
    },
  };
}
