import { LIMITS } from '@rifqa/rules';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { RATE_LIMITS } from '../../../server/src/security/rateLimits.js';
import { createHttpClient } from '../../support/httpClient.js';
import { createWoman, generateEmail, signUp } from '../../support/members.js';
import { countOutcomes, startConcurrently } from '../../support/refusals.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { setUpServer } from '../../support/setUpServer.js';
import { startSmtpServer } from './smtpServer.js';

const CLIENT_ADDRESS = '203.0.113.7';

const server = setUpServer();
let secondServer, smtpServer, woman, pendingAccount, incorrectCode;

beforeAll(async () => {
  // The second process would take email jobs away from the test mailbox, so it starts last.
  [woman, pendingAccount] = await Promise.all([createWoman(server), signUp(server)]);
  const { code } = await server.takeEmail(pendingAccount.email);
  incorrectCode = code === '111111' ? '222222' : '111111';
  smtpServer = await startSmtpServer();
  secondServer = await startServerProcess({
    DATABASE_URL: server.services.settings.databaseUrl,
    SMTP_URL: smtpServer.url,
  });
});

afterAll(async () => {
  await secondServer.stop();
  await smtpServer.close();
});

/** Sends `count` concurrent requests to each process, from one address behind the proxy. */
const postToBoth = (count, { token, path, body }) =>
  countOutcomes(
    [server, secondServer].flatMap(target =>
      startConcurrently(count, () =>
        createHttpClient(target, token, CLIENT_ADDRESS).post(path, body),
      ),
    ),
  );

test('two processes share the sign-in limit', async () => {
  const { maxHits } = RATE_LIMITS.signInByEmailAndIp;
  const body = { email: woman.email, password: 'an incorrect password' };

  const outcomes = await postToBoth(maxHits, { path: '/auth/login', body });

  expect(outcomes).toEqual({ credentials_incorrect: maxHits, rate_limited: maxHits });
});

test('two processes share the attempts at a code', async () => {
  const { codeAttempts } = LIMITS;

  const outcomes = await postToBoth(codeAttempts, {
    token: pendingAccount.token,
    path: '/auth/verify-email',
    body: { code: incorrectCode },
  });

  expect(outcomes).toEqual({ code_incorrect: codeAttempts, code_expired: codeAttempts });
});

test('two processes share the invitation limit', async () => {
  const { maxHits } = RATE_LIMITS.invitation;

  const outcomes = await postToBoth(maxHits, {
    token: woman.token,
    path: `${woman.path}/walis`,
    body: { name: 'Ahmed', email: generateEmail(), language: 'en' },
  });

  expect(outcomes).toEqual({ ok: maxHits, rate_limited: maxHits });
});
