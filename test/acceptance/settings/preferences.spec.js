import {
  expectHeading,
  fillField,
  getAlert,
  getButton,
  getCard,
  openSettings,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createMan, createPair, LEEDS, PASSWORD, signIn } from '../../support/members.js';

test('choosing miles changes the distance on a card', async ({ server, openPhone }) => {
  const [man] = await createPair(server, { position: { lat: LEEDS.lat + 0.145, lng: LEEDS.lng } });
  const page = await openPhone(man);
  await expect(getCard(page, 'Maryam')).toContainText('16 km');
  await openSettings(page);

  await pressButton(page, /^Distance units/);
  await page.getByRole('combobox').selectOption('Miles');
  await pressButton(page, 'Done');

  await expect(getButton(page, /^Distance units/)).toContainText('Miles');
  await pressButton(page, 'Back');
  await openTab(page, 'Discover');
  await expect(getCard(page, 'Maryam')).toContainText('10 mi');
});

test('a password change keeps this phone signed in', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  await openSettings(page);

  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', 'a replacement password');
  await pressButton(page, 'Save');

  await expect(getAlert(page, 'Password changed')).toBeVisible();
  await expectHeading(page, 'Settings');
  const { accountId } = await signIn(server, man.email, 'a replacement password');
  expect((await man.get('/auth/me')).id).toBe(accountId);
});
