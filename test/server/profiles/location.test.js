import { DAY_MS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import { getOwnProfile, viewMember } from '../../support/memberActions.js';
import {
  addProfile,
  buildAnswers,
  createAccount,
  createMan,
  createWoman,
  getPositionNorthOfLeeds,
  LEEDS,
} from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

const setPosition = (member, position) => member.put(`${member.path}/position`, { position });
const setCity = (member, city) => member.put(`${member.path}/details`, buildAnswers({ city }));
const YORK = { ...LEEDS, id: 2633352, name: 'York', lat: 53.95763, lng: -1.08271 };

async function createManAtPositionLimit() {
  const man = await createMan(server);
  for (const distanceKm of [1, 2, 3, 4, 5]) {
    await setPosition(man, getPositionNorthOfLeeds(distanceKm));
  }
  return man;
}

test.each([
  [12.4, 12, 'km'],
  [12.4, 8, 'mi'],
  [0.9, 0, 'km'],
])('%s km is sent as %i %s', async (distanceKm, value, units) => {
  const man = await addProfile(await createAccount(server, { units }));
  const woman = await createWoman(server, { position: getPositionNorthOfLeeds(distanceKm) });
  expect((await viewMember(man, woman)).distance).toEqual({ value, units });
});

test("the device's position is stored unrounded", async () => {
  const position = { lat: 53.812345678, lng: -1.598765432 };
  const man = await createMan(server, { position });
  expect(await getOwnProfile(man)).toMatchObject({ position, locationSource: 'device' });
});

test("without a device position, a profile follows its city's", async () => {
  const man = await createMan(server);
  await setCity(man, YORK);
  expect(await getOwnProfile(man)).toMatchObject({
    position: { lat: YORK.lat, lng: YORK.lng },
    locationSource: 'city',
  });
});

describe('the limit of five position changes a day', () => {
  test('holds under concurrent requests', async () => {
    const man = await createMan(server);
    const requests = startConcurrently(8, index =>
      setPosition(man, getPositionNorthOfLeeds(index + 1)),
    );
    expect(await countOutcomes(requests)).toEqual({ ok: 5, position_limit: 3 });
  });

  test('covers a change of city', async () => {
    await expectRefusal(setCity(await createManAtPositionLimit(), YORK), 'position_limit');
  });

  test("allows a switch to the city's position", async () => {
    const man = await createManAtPositionLimit();
    await setPosition(man, null);
    expect((await getOwnProfile(man)).position).toEqual({ lat: LEEDS.lat, lng: LEEDS.lng });
  });

  test('does not count an unchanged position', async () => {
    const man = await createManAtPositionLimit();
    expect(await countOutcomes([setPosition(man, getPositionNorthOfLeeds(5))])).toEqual({ ok: 1 });
  });

  test('ends after a day', async () => {
    const man = await createManAtPositionLimit();
    server.clock.advance(DAY_MS);
    await setPosition(man, getPositionNorthOfLeeds(6));
    expect((await getOwnProfile(man)).position).toEqual(getPositionNorthOfLeeds(6));
  });
});
