import {
  fillField,
  getMessage,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { inviteWali } from '../../support/memberActions.js';
import { addWali, generateEmail, PASSWORD } from '../../support/members.js';
import { expect, test } from '../chats/support.js';

async function openWaliManagement(page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Wali/);
}

test('a wali invited late accepts on the emailed page and reads the earlier chat', async ({
  server,
  couple,
  openPhone,
  openThread,
}) => {
  const email = generateEmail();
  const [womanPhone, manPhone, waliPhone] = await Promise.all([
    openPhone(couple.woman),
    openThread(couple.man, 'Maryam'),
    openPhone(),
  ]);
  await openWaliManagement(womanPhone);
  await pressButton(womanPhone, 'Invite a wali');
  await fillField(womanPhone, 'Wali’s name', 'Ahmed');
  await fillField(womanPhone, 'Wali’s email', email);
  await pressButton(womanPhone, 'Send invitation');
  await expect(getVisibleText(womanPhone, /^Invited$/)).toBeVisible();

  const webPage = await waliPhone.context().newPage();
  await webPage.goto((await server.takeEmail(email)).link);
  await webPage.getByLabel('New password').fill(PASSWORD);
  await webPage.getByRole('checkbox').check();
  await pressButton(webPage, 'Accept');
  await expect(webPage.getByRole('heading', { name: 'You are now Maryam’s wali' })).toBeVisible();
  await webPage.close();
  await expect(getVisibleText(womanPhone, /^Active$/)).toBeVisible();
  await expect(getVisibleText(manPhone, 'Wali supervising')).toBeVisible();

  await pressButton(waliPhone, 'Sign in');
  await fillField(waliPhone, 'Email', email);
  await fillField(waliPhone, 'Password', PASSWORD);
  await pressButton(waliPhone, 'Sign in');
  await pressButton(waliPhone, /^Yusuf/);
  await expect(getMessage(waliPhone, 'Assalamu alaikum.')).toBeVisible();
});

test('an invitation can be sent again and cancelled', async ({ server, couple, openPhone }) => {
  const { to: email } = await inviteWali(server, couple.woman);
  const page = await openPhone(couple.woman);
  await openWaliManagement(page);

  await pressButton(page, 'Invite again');
  const { link } = await server.takeEmail(email, /wali/);
  await pressButton(page, 'Cancel invitation');

  await expect(getVisibleText(page, /^Revoked$/)).toBeVisible();
  expect((await fetch(link)).status).toBe(410);
});

test('she revokes an active wali after a confirmation', async ({ server, couple, openPhone }) => {
  const wali = await addWali(server, couple.woman);
  const page = await openPhone(couple.woman);
  await openWaliManagement(page);

  await pressButton(page, 'Revoke access');
  await pressButton(getSheet(page), 'Revoke access');

  await expect(getVisibleText(page, /^Revoked$/)).toBeVisible();
  expect(await wali.get('/wali/chats')).toMatchObject({ items: [] });
});
