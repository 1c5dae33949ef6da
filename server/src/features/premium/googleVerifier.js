import { Refusal } from '@rifqa/rules';
import { isPremiumProduct } from './products.js';

const TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// A canceled subscription runs until the end of its paid period.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const FINAL_STATES = ['SUBSCRIPTION_STATE_EXPIRED', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

/** A deferred change of plan lists both plans, and the one that has not started has no expiry. */
function findLatestItem(lineItems = []) {
  return lineItems
    .filter(item => isPremiumProduct(item.productId))
    .map(({ productId, expiryTime }) => ({
      productId,
      expiresAt: expiryTime ? new Date(expiryTime) : null,
    }))
    .sort((first, second) => first.expiresAt - second.expiresAt)
    .at(-1);
}

function toPurchase(token, subscription, requestedAt) {
  const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
  return {
    store: 'google',
    purchaseId: token,
    buyerAccountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    ...findLatestItem(subscription.lineItems),
    isEntitled,
    isFinal: FINAL_STATES.includes(subscription.subscriptionState),
    // Google always returns the current state, so the latest request wins.
    purchasedAt: requestedAt,
    signedAt: requestedAt,
    // A change of plan that is not yet paid for leaves the old subscription running.
    replacedPurchaseId: isEntitled ? subscription.linkedPurchaseToken : undefined,
    needsAcknowledgement:
      isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function createGoogleVerifier({ packageName, client, clock }) {
  const purchasesPath = `/androidpublisher/v3/applications/${packageName}/purchases`;

  return {
    async verifyReceipt(token) {
      if (!TOKEN_PATTERN.test(token)) throw new Refusal('receipt_invalid');
      const requestedAt = clock.now();
      const { ok, status, text } = await client.get(
        `${purchasesPath}/subscriptionsv2/tokens/${token}`,
      );
      if (UNKNOWN_TOKEN_STATUSES.includes(status)) throw new Refusal('receipt_invalid');
      if (!ok) throw new Error(`Google's subscription lookup returned status ${status}`);
      return toPurchase(token, JSON.parse(text), requestedAt);
    },

    /** Google refunds a purchase that is not acknowledged within three days. */
    async acknowledgePurchase({ productId, purchaseId }) {
      const { ok, status } = await client.post(
        `${purchasesPath}/subscriptions/${productId}/tokens/${purchaseId}:acknowledge`,
      );
      if (!ok) throw new Error(`Google's acknowledgement returned status ${status}`);
    },
  };
}
