import {
  addDays,
  DEFAULT_FILTERS,
  getLatestBirthDate,
  toCalendarDate,
  toWholeKm,
} from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import { expirePremium, grantPremium } from '../../support/accountStates.js';
import { buildAnswers, createMan, createWoman } from '../../support/members.js';
import {
  insertWomen,
  insertWomenAtDistances,
  listCards,
  listDistances,
  listIds,
  saveFilters,
  setUpDiscoverServer,
} from './fixtures.js';

const server = setUpDiscoverServer();

async function createPremiumViewer(filters) {
  const man = await createMan(server);
  await grantPremium(server, man);
  await saveFilters(man, filters);
  return man;
}

describe('a choice filter', () => {
  // Each row: the filter, its value, the profile field, the answers that match, and those that don't.
  const CASES = [
    ['faithLevels', ['practicing'], 'faithLevel', ['practicing'], ['not_practicing', 'learning']],
    ['maritalHistory', ['widowed'], 'maritalHistory', ['widowed'], ['never_married', 'divorced']],
    ['wantsChildren', ['no', 'open'], 'wantsChildren', ['no', 'open'], ['yes']],
    ['ethnicities', ['arab', 'somali'], 'ethnicity', ['arab', 'somali'], ['malay']],
    ['verifiedOnly', true, 'verification', ['verified'], ['none', 'pending', 'rejected']],
    ['prayers', ['never'], 'prayer', ['never'], ['always']],
    ['sects', ['hanafi'], 'sect', ['hanafi'], ['sunni', 'maliki', null]],
    ['sects', ['sunni'], 'sect', ['sunni', 'hanafi', 'maliki', 'shafii', 'hanbali'], ['shia']],
    ['marriageTimelines', ['1_2y'], 'marriageTimeline', ['1_2y'], ['within_1y']],
    ['languages', ['ar', 'fr'], 'languages', [['ar'], ['en', 'fr']], [['en', 'ur']]],
    ['relocateOnly', true, 'relocate', [true], [false]],
    ['createdBy', ['parent'], 'createdFor', ['daughter'], ['self', 'sibling']],
    ['createdBy', ['self', 'sibling'], 'createdFor', ['self', 'sibling'], ['daughter']],
  ];

  test.each(CASES)('%s of %j selects by %s', async (name, value, field, matching, others) => {
    const women = await insertWomen(
      server,
      [...matching, ...others].map(answer => ({ [field]: answer })),
    );

    const listedIds = await listIds(await createPremiumViewer({ [name]: value }));

    const listedWomen = women.filter(woman => listedIds.includes(woman.id));
    expect(listedWomen.map(woman => woman[field])).toEqual(matching);
  });

  test('has a case above, so that none is saved without being applied', () => {
    const { ageMin, ageMax, maxKm, ...choiceFilters } = DEFAULT_FILTERS;

    expect(new Set(CASES.map(([name]) => name))).toEqual(new Set(Object.keys(choiceFilters)));
  });

  test('matches any answer, and a missing one, when it is empty', async () => {
    await insertWomen(server, [{ sect: 'shia' }, { sect: 'hanafi' }, { sect: null }]);

    expect(await listIds(await createPremiumViewer({ sects: [] }))).toHaveLength(3);
  });

  test('must match together with every other filter', async () => {
    const [matching] = await insertWomen(server, [
      { prayer: 'usually', wantsChildren: 'yes' },
      { prayer: 'always', wantsChildren: 'no' },
      { prayer: 'never', wantsChildren: 'open' },
    ]);

    const man = await createPremiumViewer({
      prayers: ['always', 'usually'],
      wantsChildren: ['yes', 'open'],
    });

    expect(await listIds(man)).toEqual([matching.id]);
  });

  test('sees an edited answer at once', async () => {
    const woman = await createWoman(server, { prayer: 'usually' });
    const man = await createPremiumViewer({ prayers: ['always'] });

    await woman.put(`${woman.path}/details`, buildAnswers({ gender: 'female', prayer: 'always' }));

    expect(await listIds(man)).toEqual([woman.profileId]);
  });
});

describe('the age range', () => {
  const getBirthDate = (age, daysUntilBirthday) =>
    toCalendarDate(
      addDays(new Date(getLatestBirthDate(age, server.clock.now())), daysUntilBirthday),
    );

  const listAges = async viewer => (await listCards(viewer)).map(card => card.age).toSorted();

  test('starts on the birthday of its lower age', async () => {
    await insertWomen(server, [
      { birthDate: getBirthDate(25, 0) },
      { birthDate: getBirthDate(25, 1) },
    ]);

    expect(await listAges(await createPremiumViewer({ ageMin: 25 }))).toEqual([25]);
  });

  test('includes the last day of its upper age', async () => {
    await insertWomen(server, [
      { birthDate: getBirthDate(31, 0) },
      { birthDate: getBirthDate(31, 1) },
    ]);

    expect(await listAges(await createPremiumViewer({ ageMax: 30 }))).toEqual([30]);
  });

  test('has no upper bound at 80', async () => {
    await insertWomen(server, [
      { birthDate: getBirthDate(80, 0) },
      { birthDate: getBirthDate(93, 0) },
    ]);

    expect(await listAges(await createPremiumViewer({ ageMax: 80 }))).toEqual([80, 93]);
  });
});

describe('the distance limit', () => {
  test('compares the kilometres as shown', async () => {
    await insertWomenAtDistances(server, [10.49, 10.51]);

    expect(await listDistances(await createPremiumViewer({ maxKm: 10 }))).toEqual([10]);
  });

  test('compares the miles as shown', async () => {
    // 10.5 miles is 16.9 km.
    await insertWomenAtDistances(server, [16.8, 17]);
    const man = await createPremiumViewer({ maxKm: toWholeKm(10, 'mi') });
    await man.patch('/account', { units: 'mi' });

    expect(await listDistances(man)).toEqual([10]);
  });

  test('is not widened when nobody is within it', async () => {
    await insertWomenAtDistances(server, [40]);

    expect(await listIds(await createPremiumViewer({ maxKm: 25 }))).toEqual([]);
  });

  test('reaches the antipode when it is Anywhere', async () => {
    await insertWomen(server, [{ position: { lat: -53.79648, lng: 178.45215 } }]);

    expect(await listDistances(await createPremiumViewer({ maxKm: null }))).toEqual([20015]);
  });
});

test('only the free filters apply after Premium lapses', async () => {
  const [matching] = await insertWomen(server, [{ prayer: 'always' }, { prayer: 'never' }]);
  const man = await createPremiumViewer({
    ethnicities: ['malay'],
    verifiedOnly: true,
    prayers: ['always'],
  });

  await expirePremium(server, man);

  expect(await listIds(man)).toEqual([matching.id]);
});
