import { LIMITS } from '@rifqa/rules';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createHttpClient } from '../../support/httpClient.js';
import { createMan, createWoman, PASSWORD } from '../../support/members.js';
import { getPage, insertWomen, listCards, listIds, setUpDiscoverServer } from './fixtures.js';

const server = setUpDiscoverServer();

/** Returns black and white stripes of 4 px, which a blur averages to a flat grey. */
function createStripedImage() {
  const raw = { width: 480, height: 640, channels: 1 };
  const pixels = Buffer.alloc(
    raw.width * raw.height,
    Buffer.from([0, 0, 0, 0, 255, 255, 255, 255]),
  );
  return sharp(pixels, { raw }).jpeg().toBuffer();
}

/** Returns the standard deviation of the pixels behind each photo URL of the first card. */
async function measurePhotoContrasts(viewer) {
  const [{ photo }] = await listCards(viewer);
  return Promise.all(
    [photo.thumbnailUrl, photo.cardUrl, photo.fullUrl].map(async url => {
      const { channels } = await sharp(await viewer.get(url)).stats();
      return channels[0].stdev;
    }),
  );
}

test('a card holds the public fields and no others', async () => {
  await createWoman(server);

  const [card] = await listCards(await createMan(server));

  expect(card).toEqual({
    id: expect.any(String),
    firstName: 'Maryam',
    age: expect.any(Number),
    gender: 'female',
    city: { name: 'Leeds', country: 'GB' },
    distance: { value: 0, units: 'km' },
    isVerified: false,
    createdBy: 'self',
    isHandedOver: false,
    faithLevel: 'practicing',
    marriageTimeline: 'within_1y',
    profession: '',
    photo: expect.any(Object),
    isLiked: false,
    interestStatus: null,
  });
});

test("no page, cursor or opened profile holds another member's coordinates or birth date", async () => {
  const overrides = { position: { lat: 53.912345, lng: -1.654321 }, birthDate: '1996-07-23' };
  await insertWomen(server, Array(LIMITS.pageSize + 1).fill(overrides));
  const man = await createMan(server);

  const page = await getPage(man);
  const profile = await man.get(`${man.path}/members/${page.items[0].id}`);

  const cursorText = Buffer.from(page.nextCursor, 'base64url').toString('latin1');
  const responseText = JSON.stringify([page, cursorText, profile]).replaceAll(server.url, '');
  // A coordinate and an exact distance both have decimal places.
  expect(responseText).not.toMatch(/\d\.\d{3}/);
  expect(responseText).not.toContain(overrides.birthDate);
});

test("no photo URL on a blurred member's card serves any detail", async () => {
  await createWoman(server, { photo: await createStripedImage(), photosBlurred: true });

  const contrasts = await measurePhotoContrasts(await createMan(server));

  expect(Math.max(...contrasts)).toBeLessThan(10);
});

test("every photo URL on an unblurred member's card serves the detail", async () => {
  await createWoman(server, { photo: await createStripedImage(), photosBlurred: false });

  const contrasts = await measurePhotoContrasts(await createMan(server));

  expect(Math.min(...contrasts)).toBeGreaterThan(50);
});

test('a deleted member leaves the list at once', async () => {
  const [man, woman] = await Promise.all([createMan(server), createWoman(server)]);

  await woman.delete('/account', { password: PASSWORD });

  expect(await listIds(man)).toEqual([]);
});

test("the search columns keep neither a deleted member's position nor her answers", async () => {
  const woman = await createWoman(server);

  await woman.delete('/account', { password: PASSWORD });

  const row = await server.services.db.queryRow(sql`
    select unit_vector, traits from profiles where id = ${woman.profileId}`);
  expect(row).toEqual({ unitVector: null, traits: '' });
});

const ROUTES = [
  ['GET', 'discover'],
  ['GET', 'filters'],
  ['PUT', 'filters'],
];

test.each(ROUTES)('%s %s requires a sign-in', async (method, route) => {
  const man = await createMan(server);

  const { code } = await createHttpClient(server).send(method, `${man.path}/${route}`);

  expect(code).toBe('unauthorized');
});

test.each(ROUTES)("%s %s refuses another account's profile", async (method, route) => {
  const [man, woman] = await Promise.all([createMan(server), createWoman(server)]);

  const { code } = await man.send(method, `${woman.path}/${route}`);

  expect(code).toBe('profile_not_owned');
});
