import { expectHeading, fillField, getSheet, pressButton } from '../../support/browser/actions.js';
import { PASSWORD } from '../../support/members.js';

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
