import { PREMIUM_PLANS } from '@rifqa/rules';

const OUTCOME_KEY = 'dev.billing.outcome';
const RECEIPT_KEY = 'dev.billing.receipt';
const PRICES_BY_MONTHS = { 1: '$14.99', 3: '$34.99', 12: '$89.99' };
const ERROR_CODES = {
  cancel: 'purchase_cancelled',
  fail: 'purchase_failed',
  unavailable: 'store_unavailable',
};

export const BILLING_OUTCOMES = ['succeed', ...Object.keys(ERROR_CODES)];

export async function getBillingOutcome(storage) {
  return (await storage.getItem(OUTCOME_KEY)) ?? 'succeed';
}

export async function setBillingOutcome(storage, outcome) {
  if (!BILLING_OUTCOMES.includes(outcome)) {
    throw new Error(`outcome is "${outcome}", expected one of ${BILLING_OUTCOMES.join(', ')}`);
  }
  await storage.setItem(OUTCOME_KEY, outcome);
}

export async function clearReceipt(storage) {
  await storage.removeItem(RECEIPT_KEY);
}

function createBillingError(outcome) {
  return Object.assign(new Error(`${OUTCOME_KEY} is "${outcome}"`), { code: ERROR_CODES[outcome] });
}

function createReceipt(productId, accountId) {
  const { months } = PREMIUM_PLANS.find(plan => plan.id === productId);
  const expiresAt = new Date();
  expiresAt.setUTCMonth(expiresAt.getUTCMonth() + months);
  const transactionId = `${accountId}-${Date.now()}`;
  return {
    store: 'dev',
    payload: JSON.stringify({ transactionId, productId, accountId, expiresAt }),
  };
}

/** Creates a Billing whose results follow the item `dev.billing.outcome` of `storage`. */
export function createFlagBilling({ storage }) {
  async function assertStoreAvailable() {
    const outcome = await getBillingOutcome(storage);
    if (outcome === 'unavailable') {
      throw createBillingError(outcome);
    }
  }

  async function listCurrentReceipts() {
    const receipt = JSON.parse(await storage.getItem(RECEIPT_KEY));
    const isCurrent = receipt && Date.parse(JSON.parse(receipt.payload).expiresAt) > Date.now();
    return isCurrent ? [receipt] : [];
  }

  return {
    async getProducts() {
      await assertStoreAvailable();
      return PREMIUM_PLANS.map(({ id, months }) => ({
        id,
        displayPrice: PRICES_BY_MONTHS[months],
      }));
    },

    async purchase(productId, { accountId }) {
      const outcome = await getBillingOutcome(storage);
      if (outcome !== 'succeed') {
        throw createBillingError(outcome);
      }
      const receipt = createReceipt(productId, accountId);
      await storage.setItem(RECEIPT_KEY, JSON.stringify(receipt));
      return receipt;
    },

    async restore() {
      await assertStoreAvailable();
      return listCurrentReceipts();
    },

    entitlements: listCurrentReceipts,
  };
}
