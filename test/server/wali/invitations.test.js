import { DAY_MS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import {
  createParent,
  inviteWali,
  listItems,
  NEW_ACCOUNT_FORM,
  openUrl,
  revokeWali,
  submitForm,
} from '../../support/memberActions.js';
import {
  addWali,
  createAccount,
  createMan,
  createWoman,
  generateEmail,
  PASSWORD,
  signUp,
} from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer({ environment: { APP_STORE_URL: 'https://store.example/rifqa' } });

const acceptInvitation = link => submitForm(server, link, NEW_ACCOUNT_FORM);

async function createInvitation(fields) {
  const woman = await createWoman(server);
  return { woman, ...(await inviteWali(server, woman, fields)) };
}

describe('inviting', () => {
  test("from the wizard stores the wali's name and emails him hers", async () => {
    const wali = { name: 'Ahmed', email: generateEmail(), language: 'en' };
    const woman = await createWoman(server, { wali });
    expect(await listItems(woman, 'walis')).toMatchObject([{ ...wali, state: 'invited' }]);
    expect((await server.takeEmail(wali.email)).subject).toContain('Maryam');
  });

  test('uses the language that she chose for the email and its page', async () => {
    const wali = { name: 'Ahmed', email: generateEmail(), language: 'ar' };
    await createWoman(server, { wali });
    const { html, link } = await server.takeEmail(wali.email);
    expect(html).toContain('lang="ar" dir="rtl"');
    expect((await openUrl(server, link)).body).toContain('lang="ar" dir="rtl"');
  });

  test('is for women only', async () => {
    await expectRefusal(inviteWali(server, await createMan(server)), 'women_only');
  });

  test('refuses her own address', async () => {
    const woman = await createWoman(server);
    await expectRefusal(
      inviteWali(server, woman, { email: woman.email.toUpperCase() }),
      'own_address',
    );
  });

  test('refuses an active wali', async () => {
    const woman = await createWoman(server);
    const { email } = await addWali(server, woman);
    await expectRefusal(inviteWali(server, woman, { email }), 'wali_exists');
  });

  test('stops at two walis under concurrent requests', async () => {
    const woman = await createWoman(server);
    const requests = startConcurrently(4, () => inviteWali(server, woman));
    expect(await countOutcomes(requests)).toEqual({ ok: 2, wali_limit: 2 });
  });

  test('is rate-limited', async () => {
    const woman = await createWoman(server);
    const email = generateEmail();
    const requests = startConcurrently(11, () => inviteWali(server, woman, { email }));
    expect(await countOutcomes(requests)).toEqual({ ok: 10, rate_limited: 1 });
  });
});

describe('accepting', () => {
  test('creates a wali-only account', async () => {
    const wali = await addWali(server, await createWoman(server));
    expect(await wali.get('/auth/me')).toMatchObject({
      role: 'wali',
      emailVerified: true,
      profiles: [],
      wards: [{ firstName: 'Maryam' }],
    });
  });

  test('shows the store link and the address to sign in with', async () => {
    const { link, to } = await createInvitation();
    const { body } = await acceptInvitation(link);
    expect(body).toContain('https://store.example/rifqa');
    expect(body).toContain(to);
  });

  test('needs consent for a new account', async () => {
    const { link } = await createInvitation();
    expect((await submitForm(server, link, { password: PASSWORD })).body).toContain(
      'Please agree to continue.',
    );
  });

  test('leaves the creator of a family-made profile a member', async () => {
    const parent = await createParent(server);
    await addWali(server, parent, { email: parent.email });
    expect(await parent.get('/auth/me')).toMatchObject({
      role: 'member',
      wards: [{ profileId: parent.profileId }],
    });
  });

  test('does not follow from a matching address or from opening the link', async () => {
    const { link, to } = await createInvitation();
    const account = await createAccount(server, { email: to });
    await openUrl(server, link);
    expect((await account.get('/auth/me')).wards).toEqual([]);
  });

  test("gives nothing to a stranger's pending sign-up of the address", async () => {
    const stranger = await signUp(server, { password: 'another password' });
    await addWali(server, await createWoman(server), { email: stranger.email });
    expect(await stranger.get('/auth/me')).toMatchObject({ emailVerified: false, wards: [] });
  });

  test('happens once when the form is submitted concurrently', async () => {
    const { link } = await createInvitation();
    const responses = await Promise.all(startConcurrently(3, () => acceptInvitation(link)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 410, 410]);
  });

  test.each([
    [
      'she resends',
      ({ woman, to }) => inviteWali(server, woman, { email: to }),
      { state: 'invited' },
    ],
    ['she cancels', ({ woman, to }) => revokeWali(woman, to), { endReason: 'revoked' }],
    ['he declines', ({ link }) => submitForm(server, `${link}/decline`), { endReason: 'declined' }],
    ['7 days', () => server.clock.advance(7 * DAY_MS), { isExpired: true }],
  ])('by the first link is refused after %s', async (_, invalidate, expectedLink) => {
    const invitation = await createInvitation();
    await invalidate(invitation);
    expect((await acceptInvitation(invitation.link)).status).toBe(410);
    expect(await listItems(invitation.woman, 'walis')).toMatchObject([expectedLink]);
  });
});
