import sharp from 'sharp';
import { drawStripes, measureContrast } from '../../server/media/testImages.js';
import {
  getAlert,
  getButton,
  getCard,
  getHeading,
  getVisibleText,
  pressButton,
  setOffline,
  waitForSocket,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { deleteAccount, viewMember } from '../../support/memberActions.js';
import {
  createMan,
  createPair,
  createWoman,
  getPositionNorthOfLeeds,
} from '../../support/members.js';
import { openProfile } from './actions.js';

// The first stripe is black and the last is white, which shades the edges of even a full blur.
const INNER_REGION = { left: 60, top: 60, width: 200, height: 200 };

async function measureCardContrast(page, firstName) {
  const url = await getCard(page, firstName)
    .locator('img')
    .evaluate(image => image.src);
  const bytes = await (await page.request.get(url)).body();
  return measureContrast(await sharp(bytes).extract(INNER_REGION).toBuffer());
}

test('check 4: a woman with blur on is served blurred in Discover', async ({
  server,
  openPhone,
}) => {
  const photo = await drawStripes(48).jpeg().toBuffer();
  const [man] = await Promise.all([
    createMan(server),
    createWoman(server, { photo, photosBlurred: true }),
    createWoman(server, { photo, photosBlurred: false, firstName: 'Huda' }),
  ]);
  const page = await openPhone(man);

  await expect(getCard(page, 'Maryam')).toContainText('Photos private');
  expect(await measureCardContrast(page, 'Maryam')).toBeLessThan(10);
  expect(await measureCardContrast(page, 'Huda')).toBeGreaterThan(100);
});

test('check 7: a profile 12.4 km away shows "12 km", or "8 mi" in miles', async ({
  server,
  openPhone,
}) => {
  const [man] = await createPair(server, { position: getPositionNorthOfLeeds(12.4) });
  const page = await openPhone(man);
  await expect(getVisibleText(getCard(page, 'Maryam'), /^12 km$/)).toBeVisible();

  await man.patch('/account', { units: 'mi' });
  await page.reload();
  await expect(getVisibleText(getCard(page, 'Maryam'), /^8 mi$/)).toBeVisible();
});

test('a like is the same on the card, on the profile and on the server', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server);
  const page = await openPhone(man);

  await pressButton(page, 'Like Maryam');
  await expect.poll(() => viewMember(man, woman)).toMatchObject({ isLiked: true });
  await openProfile(page, 'Maryam');
  await expect(getHeading(page, 'About Maryam')).toBeVisible();
  await pressButton(page, 'Unlike Maryam');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Like Maryam')).toBeVisible();
  await expect.poll(() => viewMember(man, woman)).toMatchObject({ isLiked: false });
});

test('a like that cannot be sent is undone, with a message', async ({ server, openPhone }) => {
  const [man] = await createPair(server);
  const page = await openPhone(man);
  await expect(getCard(page, 'Maryam')).toBeVisible();

  await setOffline(page, true);
  await pressButton(page, 'Like Maryam');

  await expect(getAlert(page, 'We cannot reach Rifqa')).toBeVisible();
  await expect(getButton(page, 'Like Maryam')).toBeVisible();
});

test('a member who deletes her account leaves an open list', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  const page = await openPhone(man);
  await expect(getCard(page, 'Maryam')).toBeVisible();
  await waitForSocket(page);

  await deleteAccount(woman);

  await expect(getCard(page, 'Maryam')).toBeHidden();
});
