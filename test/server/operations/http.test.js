import { profileDetailsSchema } from '@rifqa/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lockAccounts } from '../../../server/src/access/accounts.js';
import { runInTransaction } from '../../../server/src/database/database.js';
import { openUrl } from '../../support/memberActions.js';
import { buildAnswers, createAccount, createMan, signUp } from '../../support/members.js';
import { countOutcomes, expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpServer({ environment: { APPLE_TEAM_ID: 'TEAM123456' } });

test.each([
  ['/health', 200, undefined],
  ['/.well-known/apple-app-site-association', 200, undefined],
  ['/.well-known/assetlinks.json', 404, 'not_found'],
  ['/app/chats', 200, undefined],
  ['/auth/me', 401, 'unauthorized'],
  ['/wali/chats', 401, 'unauthorized'],
  ['/unknown', 404, 'not_found'],
  ['/static/unknown.css', 404, 'not_found'],
  ['/media/not-a-uuid', 404, 'not_found'],
  ['/media/%zz', 400, 'invalid'],
])('GET %s with no session answers %i', async (path, status, code) => {
  expect(await openUrl(server, path)).toMatchObject({ status, code });
});

test("a public page follows the browser's language", async () => {
  const { body } = await openUrl(server, '/', { 'accept-language': 'ja, ur-PK;q=0.9, en;q=0.8' });
  expect(body).toContain('lang="ur" dir="rtl"');
});

test('an oversized body is refused', async () => {
  await expectRefusal(signUp(server, { password: 'a'.repeat(70_000) }), 'too_large');
});

test('no value of a profile field causes a server error', async () => {
  const man = await createMan(server);
  const fieldName = fc.constantFrom(...Object.keys(profileDetailsSchema.fields));
  const value = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('a\0', 'a\ud800'),
  );
  const property = fc.asyncProperty(fieldName, value, async (name, fieldValue) => {
    const { status } = await man.send(
      'PUT',
      `${man.path}/details`,
      buildAnswers({ [name]: fieldValue }),
    );
    expect([200, 400]).toContain(status);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('both transactions of a deadlock commit', async () => {
  const accounts = await Promise.all([createAccount(server), createAccount(server)]);
  let attemptCount = 0;
  const lockInOrder = ([first, second]) =>
    runInTransaction(server.services, async transaction => {
      await lockAccounts(transaction, [first.accountId]);
      attemptCount += 1;
      await waitUntil(() => attemptCount >= 2, 'both first locks');
      await lockAccounts(transaction, [second.accountId]);
    });

  expect(await countOutcomes([accounts, accounts.toReversed()].map(lockInOrder))).toEqual({
    ok: 2,
  });
  expect(attemptCount).toBeGreaterThan(2);
});
