import { fillField, getSheet, pressButton } from '../../support/browser/actions.js';
import { expect } from '../../support/browser/fixtures.js';
import { PASSWORD } from '../../support/members.js';

export const expectHeading = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

/** Matches a field's error, an error bar or a banner. */
export const getAlert = (page, text) => page.getByRole('alert').filter({ hasText: text });

export async function submitSignUp(page, email) {
  await pressButton(page, 'Create account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await fillField(page, 'Confirm password', PASSWORD);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
  await expectHeading(page, 'Check your email');
}

/** Starts on the Sign in screen. */
export async function submitSignIn(page, email, password = PASSWORD) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Starts on Settings. */
export async function confirmSignOut(page) {
  await pressButton(page, /^Sign out/);
  await pressButton(getSheet(page), 'Sign out');
  await expectHeading(page, 'Rifqa');
}

/** Opens `url` in the phone's web browser, beside the app. */
export async function openWebPage(page, url) {
  const webPage = await page.context().newPage();
  await webPage.goto(url);
  return webPage;
}
