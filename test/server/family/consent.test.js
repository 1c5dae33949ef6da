import { DAY_MS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import {
  createParent,
  deleteProfile,
  getChat,
  getOwnProfile,
  inviteSubject,
  listItems,
  openUrl,
  setVisibility,
  submitForm,
  viewMember,
} from '../../support/memberActions.js';
import { createMan, sendInterest, startChat } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

async function createInvitation() {
  const parent = await createParent(server);
  return { parent, ...(await inviteSubject(server, parent, 'consent')) };
}

describe('the invitation', () => {
  test("shows only the first name and the creator's relation", async () => {
    const { parent, link } = await createInvitation();
    const { body } = await openUrl(server, link);
    expect(body).toMatch(/Maryam.*Your parent/s);
    for (const privateText of [parent.email, 'Leeds', 'moors', '<img']) {
      expect(body).not.toContain(privateText);
    }
  });

  test.each([
    ['it is used', ({ link }) => submitForm(server, `${link}/confirm`)],
    ['it is cancelled', ({ parent }) => parent.delete(`${parent.path}/invitations/consent`)],
    ['it is replaced', ({ parent }) => inviteSubject(server, parent, 'consent')],
    ['7 days pass', () => server.clock.advance(7 * DAY_MS)],
  ])('gets an error page once %s', async (_, invalidate) => {
    const invitation = await createInvitation();
    await invalidate(invitation);
    expect(await submitForm(server, `${invitation.link}/take-down`)).toMatchObject({
      status: 410,
      body: expect.stringContaining('This link has expired'),
    });
  });

  test("cannot go to the creator's own address", async () => {
    const parent = await createParent(server);
    await expectRefusal(inviteSubject(server, parent, 'consent', parent.email), 'own_address');
  });

  test('does not serve as a handover', async () => {
    const { link } = await createInvitation();
    expect((await openUrl(server, link.replace('/consent/', '/handover/'))).status).toBe(410);
  });
});

test('a confirmation is shown to the creator alone', async () => {
  const { parent, link } = await createInvitation();
  await openUrl(server, link);
  expect((await getOwnProfile(parent)).isConfirmed).toBe(false);
  await submitForm(server, `${link}/confirm`);
  expect((await getOwnProfile(parent)).isConfirmed).toBe(true);
  expect(await viewMember(await createMan(server), parent)).not.toHaveProperty('isConfirmed');
});

describe('a takedown', () => {
  test('hides the profile and its photos at once', async () => {
    const { parent, link } = await createInvitation();
    const man = await createMan(server);
    await sendInterest(parent, man);
    const { photo } = await viewMember(man, parent);
    await submitForm(server, `${link}/take-down`);

    await expectRefusal(viewMember(man, parent), 'profile_unavailable');
    expect(await listItems(man, 'interests/received')).toEqual([]);
    expect((await openUrl(server, photo.cardUrl)).status).toBe(404);
  });

  test('ends its chats', async () => {
    const { parent, link } = await createInvitation();
    const man = await createMan(server);
    const chatId = await startChat(man, parent);
    await submitForm(server, `${link}/take-down`);
    expect(await getChat(man, chatId)).toMatchObject({
      state: 'ended',
      partner: { hasLeft: true },
    });
  });

  test('is emailed to the creator', async () => {
    const { parent, link } = await createInvitation();
    await submitForm(server, `${link}/take-down`);
    expect((await server.takeEmail(parent.email)).text).toContain('take her profile down');
  });

  test('leaves the creator able only to delete the profile', async () => {
    const { parent, link } = await createInvitation();
    await submitForm(server, `${link}/take-down`);
    await expectRefusal(setVisibility(parent, { isPaused: false }), 'profile_taken_down');
    await expectRefusal(inviteSubject(server, parent, 'consent'), 'profile_taken_down');
    await deleteProfile(parent);
    expect(await getOwnProfile(parent)).toBeUndefined();
  });
});
