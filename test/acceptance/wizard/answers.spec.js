import { getLatestBirthDate } from '@rifqa/rules';
import {
  expectHeading,
  fillField,
  getAlert,
  getButton,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createAccount, createMan } from '../../support/members.js';
import { confirmSignOut, submitSignIn } from '../accounts/accountActions.js';
import { completeBasics, completePhotos, pickBirthDate, startOwnProfile } from './wizardActions.js';

async function openBasics(openPhone, account) {
  const page = await openPhone(account);
  await startOwnProfile(page);
  await completePhotos(page);
  await expectHeading(page, 'Introduce yourself');
  return page;
}

const expectLoadedPhoto = page =>
  expect(getButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 60);

test('check 3: a birth date that makes the subject 17 blocks the step', async ({
  server,
  openPhone,
}) => {
  const page = await openBasics(openPhone, await createAccount(server));

  await completeBasics(page, { firstName: 'Idris', birthDate: getLatestBirthDate(17, new Date()) });

  await expect(getAlert(page, 'You must be 18 or older to use Rifqa.')).toBeVisible();
  await expectHeading(page, 'Introduce yourself');
});

test('an untouched birth date is asked for', async ({ server, openPhone }) => {
  const page = await openBasics(openPhone, await createAccount(server));

  await pressButton(page, 'Continue');

  await expect(getAlert(page, 'Choose a date of birth.')).toBeVisible();
});

test('a step shows no error before its Continue', async ({ server, openPhone }) => {
  const page = await openBasics(openPhone, await createAccount(server));

  await fillField(page, 'First name', 'I');
  await fillField(page, 'First name', '');
  await pickBirthDate(page, '1998-03-01');

  await expect(getButton(page, /1 March 1998/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('1 March 1964 picked in Karachi reads the same in Chicago', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const karachiPage = await openPhone(man, { timezoneId: 'Asia/Karachi' });
  await openTab(karachiPage, 'Profile');
  await pressButton(karachiPage, 'Edit profile');
  await pickBirthDate(karachiPage, '1964-03-01');
  await expect(getButton(karachiPage, /1 March 1964/)).toBeVisible();
  await pressButton(karachiPage, 'Save');
  await expect(getAlert(karachiPage, 'Changes saved')).toBeVisible();

  const chicagoPage = await openPhone(man, { timezoneId: 'America/Chicago' });
  await openTab(chicagoPage, 'Profile');
  await pressButton(chicagoPage, 'Edit profile');

  await expect(getButton(chicagoPage, /1 March 1964/)).toBeVisible();
});

test('the draft survives a restart', async ({ server, openPhone }) => {
  const page = await openBasics(openPhone, await createAccount(server));
  await fillField(page, 'First name', 'Idris');

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Idris');
  await pressButton(page, 'Back');
  await expectLoadedPhoto(page);
});

test('the draft keeps its photo after the session expires', async ({ server, openPhone }) => {
  const account = await createAccount(server);
  const page = await openBasics(openPhone, account);

  await account.post('/auth/logout');
  await submitSignIn(page, account.email);

  await expectHeading(page, 'Introduce yourself');
  await pressButton(page, 'Back');
  await expectLoadedPhoto(page);
});

test('an account with no profile can sign out from the first step', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await createAccount(server));

  await pressButton(page, 'Settings');
  await confirmSignOut(page);

  await expect(getButton(page, 'Create account')).toBeVisible();
});
