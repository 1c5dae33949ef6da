import { CONSENT_VERSION, DAY_MS, MINUTE_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { findTablesContaining } from '../../support/databaseSearch.js';
import { createHttpClient } from '../../support/httpClient.js';
import { openUrl, submitForm, uploadImage } from '../../support/memberActions.js';
import {
  addProfile,
  createAccount,
  generateEmail,
  PASSWORD,
  signUp,
} from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

const isVerified = async account => (await account.get('/auth/me')).emailVerified;
const submitCode = (account, code) => account.post('/auth/verify-email', { code });
const resendEmail = account => account.post('/auth/verify-email/resend');
const getIncorrectCode = code => (code === '000000' ? '000001' : '000000');

async function startSignUp(fields) {
  const account = await signUp(server, fields);
  return { account, ...(await server.takeEmail(account.email)) };
}

describe('sign-up', () => {
  test.each([
    [{ email: 'maryam@example' }, 'email_invalid', 'email'],
    [{ password: 'seven 7' }, 'password_length', 'password'],
    [{ consent: false }, 'consent_required', 'consent'],
    [{ consent: undefined }, 'consent_required', 'consent'],
  ])('refuses %o', async (fields, code, fieldName) => {
    await expectRefusal(signUp(server, fields), code, { status: 400, field: fieldName });
  });

  test('stores the version and time of the consent', async () => {
    const { email } = await signUp(server);
    const account = await server.services.db.queryRow(
      sql`select * from accounts where email = ${email}`,
    );
    expect(account).toMatchObject({
      consentVersion: CONSENT_VERSION,
      consentedAt: expect.any(Date),
    });
  });

  test('stores the password and the tokens only as hashes', async () => {
    const { account, link } = await startSignUp();
    for (const secret of [PASSWORD, account.token, link.split('/').at(-1)]) {
      expect(await findTablesContaining(server, secret)).toEqual([]);
    }
    expect(await findTablesContaining(server, '$argon2id$')).toEqual(['accounts']);
  });

  test('keeps a pending account out of the app', async () => {
    await expectRefusal(uploadImage(await signUp(server)), 'email_unverified', { status: 403 });
  });

  test('answers a known address as it does an unknown one', async () => {
    const { email } = await createAccount(server);
    const known = await (await signUp(server, { email })).get('/auth/me');
    const unknown = await (await signUp(server)).get('/auth/me');
    expect(known).toEqual({
      ...unknown,
      id: known.id,
      email,
      resendWaitSeconds: expect.any(Number),
    });
  });

  test('tells the owner of a known address, with no code', async () => {
    const { email } = await createAccount(server);
    const { subject, code, link } = await startSignUp({ email });
    expect({ subject, code }).toEqual({ subject: 'You already have an account', code: undefined });
    expect(link).not.toContain('/verify/');
  });

  test("gains nothing when the address's owner verifies their own", async () => {
    const { account: stranger, link } = await startSignUp({ password: 'another password' });
    const owner = await createAccount(server, { email: stranger.email });
    expect((await submitForm(server, link)).status).toBe(410);
    expect(await isVerified(owner)).toBe(true);
    expect(await isVerified(stranger)).toBe(false);
  });

  test('when repeated, is verified by the first email', async () => {
    const { account, link } = await startSignUp();
    const repeatedSignUp = await signUp(server, { email: account.email });
    await submitForm(server, link);
    expect(await isVerified(repeatedSignUp)).toBe(true);
  });

  test('verifies one of several concurrent sign-ups of an address', async () => {
    const email = generateEmail();
    const signUps = [];
    for (let index = 0; index < 4; index += 1) {
      signUps.push(await startSignUp({ email, password: `password ${index}` }));
    }
    const requests = signUps.map(({ account, code }) => submitCode(account, code));
    expect(await countOutcomes(requests)).toEqual({ ok: 1, link_invalid: 3 });
  });
});

describe('the code', () => {
  test.each([
    ['in Arabic-Indic digits', code => code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])],
    ['with a space', code => `${code.slice(0, 3)} ${code.slice(3)}`],
  ])('is accepted %s', async (_, retypeCode) => {
    const { account, code } = await startSignUp();
    await submitCode(account, retypeCode(code));
    expect(await isVerified(account)).toBe(true);
  });

  test('is invalidated by five incorrect attempts, even concurrent ones', async () => {
    const { account, code } = await startSignUp();
    const attempts = startConcurrently(8, () => submitCode(account, getIncorrectCode(code)));
    expect(await countOutcomes(attempts)).toEqual({ code_incorrect: 5, code_expired: 3 });
    await expectRefusal(submitCode(account, code), 'code_expired');
  });

  test('expires with its link after a day', async () => {
    const { account, code, link } = await startSignUp();
    server.clock.advance(DAY_MS);
    await expectRefusal(submitCode(account, code), 'code_expired');
    expect((await submitForm(server, link)).status).toBe(410);
  });
});

describe('the link', () => {
  test('cancels an account that has a profile only after a confirmation', async () => {
    const { account, link } = await startSignUp();
    await submitForm(server, link);
    await addProfile(account);
    await submitForm(server, `${link}/cancel`);
    expect(await isVerified(account)).toBe(true);
    await submitForm(server, `${link}/cancel?isConfirmed=true`);
    await expectRefusal(account.get('/auth/me'), 'unauthorized');
  });

  test('changes nothing on HEAD and GET, and verifies on POST', async () => {
    const { account, link } = await startSignUp();
    await createHttpClient(server).send('HEAD', link);
    await openUrl(server, link);
    expect(await isVerified(account)).toBe(false);
    await submitForm(server, link);
    expect(await isVerified(account)).toBe(true);
  });

  test('opens a page that submits its own form', async () => {
    const { body } = await openUrl(server, (await startSignUp()).link);
    const [, scriptPath] = body.match(/<script src="(.+?)"/);
    expect((await openUrl(server, scriptPath)).body.toString()).toMatch(/submit\(/i);
  });

  test('offers to cancel the sign-up', async () => {
    const { account, link } = await startSignUp();
    const [, cancelPath] = (await submitForm(server, link)).body.match(/action="(.+?)"/);
    await submitForm(server, cancelPath);
    await expectRefusal(account.get('/auth/me'), 'unauthorized');
    expect(await findTablesContaining(server, account.email)).toEqual([]);
  });
});

describe('resending', () => {
  test('is refused during the cooldown', async () => {
    const account = await signUp(server);
    await expectRefusal(resendEmail(account), 'resend_cooldown', { retryAt: expect.any(String) });
  });

  test('is allowed once after 60 seconds', async () => {
    const account = await signUp(server);
    server.clock.advance(MINUTE_MS);
    const requests = startConcurrently(3, () => resendEmail(account));
    expect(await countOutcomes(requests)).toEqual({ ok: 1, resend_cooldown: 2 });
  });

  test('goes to a corrected address at once', async () => {
    const account = await signUp(server);
    const email = generateEmail();
    await account.put('/auth/email', { email });
    await submitCode(account, (await server.takeEmail(email)).code);
    expect(await account.get('/auth/me')).toMatchObject({ email, emailVerified: true });
  });

  test('invalidates the code and link of the previous address', async () => {
    const { account, code, link } = await startSignUp();
    await account.put('/auth/email', { email: generateEmail() });
    await expectRefusal(submitCode(account, code), 'code_incorrect');
    expect((await submitForm(server, link)).status).toBe(410);
  });

  test('cannot change a verified address', async () => {
    const account = await createAccount(server);
    await account.put('/auth/email', { email: generateEmail() });
    expect((await account.get('/auth/me')).email).toBe(account.email);
  });
});
