import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS } from '@rifqa/rules';
import { afterAll, expect, test } from 'vitest';
import { createGoogleClient } from '../../../server/src/features/premium/googleClient.js';
import { createGoogleVerifier } from '../../../server/src/features/premium/googleVerifier.js';
import { refreshSubscriptions } from '../../../server/src/features/premium/subscriptions.js';
import { isPremium } from '../../support/memberActions.js';
import { createAccount } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { startGoogleStandIn } from './googleStandIn.js';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

const google = await startGoogleStandIn();
const clock = { now: () => server.clock.now() };
const client = createGoogleClient({ ...google.clientOptions, clock });
const server = setUpServer({
  receiptVerifiers: { google: createGoogleVerifier({ packageName: 'app.rifqa', client, clock }) },
});
afterAll(google.close);

const sendReceipt = (account, payload) =>
  account.send('POST', '/account/receipts', { store: 'google', payload });
const buildLineItems = (dayCount, productId = 'rifqa.premium.1m') => [
  { productId, expiryTime: addDays(clock.now(), dayCount).toJSON() },
];

async function buySubscription(account, overrides) {
  const token = randomUUID();
  const subscription = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: account.accountId },
    lineItems: buildLineItems(30),
    ...overrides,
  };
  google.subscriptions.set(token, subscription);
  return { account, token, subscription, response: await sendReceipt(account, token) };
}

const createSubscriber = async overrides => buySubscription(await createAccount(server), overrides);

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('the state %s grants Premium', async state => {
  const { subscription, response } = await createSubscriber({
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  });

  expect(response.body).toEqual({
    isPremium: true,
    premiumUntil: subscription.lineItems[0].expiryTime,
  });
  expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
});

test.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED'])('the state %s is refused', async state => {
  const { subscription, response } = await createSubscriber({
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  });

  expect(response.code).toBe('receipt_expired');
  expect(subscription.acknowledgementState).not.toBe(ACKNOWLEDGED);
});

test.each(['unknown-token', '..', 'a/b?c'])('the token %s is refused', async token => {
  expect((await sendReceipt(await createAccount(server), token)).code).toBe('receipt_invalid');
});

test('an unknown product is refused', async () => {
  const { response } = await createSubscriber({ lineItems: buildLineItems(30, 'rifqa.other') });
  expect(response.code).toBe('receipt_invalid');
});

test('a token serves only its buyer', async () => {
  const { token } = await createSubscriber();
  expect((await sendReceipt(await createAccount(server), token)).code).toBe('receipt_in_use');
});

test('a change of plan retires the linked token', async () => {
  const { account, token } = await createSubscriber();
  await buySubscription(account, { linkedPurchaseToken: token });

  expect((await sendReceipt(account, token)).code).toBe('receipt_expired');
  expect(await isPremium(account)).toBe(true);
});

test('an unpaid change of plan leaves the linked token', async () => {
  const { account, token } = await createSubscriber();
  await buySubscription(account, {
    linkedPurchaseToken: token,
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  });

  expect(await isPremium(account)).toBe(true);
});

test('the refresh follows a renewal', async () => {
  const { account, subscription } = await createSubscriber();
  server.clock.advance(31 * DAY_MS);
  subscription.lineItems = buildLineItems(29);

  await refreshSubscriptions(server.services);

  expect(await isPremium(account)).toBe(true);
});

test('the refresh follows a refund', async () => {
  const { account, subscription } = await createSubscriber();
  subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

  await refreshSubscriptions(server.services);

  expect(await isPremium(account)).toBe(false);
});

test('the refresh grants a pending purchase once it is paid', async () => {
  const { account, subscription } = await createSubscriber({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    lineItems: [{ productId: 'rifqa.premium.1m' }],
  });
  subscription.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
  subscription.lineItems = buildLineItems(30);

  await refreshSubscriptions(server.services);

  expect(await isPremium(account)).toBe(true);
});

test('the refresh retries a failed acknowledgement', async () => {
  const { subscription, response } = await createSubscriber({ acknowledgeStatus: 503 });
  delete subscription.acknowledgeStatus;

  await refreshSubscriptions(server.services);

  expect(response.status).toBe(200);
  expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
});

test('an outage is reported as store_unavailable', async () => {
  expect((await createSubscriber({ lookupStatus: 503 })).response.code).toBe('store_unavailable');
});

test('an outage during the refresh leaves Premium', async () => {
  const { account, subscription } = await createSubscriber();
  subscription.lookupStatus = 503;

  await refreshSubscriptions(server.services);

  expect(await isPremium(account)).toBe(true);
});

test('an access token is reused until it expires', async () => {
  const { account, token } = await createSubscriber();
  const tokenCount = google.accessTokens.length;

  await sendReceipt(account, token);
  expect(google.accessTokens).toHaveLength(tokenCount);

  server.clock.advance(DAY_MS);
  await sendReceipt(account, token);
  expect(google.accessTokens).toHaveLength(tokenCount + 1);
});
