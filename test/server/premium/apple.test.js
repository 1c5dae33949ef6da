import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import { createAppleVerifier } from '../../../server/src/features/premium/appleVerifier.js';
import { refreshSubscriptions } from '../../../server/src/features/premium/subscriptions.js';
import { createHttpClient } from '../../support/httpClient.js';
import { isPremium } from '../../support/memberActions.js';
import { createAccount, PASSWORD } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { createAppleSigner } from './appleSigner.js';

const apple = await createAppleSigner();
const server = setUpServer({
  receiptVerifiers: {
    apple: createAppleVerifier({
      bundleId: 'app.rifqa',
      environments: ['Production'],
      rootFingerprint: apple.rootFingerprint,
    }),
  },
});

const getTimeInDays = dayCount => server.clock.now().getTime() + dayCount * DAY_MS;

const buildTransaction = (account, overrides) => ({
  originalTransactionId: randomUUID(),
  bundleId: 'app.rifqa',
  environment: 'Production',
  productId: 'rifqa.premium.1m',
  appAccountToken: account.accountId,
  purchaseDate: getTimeInDays(0),
  expiresDate: getTimeInDays(30),
  signedDate: getTimeInDays(0),
  ...overrides,
});

const reviseTransaction = (transaction, changes) => ({
  ...transaction,
  signedDate: transaction.signedDate + 1000,
  ...changes,
});

const buildRefund = transaction =>
  reviseTransaction(transaction, { revocationDate: getTimeInDays(0) });

const buildRenewal = transaction =>
  reviseTransaction(transaction, {
    purchaseDate: transaction.expiresDate,
    expiresDate: transaction.expiresDate + 30 * DAY_MS,
  });

const sendReceipt = async (account, transaction, signer = apple) =>
  account.send('POST', '/account/receipts', {
    store: 'apple',
    payload: await signer.signClaims(transaction),
  });

async function sendNotification(
  transaction,
  { id = randomUUID(), renewalInfo, signer = apple } = {},
) {
  const signedDate = getTimeInDays(0);
  const data = transaction && {
    signedTransactionInfo: await apple.signClaims(transaction),
    signedRenewalInfo: await apple.signClaims({ signedDate, ...renewalInfo }),
  };
  const signedPayload = await signer.signClaims({ notificationUUID: id, signedDate, data });
  return createHttpClient(server).send('POST', '/stores/apple/notifications', { signedPayload });
}

async function createSubscriber(overrides) {
  const account = await createAccount(server);
  const transaction = buildTransaction(account, overrides);
  return { account, transaction, response: await sendReceipt(account, transaction) };
}

