import { DAY_MS, HOUR_MS, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { findTablesContaining } from '../../support/databaseSearch.js';
import { createHttpClient } from '../../support/httpClient.js';
import { submitForm } from '../../support/memberActions.js';
import { createAccount, generateEmail, PASSWORD, signIn, signUp } from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const NEW_PASSWORD = 'a different password';
const server = setUpServer();

describe('sign-in', () => {
  test('ignores the case of an address and the spaces around it', async () => {
    const account = await signUp(server, { email: 'Member@Example.org ' });
    const { accountId } = await signIn(server, 'member@example.org');
    expect(accountId).toBe((await account.get('/auth/me')).id);
  });

  test('leaves a pending sign-up unverified', async () => {
    const account = await signIn(server, (await signUp(server)).email);
    expect((await account.get('/auth/me')).emailVerified).toBe(false);
  });

  test('refuses an incorrect password and an unknown address alike', async () => {
    for (const email of [(await createAccount(server)).email, generateEmail()]) {
      await expectRefusal(signIn(server, email, NEW_PASSWORD), 'credentials_incorrect', {
        status: 401,
      });
    }
  });

  test("stores the device's id, model and app version", async () => {
    const { email } = await createAccount(server);
    const device = { id: 'device-1', model: 'Pixel 9', appVersion: '1.0.0' };
    await createHttpClient(server).post('/auth/login', { email, password: PASSWORD, device });
    const session = await server.services.db.queryRow(
      sql`select * from sessions where device_id = 'device-1'`,
    );
    expect(session).toMatchObject({ deviceModel: 'Pixel 9', appVersion: '1.0.0' });
  });

  test('limits attempts from one IP address without locking out the owner', async () => {
    const { email, accountId } = await createAccount(server);
    const stranger = createHttpClient(server);
    const attempts = startConcurrently(12, () =>
      stranger.post('/auth/login', { email, password: NEW_PASSWORD }),
    );
    expect(await countOutcomes(attempts)).toEqual({ credentials_incorrect: 10, rate_limited: 2 });
    expect((await signIn(server, email)).accountId).toBe(accountId);
  });
});

describe('a session', () => {
  test('ends with its socket at sign-out, while other devices stay signed in', async () => {
    const phone = await createAccount(server);
    const tablet = await signIn(server, phone.email);
    const socket = await connectSocket(server, phone);
    await phone.post('/auth/logout');
    expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
    await expectRefusal(phone.get('/auth/me'), 'unauthorized', { status: 401 });
    expect((await tablet.get('/auth/me')).id).toBe(phone.accountId);
  });

  test('expires after 90 days without use', async () => {
    const activeDevice = await createAccount(server);
    const idleDevice = await signIn(server, activeDevice.email);
    server.clock.advance(60 * DAY_MS);
    await activeDevice.get('/auth/me');
    server.clock.advance(30 * DAY_MS);
    await expectRefusal(idleDevice.get('/auth/me'), 'unauthorized');
    expect((await activeDevice.get('/auth/me')).id).toBe(activeDevice.accountId);
  });
});

describe('a password reset', () => {
  const requestReset = email =>
    createHttpClient(server).send('POST', '/auth/password-reset', { email });
  const submitReset = (link, passwordConfirmation = NEW_PASSWORD) =>
    submitForm(server, link, { password: NEW_PASSWORD, passwordConfirmation });

  async function startReset() {
    const account = await createAccount(server);
    await requestReset(account.email);
    return { account, link: (await server.takeEmail(account.email)).link };
  }

  test('answers an unknown address as it does a known one, and emails nothing', async () => {
    const unknownEmail = generateEmail();
    const { status, body } = await requestReset((await createAccount(server)).email);
    expect(await requestReset(unknownEmail)).toMatchObject({ status, body });
    await server.waitForJobs();
    expect(server.mailbox.emails.map(email => email.to)).not.toContain(unknownEmail);
  });

  test('replaces the password', async () => {
    const { account, link } = await startReset();
    await submitReset(link);
    await expectRefusal(signIn(server, account.email), 'credentials_incorrect');
    expect((await signIn(server, account.email, NEW_PASSWORD)).accountId).toBe(account.accountId);
  });

  test('signs out every device, including one that is signing in', async () => {
    const { account, link } = await startReset();
    await Promise.allSettled([
      submitReset(link),
      ...startConcurrently(6, () => signIn(server, account.email)),
    ]);
    expect(await findTablesContaining(server, account.accountId)).not.toContain('sessions');
  });

  test('shows a mismatch on the form and keeps the link valid', async () => {
    const { link } = await startReset();
    expect((await submitReset(link, 'a typing error')).body).toContain('The two passwords differ.');
    expect((await submitReset(link)).status).toBe(200);
  });

  test('works once', async () => {
    const { link } = await startReset();
    await submitReset(link);
    expect((await submitReset(link)).status).toBe(410);
  });

  test('expires after an hour', async () => {
    const { link } = await startReset();
    server.clock.advance(HOUR_MS);
    expect((await submitReset(link)).status).toBe(410);
  });

  test('refuses the token of another kind of link', async () => {
    const { link } = await server.takeEmail((await signUp(server)).email);
    expect((await submitReset(link.replace('/verify/', '/reset-password/'))).status).toBe(410);
  });
});

describe('a password change', () => {
  const changePassword = (account, currentPassword) =>
    account.put('/account/password', { currentPassword, password: NEW_PASSWORD });

  test('needs the current password', async () => {
    const request = changePassword(await createAccount(server), 'not my password');
    await expectRefusal(request, 'password_incorrect', { field: 'currentPassword' });
  });

  test('signs out only the other devices', async () => {
    const phone = await createAccount(server);
    const tablet = await signIn(server, phone.email);
    await changePassword(phone, PASSWORD);
    await expectRefusal(tablet.get('/auth/me'), 'unauthorized');
    expect((await phone.get('/auth/me')).id).toBe(phone.accountId);
  });
});

test('a change of one preference keeps the others', async () => {
  const account = await createAccount(server, { units: 'mi' });
  await account.patch('/account', { language: 'ur' });
  expect(await account.get('/auth/me')).toMatchObject({
    language: 'ur',
    units: 'mi',
    emailNotices: true,
  });
});
