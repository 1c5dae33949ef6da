import { describe, expect, test } from 'vitest';
import {
  addProfile,
  createCouple,
  createMan,
  createWoman,
  getPositionNorthOfLeeds,
  sendInterest,
} from '../../support/members.js';
import {
  getPage,
  insertWomen,
  insertWomenAtDistances,
  listCards,
  listDistances,
  listIds,
  setUpDiscoverServer,
} from './fixtures.js';

const server = setUpDiscoverServer();

describe('a card', () => {
  test('shows 12.4 km as 12 km', async () => {
    await insertWomenAtDistances(server, [12.4]);

    const [card] = await listCards(await createMan(server));

    expect(card.distance).toEqual({ value: 12, units: 'km' });
  });

  test("shows the distance in the viewer's units", async () => {
    await insertWomenAtDistances(server, [16.1]);
    const man = await createMan(server);
    await man.patch('/account', { units: 'mi' });

    const [card] = await listCards(man);

    expect(card.distance).toEqual({ value: 10, units: 'mi' });
  });

  test("names a daughter's creator as a parent", async () => {
    await createWoman(server, { createdFor: 'daughter' });

    expect(await listCards(await createMan(server))).toMatchObject([{ createdBy: 'parent' }]);
  });

  test('shows a like only to the member who gave it', async () => {
    const [man, woman] = await Promise.all([createMan(server), createWoman(server)]);

    await man.put(`${man.path}/members/${woman.profileId}/like`);

    expect(await listCards(man)).toMatchObject([{ isLiked: true }]);
    expect(await listCards(woman)).toMatchObject([{ isLiked: false }]);
  });

  test('shows a pending interest as sent on one side and received on the other', async () => {
    const [man, woman] = await Promise.all([createMan(server), createWoman(server)]);

    await sendInterest(man, woman);

    expect(await listCards(man)).toMatchObject([{ interestStatus: 'sent' }]);
    expect(await listCards(woman)).toMatchObject([{ interestStatus: 'received' }]);
  });

  test('shows an accepted interest', async () => {
    const { man } = await createCouple(server);

    expect(await listCards(man)).toMatchObject([{ interestStatus: 'accepted' }]);
  });

  test('follows a member who moves', async () => {
    const [man, woman] = await Promise.all([createMan(server), createWoman(server)]);
    await insertWomenAtDistances(server, [30]);

    await woman.put(`${woman.path}/position`, { position: getPositionNorthOfLeeds(60) });

    expect(await listDistances(man)).toEqual([30, 60]);
  });
});

describe('the list leaves out', () => {
  test.each([
    ['the same gender', { gender: 'male' }],
    ['a paused profile', { isPaused: true }],
    ['a suspended profile', { isSuspended: true }],
    ['a taken-down profile', { isTakenDown: true }],
  ])('%s', async (_description, overrides) => {
    const [listed] = await insertWomen(server, [{}, overrides]);

    expect(await listIds(await createMan(server))).toEqual([listed.id]);
  });

  test("the other profiles of the viewer's account", async () => {
    const man = await createMan(server);
    await addProfile(man, { createdFor: 'sibling', gender: 'female' });

    expect(await getPage(man)).toEqual({ items: [], nextCursor: null });
  });

  test('both sides of a block', async () => {
    const [man, woman] = await Promise.all([createMan(server), createWoman(server)]);

    await woman.put(`${woman.path}/members/${man.profileId}/block`);

    expect(await listIds(man)).toEqual([]);
    expect(await listIds(woman)).toEqual([]);
  });

  test('a second profile of a blocked account', async () => {
    const [man, woman] = await Promise.all([createMan(server), createWoman(server)]);
    await woman.put(`${woman.path}/members/${man.profileId}/block`);

    await addProfile(man, { createdFor: 'sibling' });

    expect(await listIds(woman)).toEqual([]);
  });
});
