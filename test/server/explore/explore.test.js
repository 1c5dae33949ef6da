import { DAY_MS, MINUTE_MS } from '@rifqa/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import { grantPremium } from '../../support/accountStates.js';
import {
  getMemberPath,
  likeMember,
  listItems,
  setVisibility,
  viewMember,
  visitMember,
} from '../../support/memberActions.js';
import {
  addWali,
  createMan,
  createPair,
  createWoman,
  sendInterest,
} from '../../support/members.js';
import { expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

const getCounts = member => member.get(`${member.path}/explore`);

describe.each([
  ['likes', likeMember],
  ['visits', visitMember],
  ['interests', sendInterest],
])('the list of %s', (listName, addEntry) => {
  async function createEntry() {
    const [man, woman] = await createPair(server);
    await addEntry(woman, man);
    return { man, woman };
  }

  test('gives a free member a count and a teaser that identifies nobody', async () => {
    const { man } = await createEntry();
    expect((await getCounts(man))[listName]).toEqual({ totalCount: 1, newCount: 1 });
    expect(await listItems(man, `explore/${listName}`)).toEqual([
      {
        isNew: true,
        occurredAt: expect.stringMatching(/:00:00\.000Z$/),
        teaserUri: expect.stringMatching(/^data:image\/jpeg;/),
      },
    ]);
  });

  test('names the members to a paying one', async () => {
    const { man, woman } = await createEntry();
    await grantPremium(server, man);
    expect(await listItems(man, `explore/${listName}`)).toMatchObject([
      { member: { id: woman.profileId, createdBy: 'self', photo: { isBlurred: true } } },
    ]);
  });

  test('leaves out a paused member', async () => {
    const { man, woman } = await createEntry();
    await setVisibility(woman, { isPaused: true });
    expect((await getCounts(man))[listName].totalCount).toBe(0);
    expect(await listItems(man, `explore/${listName}`)).toEqual([]);
  });
});

test('the lists return to teasers when Premium lapses', async () => {
  const [man, woman] = await createPair(server);
  await likeMember(woman, man);
  await grantPremium(server, man, 1);
  server.clock.advance(DAY_MS);
  const [entry] = await listItems(man, 'explore/likes');
  expect(entry).not.toHaveProperty('member');
});

test('a like is an idempotent toggle, listed free for its sender', async () => {
  const [man, woman] = await createPair(server);
  await Promise.all(startConcurrently(3, () => likeMember(man, woman)));
  expect(await listItems(man, 'explore/liked')).toMatchObject([
    { member: { id: woman.profileId } },
  ]);
  await man.delete(`${getMemberPath(man, woman)}/like`);
  expect(await listItems(man, 'explore/liked')).toEqual([]);
});

test('mutual likes make no chat', async () => {
  const [man, woman] = await createPair(server);
  await Promise.all([likeMember(man, woman), likeMember(woman, man)]);
  expect(await viewMember(man, woman)).toMatchObject({ isLiked: true, chatId: null });
});

test('a repeat visit keeps one entry and marks it new again', async () => {
  const [man, woman] = await createPair(server);
  await visitMember(man, woman);
  await woman.post(`${woman.path}/explore/visits/seen`);
  expect((await getCounts(woman)).visits).toEqual({ totalCount: 1, newCount: 0 });
  server.clock.advance(MINUTE_MS);
  await visitMember(man, woman);
  expect((await getCounts(woman)).visits).toEqual({ totalCount: 1, newCount: 1 });
});

test("a member leaves no visit on his ward's profile", async () => {
  const [man, woman] = await createPair(server);
  await addWali(server, woman, { email: man.email });
  await visitMember(man, woman);
  expect((await getCounts(woman)).visits.totalCount).toBe(0);
});

describe('paging', () => {
  let man;
  let firstPage;
  beforeAll(async () => {
    man = await createMan(server);
    await grantPremium(server, man);
    await Promise.all(
      startConcurrently(21, async () => likeMember(await createWoman(server), man)),
    );
    firstPage = await man.get(`${man.path}/explore/likes`);
  });

  test('lists each entry once when another arrives between pages', async () => {
    await likeMember(await createWoman(server), man);
    const secondPage = await man.get(`${man.path}/explore/likes?cursor=${firstPage.nextCursor}`);
    const memberIds = [...firstPage.items, ...secondPage.items].map(entry => entry.member.id);
    expect(memberIds).toHaveLength(21);
    expect(new Set(memberIds).size).toBe(21);
    expect(secondPage.nextCursor).toBeNull();
  });

  test("refuses another list's cursor", async () => {
    await expectRefusal(
      listItems(man, `explore/visits?cursor=${firstPage.nextCursor}`),
      'cursor_invalid',
    );
  });
});
