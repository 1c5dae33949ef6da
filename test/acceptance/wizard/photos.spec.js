import {
  expectHeading,
  getAlert,
  getButton,
  getSheet,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createAccount, createImage } from '../../support/members.js';
import { pickPhotos, startOwnProfile, waitForUploads } from './wizardActions.js';

// Each photo is identified by its width.
const PHOTO_WIDTHS = [61, 62, 63];

async function openPhotosStep({ server, openPhone }, contextOptions) {
  const page = await openPhone(await createAccount(server), contextOptions);
  await startOwnProfile(page);
  return page;
}

async function addThreePhotos(page) {
  await pickPhotos(page, await Promise.all(PHOTO_WIDTHS.map(width => createImage({ width }))));
  await waitForUploads(page, 3);
}

async function expectPhotoOrder(page, expectedWidths) {
  for (const [index, width] of expectedWidths.entries()) {
    const image = getButton(page, `Photo ${index + 1} of 3`).locator('img');
    await expect(image).toHaveJSProperty('naturalWidth', width);
  }
}

test('a failed upload blocks the step until Retry succeeds', async ({ server, openPhone }) => {
  const page = await openPhotosStep({ server, openPhone });
  await page.route('**/media', route => route.abort(), { times: 1 });
  await pickPhotos(page, [await createImage()]);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(getAlert(page, 'Wait for each photo to upload')).toBeVisible();

  await pressButton(page, 'Retry');
  await waitForUploads(page, 1);
  await pressButton(page, 'Continue');

  await expectHeading(page, 'Introduce yourself');
});

test('an unreadable file is refused, and the photo picked with it is kept', async ({
  server,
  openPhone,
}) => {
  const page = await openPhotosStep({ server, openPhone });

  await pickPhotos(page, [Buffer.from('not an image'), await createImage()]);

  await expect(getAlert(page, 'This file is not a photo that we can read.')).toBeVisible();
  await waitForUploads(page, 1);
});

test('a tap makes a photo the main one', async ({ server, openPhone }) => {
  const page = await openPhotosStep({ server, openPhone });
  await addThreePhotos(page);

  await pressButton(page, 'Photo 3 of 3');
  await pressButton(page, 'Make this the main photo');

  await expectPhotoOrder(page, [63, 61, 62]);
});

test('holding and dragging reorders photos', async ({ server, openPhone }) => {
  const page = await openPhotosStep({ server, openPhone });
  await addThreePhotos(page);
  const [source, target] = [getButton(page, 'Photo 1 of 3'), getButton(page, 'Photo 3 of 3')];
  await source.hover();
  const { x, y, width, height } = await target.boundingBox();

  await page.mouse.down();
  // A tile is scaled up once the hold activates the drag.
  await expect.poll(async () => (await source.boundingBox()).width).toBeGreaterThan(width + 1);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await expect.poll(async () => (await target.boundingBox()).x).toBeLessThan(x);
  await page.mouse.up();

  await expectPhotoOrder(page, [62, 63, 61]);
});

test('the camera adds a photo', async ({ server, openPhone }) => {
  const page = await openPhotosStep({ server, openPhone });

  await getButton(page, 'Add a photo').first().click();
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Capture');

  await waitForUploads(page, 1);
});

test('a denied camera is explained, with a link to system settings', async ({
  server,
  openPhone,
}) => {
  const page = await openPhotosStep({ server, openPhone }, { permissions: [] });

  await getButton(page, 'Add a photo').first().click();
  await pressButton(page, 'Take a photo');

  await expectHeading(getSheet(page), 'Camera access is off');
  await expect(getButton(page, 'Open system settings')).toBeVisible();
});
