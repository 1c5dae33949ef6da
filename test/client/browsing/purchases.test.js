import { Refusal } from '@rifqa/rules';
import { expect, test } from 'vitest';
import { createPurchases } from '../../../src/features/premium/purchases.js';
import { expectRefusal } from '../../support/refusals.js';

/** The server refuses a receipt that has a `refusalCode`, and grants Premium for any other. */
function setUpPurchases(receipts) {
  const account = { id: 'account', isPremium: false };
  async function post(path, { refusalCode }) {
    if (refusalCode) throw new Refusal(refusalCode);
    account.isPremium = true;
  }
  return createPurchases({
    api: { post },
    session: { store: { getState: () => ({ account }) }, refreshAccount: async () => {} },
    billing: { purchase: async () => receipts[0], restore: async () => receipts },
  });
}

test('a purchase whose receipt cannot be sent is pending', () =>
  expectRefusal(setUpPurchases([{ refusalCode: 'offline' }]).buyPlan(), 'purchase_pending'));

test('a purchase that the server cannot check with the store is pending', () =>
  expectRefusal(
    setUpPurchases([{ refusalCode: 'store_unavailable' }]).buyPlan(),
    'purchase_pending',
  ));

test('a purchase whose receipt is refused fails with that refusal', () =>
  expectRefusal(setUpPurchases([{ refusalCode: 'receipt_in_use' }]).buyPlan(), 'receipt_in_use'));

test('restoring with no receipt is refused', () =>
  expectRefusal(setUpPurchases([]).restorePurchases(), 'nothing_to_restore'));

test('restoring succeeds when one of several receipts is valid', async () => {
  const purchases = setUpPurchases([{ refusalCode: 'receipt_expired' }, {}]);
  await expect(purchases.restorePurchases()).resolves.toBeUndefined();
});