describe('a receipt', () => {
  test('grants Premium until its expiry', async () => {
    const { account, transaction, response } = await createSubscriber();
    const expected = { isPremium: true, premiumUntil: new Date(transaction.expiresDate).toJSON() };

    expect(response.body).toEqual(expected);
    expect(await account.get('/auth/me')).toMatchObject(expected);
  });

  test('gives the same answer when it is sent again', async () => {
    const { account, transaction, response } = await createSubscriber();
    expect((await sendReceipt(account, transaction)).body).toEqual(response.body);
  });

  test.each([
    [{ bundleId: 'app.other' }, 'receipt_invalid'],
    [{ environment: 'Sandbox' }, 'receipt_invalid'],
    [{ environment: 'Xcode' }, 'receipt_invalid'],
    [{ productId: 'rifqa.other' }, 'receipt_invalid'],
    [{ expiresDate: 1 }, 'receipt_expired'],
    [{ revocationDate: 1 }, 'receipt_expired'],
  ])('with %o is refused as %s', async (overrides, code) => {
    const { account, response } = await createSubscriber(overrides);

    expect(response.code).toBe(code);
    expect(await isPremium(account)).toBe(false);
  });

  test('is refused when forged', async () => {
    const account = await createAccount(server);
    const response = await sendReceipt(
      account,
      buildTransaction(account),
      await createAppleSigner(),
    );
    expect(response.code).toBe('receipt_invalid');
  });

  test('serves its buyer even when another account sends it first', async () => {
    const [buyer, other] = await Promise.all([createAccount(server), createAccount(server)]);

    expect((await sendReceipt(other, buildTransaction(buyer))).code).toBe('receipt_in_use');
    expect([await isPremium(buyer), await isPremium(other)]).toEqual([true, false]);
  });

  test('that names no buyer serves one of two concurrent senders', async () => {
    const accounts = await Promise.all([createAccount(server), createAccount(server)]);
    const transaction = buildTransaction({});

    const responses = await Promise.all(accounts.map(account => sendReceipt(account, transaction)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test('moves to the account that a later purchase names', async () => {
    const { account, transaction } = await createSubscriber();
    const other = await createAccount(server);

    await sendReceipt(other, { ...buildRenewal(transaction), appAccountToken: other.accountId });

    expect((await sendReceipt(account, transaction)).code).toBe('receipt_in_use');
    expect([await isPremium(account), await isPremium(other)]).toEqual([false, true]);
  });

  test('can be restored to one new account after its buyer is deleted', async () => {
    const { account, transaction } = await createSubscriber();
    await account.delete('/account', { password: PASSWORD });

    expect((await sendReceipt(await createAccount(server), transaction)).status).toBe(200);
    expect((await sendReceipt(await createAccount(server), transaction)).code).toBe(
      'receipt_in_use',
    );
  });

  test('stays refunded after its buyer is deleted', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification(buildRefund(transaction));
    await account.delete('/account', { password: PASSWORD });

    expect((await sendReceipt(await createAccount(server), transaction)).code).toBe(
      'receipt_expired',
    );
  });

  test('with an older signedDate does not undo a refund', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification(buildRefund(transaction));

    expect((await sendReceipt(account, transaction)).code).toBe('receipt_expired');
  });

  test('that lapses is announced to the open app', async () => {
    const { account } = await createSubscriber();
    const socket = await connectSocket(server, account);
    server.clock.advance(31 * DAY_MS);

    await refreshSubscriptions(server.services);

    await socket.takeEvent('account.updated');
    expect(await isPremium(account)).toBe(false);
  });
});

describe('a notification', () => {
  test('of a renewal extends Premium', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification(buildRenewal(transaction));
    server.clock.advance(45 * DAY_MS);

    expect(await isPremium(account)).toBe(true);
  });

  test('of a refund ends Premium and tells the open app', async () => {
    const { account, transaction } = await createSubscriber();
    const socket = await connectSocket(server, account);
    await sendNotification(buildRefund(transaction));

    await socket.takeEvent('account.updated');
    expect(await isPremium(account)).toBe(false);
  });

  test('of the refund of a past period leaves the current one', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification(buildRenewal(transaction));
    await sendNotification({ ...buildRefund(transaction), signedDate: getTimeInDays(35) });

    expect(await isPremium(account)).toBe(true);
  });

  test('of a grace period holds when the app resends the expired transaction', async () => {
    const { account, transaction } = await createSubscriber();
    server.clock.advance(31 * DAY_MS);
    await sendNotification(reviseTransaction(transaction), {
      renewalInfo: { gracePeriodExpiresDate: getTimeInDays(15) },
    });
    await sendReceipt(account, { ...transaction, signedDate: getTimeInDays(0) });

    expect(await isPremium(account)).toBe(true);
  });

  test('with a repeated id is accepted and ignored', async () => {
    const { account, transaction } = await createSubscriber();
    const id = randomUUID();
    await sendNotification(transaction, { id });

    expect((await sendNotification(buildRefund(transaction), { id })).status).toBe(200);
    expect(await isPremium(account)).toBe(true);
  });

  test('without a transaction is accepted', async () => {
    expect((await sendNotification()).status).toBe(200);
  });

  test('is refused when forged', async () => {
    const { transaction } = await createSubscriber();
    const signer = await createAppleSigner();
    expect((await sendNotification(transaction, { signer })).code).toBe('receipt_invalid');
  });
});
