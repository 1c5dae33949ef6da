import { LIMITS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import { expirePremium, grantPremium } from '../../support/accountStates.js';
import { createMan, getPositionNorthOfLeeds } from '../../support/members.js';
import {
  getIds,
  getPage,
  insertWomenAtDistances,
  insertWomenInLeeds,
  listIds,
  saveFilters,
  setUpDiscoverServer,
} from './fixtures.js';

const server = setUpDiscoverServer();

const CURSOR_REFUSAL = { status: 400, code: 'cursor_invalid', field: 'cursor' };

test('45 profiles at one point each appear once, newest first, when another joins midway', async () => {
  const women = await insertWomenInLeeds(server, 45);
  const man = await createMan(server);

  const firstPage = await getPage(man);
  await insertWomenInLeeds(server, 1);
  const laterIds = await listIds(man, firstPage.nextCursor);

  expect(firstPage.items).toHaveLength(20);
  expect([...getIds(firstPage.items), ...laterIds]).toEqual(getIds(women).toReversed());
});

test('a full last page has no cursor', async () => {
  await insertWomenInLeeds(server, LIMITS.pageSize);

  expect((await getPage(await createMan(server))).nextCursor).toBeNull();
});

test('a full page has no cursor when the next profile is beyond the distance limit', async () => {
  await insertWomenInLeeds(server, LIMITS.pageSize);
  await insertWomenAtDistances(server, [10.6]);
  const man = await createMan(server);
  await saveFilters(man, { maxKm: 10 });

  expect((await getPage(man)).nextCursor).toBeNull();
});

describe('a cursor', () => {
  /** Returns a premium viewer and the first page of a list with one more card, `remainingId`. */
  async function openFirstPage(filters = {}) {
    const [oldestWoman] = await insertWomenInLeeds(server, LIMITS.pageSize + 1);
    const man = await createMan(server);
    await grantPremium(server, man);
    await saveFilters(man, filters);
    return { man, ...(await getPage(man)), remainingId: oldestWoman.id };
  }

  test('still works after the last card of its page has left the list', async () => {
    const { man, items, nextCursor, remainingId } = await openFirstPage();

    await man.put(`${man.path}/members/${items.at(-1).id}/block`);

    expect(await listIds(man, nextCursor)).toEqual([remainingId]);
  });

  test('still works after the same position and filters are saved again', async () => {
    const { man, nextCursor, remainingId } = await openFirstPage({ maxKm: 50 });

    await man.put(`${man.path}/position`, { position: null });
    await saveFilters(man, { maxKm: 50 });

    expect(await listIds(man, nextCursor)).toEqual([remainingId]);
  });

  test.each([
    ['arbitrary text', () => "🌙' or true"],
    ['an unencrypted sort key', () => Buffer.from('[0,1]').toString('base64url')],
    ['truncated', cursor => cursor.slice(0, -4)],
    ['altered in one character', cursor => (cursor[0] === 'A' ? 'B' : 'A') + cursor.slice(1)],
  ])('is refused when it is %s', async (_description, forgeCursor) => {
    const { man, nextCursor } = await openFirstPage();

    await expect(getPage(man, forgeCursor(nextCursor))).rejects.toMatchObject(CURSOR_REFUSAL);
  });

  test('is refused for another viewer', async () => {
    const { nextCursor } = await openFirstPage();
    const otherMan = await createMan(server);

    await expect(getPage(otherMan, nextCursor)).rejects.toMatchObject(CURSOR_REFUSAL);
  });

  test('is refused after the viewer moves', async () => {
    const { man, nextCursor } = await openFirstPage();

    await man.put(`${man.path}/position`, { position: getPositionNorthOfLeeds(3) });

    await expect(getPage(man, nextCursor)).rejects.toMatchObject(CURSOR_REFUSAL);
  });

  test('is refused after the filters change', async () => {
    const { man, nextCursor } = await openFirstPage();

    await saveFilters(man, { relocateOnly: true });

    await expect(getPage(man, nextCursor)).rejects.toMatchObject(CURSOR_REFUSAL);
  });

  test('is refused after its paid filter stops applying', async () => {
    const { man, nextCursor } = await openFirstPage({ ethnicities: ['pakistani'] });

    await expirePremium(server, man);

    await expect(getPage(man, nextCursor)).rejects.toMatchObject(CURSOR_REFUSAL);
  });
});
