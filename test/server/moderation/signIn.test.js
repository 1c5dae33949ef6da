import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@rifqa/rules';
import { expect, test } from 'vitest';
import {
  createModerator,
  removeModerator,
} from '../../../server/src/features/moderation/moderators.js';
import { RATE_LIMITS } from '../../../server/src/security/rateLimits.js';
import { createHttpClient } from '../../support/httpClient.js';
import { createAccount } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { addModerator, createConsoleClient } from './consoleClient.js';

const SIGN_IN_PATH = '/console/sign-in';
const server = setUpServer();

test.each([
  ['GET', '/console'],
  ['GET', '/console/verifications'],
  ['GET', '/console/verifications/:id'],
  ['GET', '/console/reports'],
  ['GET', '/console/reports/:id'],
  ['GET', '/console/suspensions'],
  ['GET', '/console/log'],
  ['GET', '/console/media/:id'],
  ['POST', '/console/verifications/:id/approve'],
  ['POST', '/console/reports/:id/decision'],
  ['POST', '/console/suspensions/:id/reinstate'],
])('%s %s redirects a visitor to the sign-in page', async (method, path) => {
  const { headers } = await createHttpClient(server).send(
    method,
    path.replace(':id', randomUUID()),
  );
  expect(headers.get('location')).toBe(SIGN_IN_PATH);
});

test('the session cookie is HttpOnly and limited to the console', async () => {
  const { email } = await addModerator(server);
  const { headers } = await createConsoleClient(server).signIn(email.toUpperCase());

  expect(headers.get('set-cookie')).toMatch(/; Path=\/console; HttpOnly; SameSite=Lax$/);
});

test("a member's credentials are refused", async () => {
  const { email } = await createAccount(server);
  expect((await createConsoleClient(server).signIn(email)).status).toBe(401);
});

test('repeated wrong passwords reach the rate limit', async () => {
  const { email } = await addModerator(server);
  const client = createConsoleClient(server);
  for (let count = 0; count < RATE_LIMITS.signInByEmailAndIp.maxHits; count += 1) {
    expect((await client.signIn(email, 'a wrong password')).status).toBe(401);
  }

  expect((await client.signIn(email)).status).toBe(429);
});

test('sign-in requires a CSRF token', async () => {
  expect((await createConsoleClient(server).submitForm(SIGN_IN_PATH)).status).toBe(403);
});

test("another session's CSRF token is refused", async () => {
  const [moderator, other] = await Promise.all([addModerator(server), addModerator(server)]);

  const response = await moderator.submitForm('/console/sign-out', { _csrf: other.getCsrfToken() });

  expect(response.status).toBe(403);
  expect((await moderator.openPage('/console/reports')).status).toBe(200);
});

test('signing out invalidates a copy of the cookie', async () => {
  const client = createConsoleClient(server);
  const { headers } = await client.signIn((await addModerator(server)).email);
  const [cookie] = headers.get('set-cookie').split(';');
  await client.openPage('/console/reports');

  await client.submitForm('/console/sign-out');

  expect((await client.openPage('/console/reports', { cookie })).location).toBe(SIGN_IN_PATH);
});

test.each([
  ['removal', ({ email }) => removeModerator(server.services, email)],
  [
    'a new password',
    ({ email }) => createModerator(server.services, { email, password: 'another password' }),
  ],
  ['12 hours', () => server.clock.advance(12 * HOUR_MS)],
])('a session ends after %s', async (_, endSession) => {
  const moderator = await addModerator(server);
  await endSession(moderator);

  expect((await moderator.openPage('/console/reports')).location).toBe(SIGN_IN_PATH);
});
