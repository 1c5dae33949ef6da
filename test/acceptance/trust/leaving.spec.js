import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import {
  fillField,
  getAlert,
  getButton,
  getMessage,
  getVisibleText,
  openChat,
  openSettings,
  openWebPage,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createCouple, createMan, PASSWORD } from '../../support/members.js';

async function submitDeletion(page, password) {
  await openSettings(page);
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Delete account');
}

test('an export is downloaded from the emailed link', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  await openSettings(page);

  await pressButton(page, 'Export my data');
  await pressButton(page, 'Email me the link');
  const webPage = await openWebPage(page, (await server.takeEmail(man.email, /data/)).link);
  await webPage.getByLabel('Password').fill(PASSWORD);
  const [download] = await Promise.all([
    webPage.waitForEvent('download'),
    pressButton(webPage, 'Download'),
  ]);

  const documents = unzipSync(await readFile(await download.path()), {
    filter: entry => entry.name.endsWith('.json'),
  });
  expect(
    Object.values(documents)
      .map(bytes => strFromU8(bytes))
      .join(),
  ).toContain(man.email);
});

test('deleting an account needs its password', async ({ server, openPhone }) => {
  const page = await openPhone(await createMan(server));

  await submitDeletion(page, 'an incorrect password');

  await expect(getAlert(page, 'That password is not right.')).toBeVisible();
});

test('a deletion whose response is lost still ends on Welcome', async ({ server, openPhone }) => {
  const page = await openPhone(await createMan(server));
  await page.route('**/account', route => route.fetch().then(() => route.abort()));

  await submitDeletion(page, PASSWORD);

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect(getVisibleText(page, 'You were signed out.')).toHaveCount(0);
});

test('a deleted account shows as "Member left" in an open chat', async ({ server, openPhone }) => {
  const { man, woman } = await createCouple(server);
  const womanPage = await openPhone(woman);
  await openChat(womanPage, 'Yusuf');
  const manPage = await openPhone(man);

  await submitDeletion(manPage, PASSWORD);

  await expect(getButton(manPage, 'Create account')).toBeVisible();
  await expect(getVisibleText(womanPage, 'Member left').first()).toBeVisible();
  await expect(getMessage(womanPage, 'Assalamu alaikum.')).toBeVisible();
});
