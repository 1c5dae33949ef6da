import { calculateDistanceKm, LIMITS, toDisplayDistance } from '@rifqa/rules';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { buildAssignments, buildValues } from '../../../server/src/database/statements.js';
import { createMan, createWoman } from '../../support/members.js';
import {
  getIds,
  insertWomen,
  listDistances,
  listIds,
  pauseAllProfiles,
  saveFilters,
  setUpDiscoverServer,
} from './fixtures.js';

const server = setUpDiscoverServer();

const clampLatitude = lat => Math.max(-90, Math.min(90, lat));
const wrapLongitude = lng => (Math.abs(lng) > 180 ? lng - 360 * Math.sign(lng) : lng);
const generateDegrees = limit =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map(microdegrees => microdegrees / 1e6);

const anyPosition = fc.record({
  lat: fc.oneof(fc.constantFrom(-90, -89.5, 0, 89.5, 90), generateDegrees(90)),
  lng: fc.oneof(fc.constantFrom(-180, -179.5, 0, 179.5, 180), generateDegrees(180)),
});

/** The fixed offsets give ties: at one point, and at mirrored points east and west of `center`. */
function generatePositionNear(center) {
  const offset = fc.oneof(fc.constant(0), fc.constantFrom(-0.5, 0.5), generateDegrees(3));
  return fc.record({
    lat: offset.map(degrees => clampLatitude(center.lat + degrees)),
    lng: offset.map(degrees => wrapLongitude(center.lng + degrees)),
  });
}

const anyScenario = anyPosition.chain(origin => {
  const member = fc.record({
    position: fc.oneof({ arbitrary: generatePositionNear(origin), weight: 4 }, anyPosition),
    blockedBy: fc.oneof(
      { arbitrary: fc.constant(null), weight: 6 },
      fc.constantFrom('viewer', 'member'),
    ),
  });
  return fc.record({
    origin: fc.constant(origin),
    members: fc.array(member, { maxLength: 5 * LIMITS.pageSize, size: 'max' }),
    maxKm: fc.option(fc.integer({ min: LIMITS.distanceMinKm, max: LIMITS.distanceMaxKm }), {
      freq: 2,
    }),
  });
});

function insertBlock(blocker, blocked) {
  const block = {
    blockerAccountId: blocker.ownerAccountId,
    blockerProfileId: blocker.id,
    blockedAccountId: blocked.ownerAccountId,
    blockedProfileId: blocked.id,
    createdAt: server.clock.now(),
  };
  return server.services.db.execute(sql`insert into blocks ${buildValues(block)}`);
}

/** Returns the scenario's unblocked profiles. The viewer is moved in SQL, past the daily limit. */
async function insertScenario(man, { origin, members, maxKm }) {
  const viewer = await server.services.db.queryRow(sql`
    update profiles set ${buildAssignments(origin)} where id = ${man.profileId} returning *`);
  await saveFilters(man, { maxKm });
  await pauseAllProfiles(server);
  const women = await insertWomen(
    server,
    members.map(({ position }) => ({ position })),
  );
  for (const [index, { blockedBy }] of members.entries()) {
    if (blockedBy === 'viewer') await insertBlock(viewer, women[index]);
    if (blockedBy === 'member') await insertBlock(women[index], viewer);
  }
  return women.filter((_, index) => !members[index].blockedBy);
}

test('chained pages equal a plain haversine sort', { timeout: 120_000 }, async () => {
  const man = await createMan(server);

  const property = fc.asyncProperty(anyScenario, async scenario => {
    const { origin, maxKm } = scenario;
    const expectedRows = (await insertScenario(man, scenario))
      .map(woman => ({ id: woman.id, distanceKm: calculateDistanceKm(origin, woman) }))
      .filter(row => toDisplayDistance(row.distanceKm, 'km') <= (maxKm ?? Infinity))
      .toSorted((first, second) => first.distanceKm - second.distanceKm);

    const listedIds = await listIds(man);

    expect(listedIds.toSorted()).toEqual(getIds(expectedRows).toSorted());
    // Rounding can order mirrored points either way, so the order is compared to the nearest metre.
    expect(listedIds.map(id => expectedRows.find(row => row.id === id).distanceKm)).toEqual(
      expectedRows.map(row => expect.closeTo(row.distanceKm, 3)),
    );
  });

  await fc.assert(property, { seed: 1448, numRuns: 40 });
});

test.each([
  ['the 180th meridian', { lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.95 }, 11],
  ['the North Pole', { lat: 89.9, lng: 10 }, { lat: 89.9, lng: -170 }, 22],
])(
  'two members either side of %s are found at their true distance',
  async (_name, hisPosition, herPosition, expectedKm) => {
    const man = await createMan(server, { position: hisPosition });
    const woman = await createWoman(server, { position: herPosition });

    for (const viewer of [man, woman]) {
      await saveFilters(viewer, { maxKm: 25 });
      expect(await listDistances(viewer)).toEqual([expectedKm]);
    }
  },
);
