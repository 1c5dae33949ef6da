import { randomUUID } from 'node:crypto';
import { CONSENT_VERSION } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { beforeEach } from 'vitest';
import { runInTransaction } from '../../../server/src/database/database.js';
import { buildValues } from '../../../server/src/database/statements.js';
import { resolvePosition } from '../../../server/src/features/profiles/position.js';
import { buildAnswers, generateEmail, getPositionNorthOfLeeds } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';

/** Like `setUpServer`, but no test's list shows the profiles of an earlier test. */
export function setUpDiscoverServer() {
  const server = setUpServer();
  beforeEach(() => pauseAllProfiles(server));
  return server;
}

export async function pauseAllProfiles({ services }) {
  await services.db.execute(sql`update profiles set is_paused = true where not is_paused`);
}

async function insertWoman({ db, clock }, overrides) {
  const account = {
    id: randomUUID(),
    email: generateEmail(),
    emailVerified: true,
    passwordHash: '',
    role: 'member',
    language: 'en',
    units: 'km',
    consentVersion: CONSENT_VERSION,
    consentedAt: clock.now(),
    createdAt: clock.now(),
  };
  const { subjectAgrees, position, ...fields } = buildAnswers({ gender: 'female', ...overrides });
  const profile = {
    id: randomUUID(),
    ownerAccountId: account.id,
    photoKeys: [randomUUID()],
    photosBlurred: false,
    createdAt: clock.now(),
    ...fields,
    ...resolvePosition(position, fields.city),
  };
  await db.execute(sql`
    with owner as (insert into accounts ${buildValues(account)})
    insert into profiles ${buildValues(profile)}`);
  return profile;
}

/** Inserts a profile for each item of `overridesList`, much faster than signing up would. */
export const insertWomen = (server, overridesList) =>
  runInTransaction(server.services, async services => {
    const profiles = [];
    for (const overrides of overridesList) profiles.push(await insertWoman(services, overrides));
    return profiles;
  });

export const insertWomenInLeeds = (server, count) => insertWomen(server, Array(count).fill({}));

export const insertWomenAtDistances = (server, distancesKm) =>
  insertWomen(
    server,
    distancesKm.map(distanceKm => ({ position: getPositionNorthOfLeeds(distanceKm) })),
  );

export const getIds = profiles => profiles.map(profile => profile.id);

export const getFilters = viewer => viewer.get(`${viewer.path}/filters`);
export const saveFilters = (viewer, filters) => viewer.put(`${viewer.path}/filters`, filters);

export const getPage = (viewer, cursor) =>
  viewer.get(`${viewer.path}/discover?${new URLSearchParams(cursor ? { cursor } : {})}`);

/** Returns the cards of every page from `firstCursor` on. */
export async function listCards(viewer, firstCursor) {
  const { items, nextCursor } = await getPage(viewer, firstCursor);
  return nextCursor ? [...items, ...(await listCards(viewer, nextCursor))] : items;
}

export const listIds = async (viewer, firstCursor) => getIds(await listCards(viewer, firstCursor));

export const listDistances = async viewer =>
  (await listCards(viewer)).map(card => card.distance.value);
