import { PREMIUM_PLANS } from '@rifqa/rules';
import { NativeModules, Platform } from 'react-native';
import { createBilling } from '../../../src/platform/phone/billing';

const ACCOUNT_ID = '6f1c2a52-8f0e-4c57-9d55-0b1f6f3f2a10';
const PRODUCT_IDS = PREMIUM_PLANS.map(plan => plan.id);
const { RifqaBilling } = NativeModules;
const store = Platform.OS === 'ios' ? 'apple' : 'google';
const billing = createBilling();

const createProduct = id => ({ id, displayPrice: '£9.99' });

test('returns the products in plan order', async () => {
  RifqaBilling.getProducts.mockResolvedValueOnce(PRODUCT_IDS.map(createProduct).reverse());
  expect(await billing.getProducts()).toEqual(PRODUCT_IDS.map(createProduct));
});

test('omits a plan that the store does not sell', async () => {
  RifqaBilling.getProducts.mockResolvedValueOnce([createProduct(PRODUCT_IDS[0])]);
  expect(await billing.getProducts()).toStrictEqual([createProduct(PRODUCT_IDS[0])]);
});

test('binds a purchase to the account', async () => {
  await billing.purchase(PRODUCT_IDS[0], { accountId: ACCOUNT_ID });
  expect(RifqaBilling.purchase).toHaveBeenCalledWith(PRODUCT_IDS[0], ACCOUNT_ID);
});

test('returns the receipt of a purchase', async () => {
  const receipt = await billing.purchase(PRODUCT_IDS[0], { accountId: ACCOUNT_ID });
  expect(receipt).toEqual({ store, payload: 'store-payload' });
});

test('preserves the error code of a cancelled purchase', async () => {
  RifqaBilling.purchase.mockRejectedValueOnce({ code: 'purchase_cancelled' });
  const purchase = billing.purchase(PRODUCT_IDS[0], { accountId: ACCOUNT_ID });
  await expect(purchase).rejects.toMatchObject({ code: 'purchase_cancelled' });
});

test('returns restored receipts', async () => {
  RifqaBilling.restorePurchases.mockResolvedValueOnce(['restored']);
  expect(await billing.restore()).toEqual([{ store, payload: 'restored' }]);
});

test('returns entitlements without starting a restore', async () => {
  RifqaBilling.getEntitlements.mockResolvedValueOnce(['current']);
  expect(await billing.entitlements()).toEqual([{ store, payload: 'current' }]);
  expect(RifqaBilling.restorePurchases).not.toHaveBeenCalled();
});
