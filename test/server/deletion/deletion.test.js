import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { markSuspended } from '../../support/accountStates.js';
import { findTablesContaining } from '../../support/databaseSearch.js';
import {
  createParent,
  deleteAccount,
  inviteSubject,
  NEW_ACCOUNT_FORM,
  submitForm,
  uploadImage,
  viewMember,
} from '../../support/memberActions.js';
import {
  addProfile,
  createAccount,
  createCouple,
  createMan,
  createPair,
  generateEmail,
  PASSWORD,
} from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

test('deletion needs the password', async () => {
  await expectRefusal(
    deleteAccount(await createAccount(server), 'not my password'),
    'password_incorrect',
  );
});

test('the address can sign up again', async () => {
  const man = await createMan(server);
  await deleteAccount(man);
  const account = await createAccount(server, { email: man.email });
  expect(await account.get('/auth/me')).toMatchObject({ emailVerified: true, profiles: [] });
});

test('an ended chat is erased when both members leave concurrently', async () => {
  const { man, woman, chatId } = await createCouple(server);
  await man.post(`${man.path}/chats/${chatId}/end`, {});
  await Promise.all([deleteAccount(man), deleteAccount(woman)]);
  expect(await findTablesContaining(server, chatId)).toEqual([]);
});

test('uploads that race a deletion neither prevent it nor outlive it', async () => {
  const man = await createMan(server);
  const uploads = countOutcomes(startConcurrently(10, () => uploadImage(man)));
  await deleteAccount(man);
  expect(await uploads).not.toHaveProperty('server_error');
  await server.waitForJobs();
  const orphans = await server.services.db.queryRows(sql`
    select key from media_renditions except select key from media`);
  expect(orphans).toEqual([]);
});

describe('a suspended account', () => {
  test('sees the reason, cannot act, and is hidden', async () => {
    const [man, woman] = await createPair(server);
    await markSuspended(server, man);
    expect((await man.get('/auth/me')).suspensionReason).toBe('harassment');
    await expectRefusal(addProfile(man, { createdFor: 'son' }), 'account_suspended');
    await expectRefusal(viewMember(woman, man), 'profile_unavailable');
  });

  test('can be deleted, but its address cannot return', async () => {
    const man = await createMan(server);
    await markSuspended(server, man);
    await deleteAccount(man);
    expect(await findTablesContaining(server, man.email)).toEqual([]);
    await expectRefusal(createAccount(server, { email: man.email }), 'account_suspended');
    const { link } = await inviteSubject(server, await createParent(server), 'handover', man.email);
    expect((await submitForm(server, link, NEW_ACCOUNT_FORM)).status).toBe(403);
  });
});

describe('the public deletion page', () => {
  const requestLink = async email =>
    (await submitForm(server, '/delete-account', { email })).body.replace(email, '');

  test('answers a known and an unknown address alike', async () => {
    const { email } = await createAccount(server);
    expect(await requestLink(email)).toBe(await requestLink(generateEmail()));
  });

  test('deletes with the emailed link and the password', async () => {
    const account = await createAccount(server);
    await requestLink(account.email);
    const { link } = await server.takeEmail(account.email);
    expect((await submitForm(server, link, { password: 'not my password' })).status).toBe(400);
    await submitForm(server, link, { password: PASSWORD });
    await expectRefusal(account.get('/auth/me'), 'unauthorized');
  });
});
