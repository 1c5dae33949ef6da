import { beforeAll, expect, test } from 'vitest';
import { listItems } from '../../support/memberActions.js';
import { createMan, createWoman } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';

const JAKARTA = { lat: -6.2, lng: 106.8 };

const server = setUpServer();

beforeAll(async () => {
  await createWoman(server, { faithLevel: 'practicing', prayer: 'always' });
  await createWoman(server, {
    firstName: 'Siti',
    faithLevel: 'learning',
    prayer: 'sometimes',
    position: JAKARTA,
  });
});

async function listMatchingNames(filters) {
  const man = await createMan(server);
  await man.put(`${man.path}/filters`, filters);
  return (await listItems(man, 'discover')).map(card => card.firstName);
}

test('two filters find a match on another continent when none is nearby', async () => {
  expect(await listMatchingNames({ faithLevels: ['learning'], prayers: ['sometimes'] })).toEqual([
    'Siti',
  ]);
});

test('two filters that match different people find nobody', async () => {
  expect(await listMatchingNames({ faithLevels: ['learning'], prayers: ['always'] })).toEqual([]);
});
