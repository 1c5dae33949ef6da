import {
  getButton,
  getCard,
  getHeading,
  getSheet,
  getVisibleText,
  pressButton,
  waitForSocket,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { setPhotos, setVisibility, uploadImage } from '../../support/memberActions.js';
import { createPair } from '../../support/members.js';
import { openProfile } from './actions.js';

test('a swipe shows the next photo, and a tap opens it in the viewer', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server, { photosBlurred: false });
  await setPhotos(woman, [...woman.photoKeys, await uploadImage(woman)]);
  const page = await openPhone(man);
  const { width } = page.viewportSize();
  await openProfile(page, 'Maryam');
  const photos = getButton(page, 'View photos').locator('img');
  await expect(photos).toHaveCount(2);

  await getButton(page, 'View photos').hover({ position: { x: width - 30, y: 250 } });
  await page.mouse.down();
  await page.mouse.move(30, 250, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
  await expect(getSheet(page)).toBeHidden();

  await pressButton(page, 'View photos');
  const fullPhoto = getSheet(page).getByRole('img', { name: 'Photo 2 of 2' });
  await expect(fullPhoto).toBeVisible();
  await pressButton(page, 'Zoom');
  await expect.poll(async () => (await fullPhoto.boundingBox()).width).toBeGreaterThan(2 * width);
});

test('"In common" lists the shared answers and notes a difference on children', async ({
  server,
  openPhone,
}) => {
  const [man] = await createPair(server, {
    prayer: 'sometimes',
    wantsChildren: 'no',
    ethnicity: 'somali',
    languages: ['en', 'so'],
  });
  const page = await openPhone(man);

  await openProfile(page, 'Maryam');

  await expect(getHeading(page, 'In common with you')).toBeVisible();
  await expect(getVisibleText(page, /^Practicing · Marry within a year · English$/)).toBeVisible();
  await expect(
    getVisibleText(page, 'One profile wants children and the other does not.'),
  ).toBeVisible();
});

test('a profile that has gone says so, and its card goes too', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  const page = await openPhone(man);
  await expect(getCard(page, 'Maryam')).toBeVisible();
  await waitForSocket(page);
  await setVisibility(woman, { isPaused: true });

  await openProfile(page, 'Maryam');
  await expect(getHeading(page, 'This profile is no longer here')).toBeVisible();
  await pressButton(page, 'Browse profiles');

  await expect(getHeading(page, 'No profiles match')).toBeVisible();
});
