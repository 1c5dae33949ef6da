import { PREMIUM_PLANS } from '@rifqa/rules';
import { NativeModules, Platform } from 'react-native';

const STORE = Platform.select({ ios: 'apple', android: 'google' });

const createReceipt = payload => ({ store: STORE, payload });

/**
 * Wraps BillingModule.swift and BillingModule.kt, which reject with the interface's error codes.
 *
 * @returns {import('../interfaces').Billing}
 */
export function createBilling() {
  const { RifqaBilling } = NativeModules;

  return {
    async getProducts() {
      const productIds = PREMIUM_PLANS.map(plan => plan.id);
      const products = await RifqaBilling.getProducts(productIds);
      // Neither store preserves the order of the request.
      return productIds.flatMap(id => products.filter(product => product.id === id));
    },
    purchase: async (id, { accountId }) =>
      createReceipt(await RifqaBilling.purchase(id, accountId)),
    restore: async () => (await RifqaBilling.restorePurchases()).map(createReceipt),
    entitlements: async () => (await RifqaBilling.getEntitlements()).map(createReceipt),
  };
}
