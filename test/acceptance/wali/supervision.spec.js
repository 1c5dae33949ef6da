import {
  chooseOption,
  getAlert,
  getButton,
  getMessage,
  getSheet,
  getVisibleText,
  pressButton,
} from '../../support/browser/actions.js';
import { revokeWali, sendVoiceNote } from '../../support/memberActions.js';
import { addWali, createMan, createWoman, startChat } from '../../support/members.js';
import {
  countStoredFiles,
  expect,
  expectPlayback,
  getComposer,
  holdRecordButton,
  playToEnd,
  readStorage,
  test as base,
  waitForStorage,
} from '../chats/support.js';

const test = base.extend({
  wali: async ({ server, couple }, provide) => provide(await addWali(server, couple.woman)),

  /** The wali's phone, showing the couple's chat with its history. */
  async waliPhone({ wali, openPhone }, provide) {
    const page = await openPhone(wali);
    await pressButton(page, /^Yusuf/);
    await expect(getMessage(page, 'Assalamu alaikum.')).toBeVisible();
    await provide(page);
  },

  memberPhones: async ({ couple, openThread }, provide) =>
    provide(
      await Promise.all([openThread(couple.man, 'Maryam'), openThread(couple.woman, 'Yusuf')]),
    ),
});

test('check 8: the wali view shows his voice note and cannot reply', async ({
  waliPhone,
  memberPhones: [manPhone, womanPhone],
}) => {
  await holdRecordButton(manPhone);
  await expect(manPhone.getByRole('timer')).not.toHaveText('0:01');
  await manPhone.mouse.up();

  await expect(getButton(womanPhone, 'Play')).toBeVisible();
  await expect(getButton(getMessage(waliPhone, 'Yusuf'), 'Play')).toBeVisible();
  await playToEnd(waliPhone);
  await expect(waliPhone.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(waliPhone, /Send|Record/)).toHaveCount(0);
});

test('check 9: after the wali taps "End this chat", both members see it read-only', async ({
  waliPhone,
  memberPhones,
}) => {
  await pressButton(waliPhone, 'End this chat');
  await expect(getSheet(waliPhone)).toContainText('End Maryam’s chat with Yusuf?');
  await pressButton(getSheet(waliPhone), 'End this chat');

  for (const page of memberPhones) {
    await expect(page.getByRole('status')).toContainText('The wali ended this chat');
    await expect(getComposer(page)).toHaveCount(0);
  }
  await expect(waliPhone.getByRole('status')).toContainText('You ended this chat');
});

test('chats are grouped by ward, and a second ward appears live', async ({
  server,
  wali,
  openPhone,
}) => {
  const page = await openPhone(wali);
  await expect(getButton(page, /^Yusuf/)).toBeVisible();
  const safiya = await createWoman(server, { firstName: 'Safiya' });
  const getGroup = name => page.getByRole('group', { name: `${name}’s chats` });

  await addWali(server, safiya, { email: wali.email });
  await expect(getGroup('Safiya')).toContainText('No chats yet');
  await startChat(await createMan(server, { firstName: 'Idris' }), safiya);

  await expect(getGroup('Safiya').getByRole('button')).toHaveText([/Idris/]);
  await expect(getGroup('Maryam').getByRole('button')).toHaveText([/Yusuf/]);
});

test('the wali is told when a parent writes for his ward', async ({ server, openPhone }) => {
  const daughter = await createWoman(server, { createdFor: 'daughter' });
  await startChat(await createMan(server), daughter);
  const page = await openPhone(await addWali(server, daughter));

  await pressButton(page, /^Yusuf/);

  await expect(getVisibleText(page, /A parent is writing on behalf of .?Maryam/)).toBeVisible();
});

test('revocation in mid-chat closes the thread and erases it from his phone', async ({
  couple,
  wali,
  waliPhone,
}) => {
  const { clientId } = await sendVoiceNote(couple.man, couple.manSocket, couple.chatId);
  await expectPlayback(waliPhone);
  await waitForStorage(waliPhone, clientId);

  await revokeWali(couple.woman, wali.email);

  await expect(getVisibleText(waliPhone, 'You are not supervising anyone')).toBeVisible();
  await expect(waliPhone.getByTestId('message')).toHaveCount(0);
  await expect.poll(() => readStorage(waliPhone)).not.toContain(couple.chatId);
  await expect.poll(() => countStoredFiles(waliPhone)).toBe(0);
});

test('the wali reads the profile of the suitor and reports him', async ({ waliPhone }) => {
  await pressButton(waliPhone, /^Yusuf Profile created by/);
  await expect(waliPhone.getByRole('heading', { name: 'About Yusuf' })).toBeVisible();
  await pressButton(waliPhone, 'Back');

  await pressButton(waliPhone, 'More options');
  await pressButton(waliPhone, 'Report');
  await chooseOption(waliPhone, 'Asks for money');
  await pressButton(waliPhone, 'Send report');

  await expect(getAlert(waliPhone, 'We will review your report.')).toBeVisible();
});

test('stepping down ends supervision in an open chat', async ({
  couple,
  wali,
  openPhone,
  openThread,
}) => {
  const [page, manPhone] = await Promise.all([openPhone(wali), openThread(couple.man, 'Maryam')]);
  await expect(getVisibleText(manPhone, 'Wali supervising')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Step down as Maryam’s wali');
  await pressButton(page, 'Step down');

  await expect(getVisibleText(manPhone, 'This chat is no longer supervised')).toBeVisible();
  await expect(getVisibleText(manPhone, 'Wali supervising')).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'You are not supervising anyone')).toBeVisible();
});
