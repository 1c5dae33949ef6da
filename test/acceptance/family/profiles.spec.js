import {
  chooseOption,
  expectHeading,
  fillField,
  getAlert,
  getButton,
  getMessage,
  getSheet,
  getVisibleText,
  openChat,
  openSettings,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createParent } from '../../support/memberActions.js';
import { addProfile, createMan, createWoman, startChat } from '../../support/members.js';
import { connectSocket } from '../../support/socketClient.js';

/** Both profiles belong to one account, which opens on the daughter's. */
async function createChildren(server) {
  const daughter = await createParent(server, { firstName: 'Amina' });
  return { daughter, son: await addProfile(daughter, { createdFor: 'son', firstName: 'Yusuf' }) };
}

async function switchProfile(page, firstName) {
  await pressButton(page, /^Switch profile/);
  await chooseOption(getSheet(page), firstName);
}

test('family: two children’s chats and drafts are kept apart', async ({ server, openPhone }) => {
  const [{ daughter, son }, idris, hana] = await Promise.all([
    createChildren(server),
    createMan(server, { firstName: 'Idris' }),
    createWoman(server, { firstName: 'Hana' }),
  ]);
  await startChat(idris, daughter);
  await startChat(hana, son);
  const page = await openPhone(daughter);
  const composer = page.getByRole('textbox', { name: 'Message' });
  await openChat(page, 'Idris');
  await fillField(page, 'Message', 'A draft for Idris');
  await pressButton(page, 'Back');
  await expect(getButton(page, /^(Idris|Hana)/)).toHaveText([/Idris/]);

  await switchProfile(page, 'Yusuf');

  await expect(getButton(page, /^(Idris|Hana)/)).toHaveText([/Hana/]);
  await openChat(page, 'Hana');
  await expect(composer).toHaveValue('');
  await pressButton(page, 'Back');
  await switchProfile(page, 'Amina');
  await openChat(page, 'Idris');
  await expect(composer).toHaveValue('A draft for Idris');
});

test('family: a banner names its profile, and a tap switches to it', async ({
  server,
  openPhone,
}) => {
  const [{ daughter, son }, hana] = await Promise.all([
    createChildren(server),
    createWoman(server, { firstName: 'Hana' }),
  ]);
  const chatId = await startChat(son, hana);
  const socket = await connectSocket(server, hana);
  await socket.sendText(chatId, 'Wa alaikum assalam.');
  const page = await openPhone(daughter);
  await openTab(page, 'Profile');
  await expect(page.getByRole('radio', { name: 'Yusuf 1 new' })).toBeVisible();

  await socket.sendText(chatId, 'May our families meet?');
  await getAlert(page, /New message from Hana.*For Yusuf/).click();

  await expect(getMessage(page, 'May our families meet?')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await expect(page.getByRole('radio', { name: 'Yusuf' })).toBeChecked();
});

test('family: one profile is paused while the other carries on', async ({ server, openPhone }) => {
  const { daughter } = await createChildren(server);
  const page = await openPhone(daughter);
  await openSettings(page);

  await page.getByRole('switch', { name: 'Pause profile' }).click();
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, /^Paused$/)).toBeVisible();
  expect((await daughter.get('/auth/me')).profiles).toMatchObject([
    { firstName: 'Amina', isPaused: true },
    { firstName: 'Yusuf', isPaused: false },
  ]);
});

test('family: one profile is deleted while the other carries on', async ({ server, openPhone }) => {
  const { daughter } = await createChildren(server);
  const page = await openPhone(daughter);
  await openSettings(page);

  await pressButton(page, 'Delete profile');
  await chooseOption(page, 'Found a spouse on Rifqa');
  await pressButton(getSheet(page), 'Delete profile');

  await expect(getAlert(page, 'Mabruk!')).toBeVisible();
  await expectHeading(page, 'Discover');
  await openTab(page, 'Profile');
  await expect(page.getByRole('radio')).toHaveText([/Yusuf/]);
});
