import { randomUUID } from 'node:crypto';
import { addDays } from '@rifqa/rules';
import { expect, test } from 'vitest';
import {
  createDevReceiptVerifier,
  expireDevSubscriptions,
} from '../../../dev/standins/devReceiptVerifier.js';
import { createAccount } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer({ receiptVerifiers: { dev: createDevReceiptVerifier() } });

const buildPayload = ({ accountId }) =>
  JSON.stringify({
    transactionId: randomUUID(),
    productId: 'rifqa.premium.1m',
    accountId,
    expiresAt: addDays(new Date(), 30),
  });

const sendReceipt = (account, payload) =>
  account.send('POST', '/account/receipts', { store: 'dev', payload });

async function createLapsedSubscriber() {
  const account = await createAccount(server);
  const payload = buildPayload(account);
  await account.post('/account/receipts', { store: 'dev', payload });
  await expireDevSubscriptions(server.services);
  return { account, payload };
}

test('resending an expired receipt does not restore Premium', async () => {
  const { account, payload } = await createLapsedSubscriber();

  expect((await sendReceipt(account, payload)).code).toBe('receipt_expired');
  expect((await account.get('/auth/me')).isPremium).toBe(false);
});

test('a new purchase restores Premium', async () => {
  const { account } = await createLapsedSubscriber();
  await sendReceipt(account, buildPayload(account));

  expect((await account.get('/auth/me')).isPremium).toBe(true);
});

test.each(['not json', '{}', 'null'])('the payload %s is refused', async payload => {
  expect((await sendReceipt(await createAccount(server), payload)).code).toBe('receipt_invalid');
});
