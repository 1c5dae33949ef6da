import { expect, test } from 'vitest';
import { createReceiptVerifiers } from '../../../server/src/features/premium/verifiers.js';
import { RATE_LIMITS } from '../../../server/src/security/rateLimits.js';
import { createAccount } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { createAppleSigner } from './appleSigner.js';

const server = setUpServer();

const sendReceipt = (account, store) =>
  account.send('POST', '/account/receipts', { store, payload: '{}' });

test('there is no verifier without store settings', async () => {
  expect(await createReceiptVerifiers(server.services)).toEqual({});
});

test('the production Apple verifier does not trust the test root', async () => {
  const settings = { appId: 'app.rifqa', appleEnvironments: 'Production,Sandbox' };
  const { apple } = await createReceiptVerifiers({ settings });
  const signer = await createAppleSigner();
  const receipt = await signer.signClaims({
    bundleId: 'app.rifqa',
    environment: 'Sandbox',
    signedDate: Date.now(),
  });

  await expect(apple.verifyReceipt(receipt)).rejects.toMatchObject({ code: 'receipt_invalid' });
});

test('an unreadable service account file names its setting', async () => {
  const settings = { googleServiceAccountFile: 'missing-service-account.json' };
  await expect(createReceiptVerifiers({ settings })).rejects.toThrow('GOOGLE_SERVICE_ACCOUNT_FILE');
});

test.each([
  ['apple', 'store_unavailable'],
  ['google', 'store_unavailable'],
  ['dev', 'receipt_invalid'],
  ['constructor', 'receipt_invalid'],
])('the unconfigured store %s is refused as %s', async (store, code) => {
  expect((await sendReceipt(await createAccount(server), store)).code).toBe(code);
});

test('receipts are rate limited', async () => {
  const account = await createAccount(server);
  await Promise.all(
    Array.from({ length: RATE_LIMITS.receipt.maxHits }, () => sendReceipt(account, 'apple')),
  );

  expect((await sendReceipt(account, 'apple')).code).toBe('rate_limited');
});
