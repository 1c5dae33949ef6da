import { DEFAULT_FILTERS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import { expirePremium, grantPremium } from '../../support/accountStates.js';
import { addProfile, createMan } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { getFilters, saveFilters } from './fixtures.js';

const server = setUpServer();

test('a new profile has the default filters', async () => {
  expect(await getFilters(await createMan(server))).toEqual(DEFAULT_FILTERS);
});

test('saving answers with the filters that a later read returns', async () => {
  const man = await createMan(server);
  const filters = { ...DEFAULT_FILTERS, ageMin: 24, ageMax: 32, maxKm: 50, sects: ['sunni'] };

  expect(await saveFilters(man, filters)).toEqual(filters);
  expect(await getFilters(man)).toEqual(filters);
});

test('a reset gives 18 to 80, Anywhere, and nothing chosen', async () => {
  const man = await createMan(server);
  await saveFilters(man, { ageMin: 24, ageMax: 32, maxKm: 50, prayers: ['always'] });

  await saveFilters(man, DEFAULT_FILTERS);

  expect(await getFilters(man)).toMatchObject({ ageMin: 18, ageMax: 80, maxKm: null, prayers: [] });
});

test('each profile of an account has its own filters', async () => {
  const man = await createMan(server);
  const sibling = await addProfile(man, { createdFor: 'sibling' });

  await saveFilters(man, { maxKm: 50 });

  expect(await getFilters(sibling)).toEqual(DEFAULT_FILTERS);
});

test.each([
  [{ ageMin: 17 }, 'out_of_range', 'ageMin'],
  [{ ageMax: 81 }, 'out_of_range', 'ageMax'],
  [{ ageMin: 40, ageMax: 39 }, 'out_of_range', 'ageMax'],
  [{ maxKm: 4 }, 'out_of_range', 'maxKm'],
  [{ maxKm: 501 }, 'out_of_range', 'maxKm'],
  [{ maxKm: 12.5 }, 'invalid', 'maxKm'],
  [{ maxKm: 'far' }, 'invalid', 'maxKm'],
  [{ prayers: 'always' }, 'invalid', 'prayers'],
  [{ languages: ['verified'] }, 'invalid', 'languages[0]'],
])('%j is refused as %s', async (filters, code, field) => {
  const man = await createMan(server);

  await expect(saveFilters(man, filters)).rejects.toMatchObject({ status: 400, code, field });
});

describe('paid filters', () => {
  const PAID_FILTERS = { ethnicities: ['arab', 'malay'], verifiedOnly: true };

  async function createLapsedMember() {
    const man = await createMan(server);
    await grantPremium(server, man);
    await saveFilters(man, PAID_FILTERS);
    await expirePremium(server, man);
    return man;
  }

  test.each(Object.entries(PAID_FILTERS))('a free member cannot add %s', async (field, value) => {
    const man = await createMan(server);

    await expect(saveFilters(man, { [field]: value, maxKm: 50 })).rejects.toMatchObject({
      status: 402,
      code: 'premium_required',
      field,
    });
    expect(await getFilters(man)).toEqual(DEFAULT_FILTERS);
  });

  test('Premium unlocks them for every profile of the account', async () => {
    const man = await createMan(server);
    await grantPremium(server, man);
    const sibling = await addProfile(man, { createdFor: 'sibling' });

    expect(await saveFilters(sibling, PAID_FILTERS)).toMatchObject(PAID_FILTERS);
  });

  test('they stay saved when Premium lapses', async () => {
    expect(await getFilters(await createLapsedMember())).toMatchObject(PAID_FILTERS);
  });

  test('a lapsed member can keep them, in any order, while changing a free filter', async () => {
    const filters = { ethnicities: ['malay', 'arab'], verifiedOnly: true, maxKm: 50 };

    expect(await saveFilters(await createLapsedMember(), filters)).toMatchObject(filters);
  });

  test('a lapsed member can clear one and keep the other', async () => {
    const filters = { ...PAID_FILTERS, ethnicities: [] };

    expect(await saveFilters(await createLapsedMember(), filters)).toMatchObject(filters);
  });

  test('a lapsed member cannot change one', async () => {
    const man = await createLapsedMember();

    await expect(saveFilters(man, { ethnicities: ['arab', 'somali'] })).rejects.toMatchObject({
      code: 'premium_required',
      field: 'ethnicities',
    });
  });
});
