import { getButton, getSheet, openChat, pressButton } from '../../support/browser/actions.js';
import { sendVoiceNote } from '../../support/memberActions.js';
import {
  expect,
  getComposer,
  getPlaybackSeconds,
  holdRecordButton,
  listMessages,
  openPhoto,
  playToEnd,
  sendLibraryPhoto,
  test,
  waitForAudio,
} from './support.js';

const expectVoiceNoteSent = couple =>
  expect.poll(() => listMessages(couple)).toMatchObject([{ type: 'voice' }]);

test('one phone records a voice note and sends a photo, which another plays and opens', async ({
  couple,
  openThread,
}) => {
  const [manPhone, womanPhone] = await Promise.all([
    openThread(couple.man, 'Maryam'),
    openThread(couple.woman, 'Yusuf'),
  ]);

  await holdRecordButton(manPhone);
  await expect(manPhone.getByRole('timer')).not.toHaveText('0:01');
  await manPhone.mouse.up();
  await playToEnd(womanPhone);

  await sendLibraryPhoto(manPhone);
  await expect(getButton(womanPhone, 'Photo')).toContainText('Tap to view');
  expect(await openPhoto(womanPhone)).toBe(1600);
});

test('a blurred member is told that her camera photo is sent clear', async ({
  couple,
  openThread,
}) => {
  const page = await openThread(couple.woman, 'Yusuf');
  await pressButton(page, 'Send a photo');
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Capture');

  await expect(getSheet(page)).toContainText('A photo sent in a chat is never blurred.');
  await pressButton(page, 'Send');
  await expect.poll(() => listMessages(couple)).toMatchObject([{ type: 'photo' }]);
});

test('sliding along cancels a recording', async ({ couple, openThread }) => {
  const page = await openThread(couple.woman, 'Yusuf');
  const slideFinger = await holdRecordButton(page);

  await slideFinger(-160, 0);
  await page.mouse.up();

  await expect(getComposer(page)).toBeVisible();
  await expect(getButton(page, 'Play')).toHaveCount(0);
});

test('sliding up locks a recording until Send is tapped', async ({ couple, openThread }) => {
  const page = await openThread(couple.woman, 'Yusuf');
  const slideFinger = await holdRecordButton(page);

  await slideFinger(0, -110);
  await page.mouse.up();

  await expect(getButton(page, 'Discard')).toBeVisible();
  await expect(page.getByRole('timer')).toBeVisible();
  await pressButton(page, 'Send');
  await expectVoiceNoteSent(couple);
});

test('taps alone record and send a voice note', async ({ couple, openThread }) => {
  const page = await openThread(couple.woman, 'Yusuf');

  await pressButton(page, 'Record a voice note');
  await waitForAudio(page);
  await pressButton(page, 'Send');

  await expectVoiceNoteSent(couple);
});

test('a recording is kept after leaving the chat and restarting', async ({
  couple,
  openThread,
}) => {
  const page = await openThread(couple.woman, 'Yusuf');
  await pressButton(page, 'Record a voice note');
  await waitForAudio(page);

  await pressButton(page, 'Back');
  await expect(getButton(page, /^Yusuf/)).toContainText('Voice note');
  await page.reload();
  await openChat(page, 'Yusuf');

  await expect(page.getByTestId('voice-draft')).toBeVisible();
  expect(await listMessages(couple)).toEqual([]);
  await pressButton(page, 'Send');
  await expectVoiceNoteSent(couple);
});

test('a voice note plays from a tapped position at the chosen speed', async ({
  couple,
  openThread,
}) => {
  const page = await openThread(couple.woman, 'Yusuf');
  await sendVoiceNote(couple.man, couple.manSocket, couple.chatId);
  const playbackStart = page.evaluate(
    () =>
      new Promise(resolve => {
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function reportPlay() {
          resolve({ seconds: Math.floor(this.currentTime), rate: this.playbackRate });
          return play.call(this);
        };
      }),
  );

  await page.getByRole('slider', { name: 'Voice note' }).click();
  await expect.poll(() => getPlaybackSeconds(page)).toBe(3);
  await pressButton(page, 'Playback speed: 1×');
  await pressButton(page, 'Playback speed: 1.5×');
  await playToEnd(page);

  expect(await playbackStart).toEqual({ seconds: 3, rate: 2 });
});

test('a denied microphone is explained, with a link to system settings', async ({
  couple,
  openThread,
}) => {
  const page = await openThread(couple.woman, 'Yusuf', { permissions: ['camera'] });

  await pressButton(page, 'Record a voice note');

  await expect(getSheet(page)).toContainText('Microphone access is off');
  await expect(getButton(page, 'Open system settings')).toBeVisible();
});
