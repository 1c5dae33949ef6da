import { MINUTE_MS } from '@rifqa/rules';
import {
  expectHeading,
  fillField,
  getAlert,
  getButton,
  openWebPage,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { signUp } from '../../support/members.js';
import { submitSignUp } from './accountActions.js';

const FIRST_STEP_TITLE = 'Who is this profile for?';

const toArabicDigits = code => code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('check 1: the verification link opens onboarding at "Profile for"', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await submitSignUp(page, 'Member@Example.org ');

  const webPage = await openWebPage(page, (await server.takeEmail('member@example.org')).link);

  await expectHeading(webPage, 'Your email is verified');
  await expectHeading(page, FIRST_STEP_TITLE);
});

test('an invalid sign-up shows each error and keeps the input', async ({ openPhone }) => {
  const page = await openPhone();
  await pressButton(page, 'Create account');
  await fillField(page, 'Email', 'member@');
  await fillField(page, 'Password', 'short');
  await fillField(page, 'Confirm password', 'different');

  await pressButton(page, 'Create account');

  await expect(page.getByRole('alert')).toHaveText([
    'Enter an address like name@example.com.',
    'Use 8 to 200 characters.',
    'The two passwords differ.',
    'Please agree to continue.',
  ]);
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('member@');
});

test('a code in Arabic digits with a space is accepted', async ({ server, openPhone }) => {
  const account = await signUp(server);
  const code = toArabicDigits((await server.takeEmail(account.email)).code);
  const page = await openPhone(account);

  await fillField(page, 'Verification code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await expectHeading(page, FIRST_STEP_TITLE);
});

test('the correct code can be typed straight after an incorrect one', async ({
  server,
  openPhone,
}) => {
  const account = await signUp(server);
  const { code } = await server.takeEmail(account.email);
  const page = await openPhone(account);
  await fillField(page, 'Verification code', code === '000000' ? '111111' : '000000');
  await expect(getAlert(page, 'That code is not right.')).toBeVisible();

  await page.keyboard.type(code);

  await expectHeading(page, FIRST_STEP_TITLE);
});

test('the email can be sent again only after the cooldown', async ({ server, openPhone }) => {
  const account = await signUp(server);
  await server.takeEmail(account.email);
  const page = await openPhone(account);
  await expect(getButton(page, 'Resend email')).toBeDisabled();

  server.clock.advance(MINUTE_MS);
  await page.reload();
  await pressButton(page, 'Resend email');

  expect((await server.takeEmail(account.email)).subject).toBe('Verify your email');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(getButton(page, 'Resend email')).toBeDisabled();
});

test('a mistyped address is corrected from Verify Email', async ({ server, openPhone }) => {
  const page = await openPhone(await signUp(server, { email: 'mebmer@example.org' }));

  await pressButton(page, 'Change email address');
  await fillField(page, 'Email', 'member@example.org');
  await pressButton(page, 'Send');

  await expect(page.getByText('we sent to member@example.org')).toBeVisible();
  await fillField(page, 'Verification code', (await server.takeEmail('member@example.org')).code);
  await expectHeading(page, FIRST_STEP_TITLE);
});
