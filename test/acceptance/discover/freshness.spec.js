import { getCard, getVisibleText, openTab } from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { getOwnProfile, setVisibility } from '../../support/memberActions.js';
import { addProfile, createMan, createWoman, LEEDS } from '../../support/members.js';

const PHONE_IN_MECCA = {
  permissions: ['geolocation'],
  geolocation: { latitude: 21.42, longitude: 39.83 },
};

test('blurring reaches a card that is already on a screen', async ({ server, openPhone }) => {
  const woman = await createWoman(server, { photosBlurred: false });
  const page = await openPhone(await createMan(server));
  await expect(getCard(page, 'Maryam')).toBeVisible();

  await setVisibility(woman, { photosBlurred: true });

  await expect(getCard(page, 'Maryam').locator('img')).toHaveAttribute('src', /blurred$/);
});

test('a photo that failed to download is requested again', async ({ server, openPhone }) => {
  await createWoman(server);
  const page = await openPhone(await createMan(server));
  const photo = getCard(page, 'Maryam').locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await page.route('**/blurred', route => route.abort(), { times: 1 });

  await page.reload();

  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('the blur switch shows a saved change while the account cannot reload', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await createWoman(server));
  await openTab(page, 'Profile');
  await page.route('**/auth/me', route => route.fulfill({ status: 500 }));
  const blurSwitch = page.getByRole('switch', { name: 'Blur my photos' });

  await blurSwitch.click();
  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(blurSwitch).not.toBeChecked();
});

test('a trip moves the owner’s profile but not a child’s', async ({ server, openPhone }) => {
  const position = { lat: LEEDS.lat, lng: LEEDS.lng };
  const father = await createMan(server, { position });
  const son = await addProfile(father, { createdFor: 'son', position });

  const page = await openPhone(father, PHONE_IN_MECCA);

  await expect(getVisibleText(page, /^Anywhere$/)).toBeVisible();
  expect((await getOwnProfile(son)).position).toEqual(position);
});
