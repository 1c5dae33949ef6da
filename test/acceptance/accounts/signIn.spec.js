import {
  expectHeading,
  getAlert,
  getMessage,
  getVisibleText,
  openChat,
  openSettings,
  openTab,
  openWebPage,
  pressButton,
  sendText,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { listItems } from '../../support/memberActions.js';
import { createCouple, createMan, signUp } from '../../support/members.js';
import { confirmSignOut, submitSignIn } from './accountActions.js';

async function openSignIn(openPhone) {
  const page = await openPhone();
  await pressButton(page, 'Sign in');
  return page;
}

test('a sign-in survives a restart', async ({ server, openPhone }) => {
  const { email } = await createMan(server);
  const page = await openSignIn(openPhone);
  await submitSignIn(page, email);
  await expectHeading(page, 'Discover');

  await page.reload();

  await expectHeading(page, 'Discover');
});

test('signing in to a pending sign-up leads to Verify Email', async ({ server, openPhone }) => {
  const { email } = await signUp(server);
  const page = await openSignIn(openPhone);

  await submitSignIn(page, email);

  await expectHeading(page, 'Check your email');
});

test('a forgotten password is replaced from the emailed link', async ({ server, openPhone }) => {
  const { email } = await createMan(server);
  const page = await openSignIn(openPhone);
  await submitSignIn(page, email, 'a forgotten password');
  await expect(getAlert(page, 'The email or password is not right.')).toBeVisible();

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Email me the link');
  const webPage = await openWebPage(page, (await server.takeEmail(email, /password/)).link);
  await webPage.getByLabel('New password').fill('a replacement password');
  await webPage.getByLabel('Confirm password').fill('a replacement password');
  await pressButton(webPage, 'Save password');
  await expectHeading(webPage, 'Your password is changed');
  await pressButton(page, 'Sign in');
  await submitSignIn(page, email, 'a replacement password');

  await expectHeading(page, 'Discover');
});

test('a 401 leads to Sign in', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  await openSettings(page);

  await man.post('/auth/logout');

  await expect(page.getByText('You were signed out. Please sign in again.')).toBeVisible();
  await submitSignIn(page, man.email);
  await expectHeading(page, 'Discover');
});

test('a shared phone shows and sends nothing of the previous account', async ({
  server,
  openPhone,
}) => {
  const [{ man, woman, chatId }, brother] = await Promise.all([
    createCouple(server),
    createMan(server, { firstName: 'Bilal' }),
  ]);
  const page = await openPhone(man);
  await openChat(page, 'Maryam');
  await expect(getMessage(page, 'Assalamu alaikum.')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'A queued text');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await pressButton(page, 'Back');
  await openSettings(page);
  await confirmSignOut(page);

  await page.context().setOffline(false);
  await pressButton(page, 'Sign in');
  await submitSignIn(page, brother.email);
  await openTab(page, 'Chats');

  await expectHeading(page, 'No chats yet');
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  for (const value of ['A queued text', man.email, man.accountId]) {
    expect(storedText).not.toContain(value);
  }
  expect(await listItems(woman, `chats/${chatId}/messages`)).toHaveLength(1);
});
