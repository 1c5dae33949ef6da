import {
  expectHeading,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { getOwnProfile } from '../../support/memberActions.js';
import { createMan } from '../../support/members.js';

async function openEditor(openPhone, member) {
  const page = await openPhone(member);
  await openTab(page, 'Profile');
  await pressButton(page, 'Edit profile');
  return page;
}

test('a saved edit shows in the profile as others see it', async ({ server, openPhone }) => {
  const page = await openEditor(openPhone, await createMan(server));

  await fillField(page, 'Bio', 'I keep bees.');
  await fillField(page, 'Height in centimetres', '181');
  await pressButton(page, 'Save');
  await pressButton(page, 'See it as others do');

  await expect(getVisibleText(page, 'I keep bees.')).toBeVisible();
  await expect(getVisibleText(page, '181 cm')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openEditor(openPhone, man);
  await fillField(page, 'First name', 'Yunus');

  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Yunus');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expectHeading(page, 'Profile');
  expect((await getOwnProfile(man)).firstName).toBe('Yusuf');
});
