import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { grantPremium } from '../../support/accountStates.js';
import {
  createParent,
  deleteProfile,
  getChat,
  likeMember,
  listItems,
  viewMember,
  visitMember,
} from '../../support/memberActions.js';
import {
  addProfile,
  createAccount,
  createMan,
  createPair,
  createWoman,
  sendInterest,
  startChat,
} from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const profileRoutes = [];

async function collectProfileRoutes(app) {
  app.addHook('onRoute', ({ method, url }) => {
    if (url.startsWith('/profiles/:profileId') && method !== 'HEAD') {
      profileRoutes.push({ method, url });
    }
  });
}
// Fastify's marker for a plugin whose hooks also apply to the plugins after it.
collectProfileRoutes[Symbol.for('skip-override')] = true;

const server = setUpServer({ plugins: [collectProfileRoutes] });

const addSon = parent => addProfile(parent, { createdFor: 'son' });

test.each([
  ['self', 'self'],
  ['daughter', 'parent'],
  ['sibling', 'sibling'],
])('a profile for %s is shown as created by %s', async (createdFor, createdBy) => {
  const [man, woman] = await createPair(server, { createdFor });
  expect((await viewMember(man, woman)).createdBy).toBe(createdBy);
});

test.each([
  [{ createdFor: 'son', gender: 'female' }, 'gender_mismatch'],
  [{ createdFor: 'daughter', gender: 'male' }, 'gender_mismatch'],
  [{ createdFor: 'sibling', subjectAgrees: false }, 'subject_consent_required'],
])('%o is refused with %s', async (answers, code) => {
  await expectRefusal(createMan(server, answers), code);
});

test('concurrent requests create at most four profiles', async () => {
  const parent = await createAccount(server);
  expect(await countOutcomes(startConcurrently(6, () => addSon(parent)))).toEqual({
    ok: 4,
    profile_limit: 2,
  });
});

test('concurrent requests create at most one profile for "Myself"', async () => {
  const account = await createAccount(server);
  const requests = startConcurrently(3, () => addProfile(account));
  expect(await countOutcomes(requests)).toEqual({ ok: 1, self_profile_exists: 2 });
});

test('the profiles of one account cannot reach one another', async () => {
  const daughter = await createParent(server);
  const son = await addSon(daughter);
  for (const contactMember of [viewMember, likeMember, visitMember, sendInterest]) {
    await expectRefusal(contactMember(son, daughter), 'profile_unavailable');
  }
});

test("one child's chat is not reachable through the other's profile", async () => {
  const firstSon = await addSon(await createAccount(server));
  const secondSon = await addSon(firstSon);
  const chatId = await startChat(firstSon, await createWoman(server));
  expect(await listItems(secondSon, 'chats')).toEqual([]);
  await expectRefusal(getChat(secondSon, chatId), 'chat_unavailable');
});

test('Premium covers every profile of the account', async () => {
  const parent = await addSon(await createParent(server));
  await grantPremium(server, parent);
  expect((await parent.get('/auth/me')).profiles).toMatchObject([
    { isPremium: true },
    { isPremium: true },
  ]);
});

test('deleting one profile leaves the others active', async () => {
  const daughter = await createParent(server);
  const son = await addSon(daughter);
  await deleteProfile(daughter);
  expect((await son.get('/auth/me')).profiles).toMatchObject([
    { id: son.profileId, status: 'active' },
  ]);
});

test("every route refuses to act for another account's profile", async () => {
  const [man, woman] = await createPair(server);
  expect(profileRoutes.length).toBeGreaterThan(30);
  for (const { method, url } of profileRoutes) {
    const path = url.replace(':profileId', woman.profileId).replace(/:\w+/g, randomUUID());
    expect((await man.send(method, path)).code, `${method} ${url}`).toBe('profile_not_owned');
  }
});
