import { DEFAULT_FILTERS, LIMITS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { insertPopulation } from '../../../bench/support/population.js';
import { selectNearestMembers } from '../../../server/src/features/discover/search.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

beforeAll(() => insertPopulation(server.services.db, { seed: 1, profileCount: 4000 }));

// The results are right under any plan, so no other test notices when a change to the access
// conditions or to the ordering stops the query from matching its index.
describe.each([
  ['male', 'profiles_discover_women'],
  ['female', 'profiles_discover_men'],
])('the search of a %s viewer', (gender, indexName) => {
  test.each([
    ['no filters', {}],
    ['a cursor', { afterKey: [0.01, 1] }],
    ['a radius', { radiusKm: 50 }],
    ['a radius and a filter', { radiusKm: 50, filters: { ...DEFAULT_FILTERS, sects: ['shia'] } }],
  ])('reads its index in order, with %s', async (_description, overrides) => {
    const { db, clock } = server.services;
    const viewer = await db.queryRow(sql`
      select * from profiles where gender = ${gender} order by id limit 1`);
    const search = {
      filters: DEFAULT_FILTERS,
      radiusKm: Infinity,
      rowCount: LIMITS.pageSize,
      ...overrides,
    };

    const rows = await db.queryRows(
      sql`explain ${selectNearestMembers(viewer, search, clock.now())}`,
    );

    const plan = rows.map(row => row['QUERY PLAN']).join('\n');
    expect(plan).toContain(`Index Scan using ${indexName}`);
    expect(plan).not.toContain('Sort');
  });
});
