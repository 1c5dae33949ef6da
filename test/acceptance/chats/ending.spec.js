import { readFileSync } from 'node:fs';
import {
  chooseOption,
  getButton,
  getMessage,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { deleteAccount, uploadImage } from '../../support/memberActions.js';
import { countStoredFiles, expect, getComposer, openPhoto, test } from './support.js';

const ARABIC = JSON.parse(readFileSync(new URL('../../../locales/ar/app.json', import.meta.url)));

test('a closing note is shown in the language of each reader', async ({
  couple,
  openPhone,
  openThread,
}) => {
  await couple.man.patch('/account', { language: 'ar' });
  const [womanPhone, manPhone] = await Promise.all([
    openThread(couple.woman, 'Yusuf'),
    openPhone(couple.man, { locale: 'ar-EG' }),
  ]);
  await openTab(manPhone, ARABIC.tabs.Chats);
  await pressButton(manPhone, /Maryam/);

  await pressButton(womanPhone, 'More options');
  await pressButton(womanPhone, 'End this chat');
  await chooseOption(womanPhone, /I do not feel we are suited/);
  await pressButton(womanPhone, 'End this chat');

  await expect(womanPhone.getByRole('status')).toHaveText(/You ended this chat.*we are suited/);
  await expect(manPhone.getByRole('status')).toContainText(ARABIC.choices.closingNote.not_a_match);
  await expect(manPhone.getByRole('textbox')).toHaveCount(0);
});

test('"Member left" keeps his texts and erases his media from the phone', async ({
  couple,
  openThread,
}) => {
  const { man, woman, manSocket, chatId } = couple;
  const page = await openThread(woman, 'Yusuf');
  const mediaKey = await uploadImage(man, 'chat_photo');
  await manSocket.sendMessage(chatId, { type: 'photo', mediaKey });
  await openPhoto(page);
  await pressButton(page, 'Close');
  expect(await countStoredFiles(page)).toBe(1);

  await deleteAccount(man);

  await expect(getButton(page, 'Member left')).toBeVisible();
  await expect(getMessage(page, 'Assalamu alaikum.')).toBeVisible();
  await expect(getMessage(page, 'No longer available')).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});
