import { SECOND_MS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import { createApi } from '../../src/services/api.js';
import { createAccountsApi } from '../standins/accountsApi.js';
import { buildAccount, buildChat, buildMember, buildOwnProfile } from '../standins/records.js';
import { getChat, getOwnProfile, viewMember } from '../support/memberActions.js';
import { createCouple, generateEmail, PASSWORD } from '../support/members.js';
import { expectRefusal } from '../support/refusals.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();
const standIn = createAccountsApi();

const BACKENDS = {
  server: () => ({
    serverUrl: server.url,
    httpAdapter: 'fetch',
    clock: server.clock,
    getEmailedCode: async email => (await server.takeEmail(email)).code,
  }),
  'stand-in': () => standIn,
};

describe.each(Object.entries(BACKENDS))('the accounts API of the %s', (_, getBackend) => {
  let clientCount = 0;

  /** Returns the app's own client. Each claims another address, so rate limits stay apart. */
  function createClient(token) {
    const { serverUrl, httpAdapter } = getBackend();
    const listeners = { onRefusal() {}, onResponse() {} };
    const api = createApi({ serverUrl, httpAdapter, getToken: () => token, ...listeners });
    clientCount += 1;
    api.defaults.headers.common['x-forwarded-for'] = `198.19.0.${clientCount}`;
    return api;
  }

  const signIn = (email, password = PASSWORD) =>
    createClient().post('/auth/login', { email, password });

  async function signUp(fields) {
    const body = { email: generateEmail(), password: PASSWORD, consent: true, ...fields };
    const { token } = await createClient().post('/auth/signup', body);
    return { api: createClient(token), email: body.email };
  }

  async function createVerifiedAccount() {
    const { api, email } = await signUp();
    await api.post('/auth/verify-email', { code: await getBackend().getEmailedCode(email) });
    return { api, email };
  }

  test('starts a sign-up unverified', async () => {
    const { api, email } = await signUp();
    expect(await api.get('/auth/me')).toMatchObject({
      email,
      emailVerified: false,
      role: 'member',
    });
  });

  test('names the field of an invalid sign-up', async () => {
    const details = { field: 'password' };
    await expectRefusal(signUp({ password: 'short' }), 'password_length', { details });
  });

  test('verifies the emailed code', async () => {
    const { api } = await createVerifiedAccount();
    expect(await api.get('/auth/me')).toMatchObject({ emailVerified: true, resendWaitSeconds: 0 });
  });

  test('refuses an incorrect code', async () => {
    const { api, email } = await signUp();
    const code = (await getBackend().getEmailedCode(email)) === '111111' ? '222222' : '111111';
    await expectRefusal(api.post('/auth/verify-email', { code }), 'code_incorrect');
  });

  test('refuses a resend during the cooldown', async () => {
    const { api } = await signUp();
    await expectRefusal(api.post('/auth/verify-email/resend'), 'resend_cooldown');
  });

  test('resends after 60 seconds and restarts the cooldown', async () => {
    const { api } = await signUp();
    getBackend().clock.advance(60 * SECOND_MS);
    await api.post('/auth/verify-email/resend');
    expect((await api.get('/auth/me')).resendWaitSeconds).toBeGreaterThan(0);
  });

  test('refuses a list to an unverified account', async () => {
    const { api } = await signUp();
    await expectRefusal(api.get('/account/blocks'), 'email_unverified');
  });

  test('signs in with the address in another case', async () => {
    const { email } = await createVerifiedAccount();
    const { token } = await signIn(email.toUpperCase());
    expect(await createClient(token).get('/auth/me')).toMatchObject({ email });
  });

  test('refuses an incorrect password', async () => {
    const { email } = await createVerifiedAccount();
    await expectRefusal(signIn(email, 'another password'), 'credentials_incorrect');
  });

  test('revokes the token on sign-out', async () => {
    const { api } = await createVerifiedAccount();
    await api.post('/auth/logout');
    await expectRefusal(api.get('/auth/me'), 'unauthorized');
  });

  test('refuses sign-in after deletion', async () => {
    const { api, email } = await createVerifiedAccount();
    await api.delete('/account', { data: { password: PASSWORD } });
    await expectRefusal(signIn(email), 'credentials_incorrect');
  });
});

test("the server sends every field of the stand-ins' records", async () => {
  const { man, woman, chatId } = await createCouple(server);
  const expectFields = (response, record) =>
    expect(Object.keys(response)).toEqual(expect.arrayContaining(Object.keys(record)));

  expectFields(await man.get('/auth/me'), buildAccount());
  expectFields(await getOwnProfile(man), buildOwnProfile());
  expectFields(await viewMember(man, woman), buildMember());
  expectFields(await getChat(man, chatId), buildChat({ partner: buildMember() }));
});
