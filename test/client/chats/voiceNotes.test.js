import { SECOND_MS, WALI_SCOPE } from '@rifqa/rules';
import { expect, test } from 'vitest';
import { createVoiceNote } from '../../../dev/seed/voiceNote.js';
import { getFormatters } from '../../../src/i18n/formatters.js';
import { addWali } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { toDataUri } from './support/disk.js';
import { startCouple, startPhone } from './support/phone.js';

const server = setUpServer();

async function keepRecording({ phone, chatId }, seconds) {
  const recording = { uri: toDataUri(await createVoiceNote(seconds)), mimeType: 'audio/mp4' };
  const note = { recording, durationSec: Math.round(seconds), waveform: [40, 100] };
  await phone.chats.drafts.keepVoiceNote(phone.getChat(chatId), note);
  return recording;
}

async function sendKeptRecording({ phone, chatId }) {
  await phone.chats.drafts.sendVoiceNote(phone.getChat(chatId));
  await phone.waitForEmptyOutbox();
  return phone.getThread(chatId).at(-1);
}

test('a note of 7,200 ms reads 0:07 for both members and the wali', async () => {
  const couple = await startCouple(server);
  const manPhone = await startPhone(server, couple.man);
  const waliPhone = await startPhone(server, await addWali(server, couple.woman), WALI_SCOPE);
  const formatLastDuration = phone =>
    getFormatters('en').formatDuration(
      phone.getThread(couple.chatId).at(-1).durationSec * SECOND_MS,
    );

  await keepRecording(couple, 7.2);
  await sendKeptRecording(couple);

  await expect
    .poll(() => [couple.phone, manPhone, waliPhone].map(formatLastDuration))
    .toEqual(['0:07', '0:07', '0:07']);
});

test('a file of 120.05 s is accepted', async () => {
  const couple = await startCouple(server);
  await keepRecording(couple, 120.05);

  expect(await sendKeptRecording(couple)).toMatchObject({ type: 'voice', durationSec: 120 });
});

test('the sender can play a sent note offline, from its one copy on disk', async () => {
  const couple = await startCouple(server);
  const recording = await keepRecording(couple, 2);
  const message = await sendKeptRecording(couple);

  await couple.phone.goOffline();

  expect(await couple.phone.chats.media.getMediaUri(message)).toBe(recording.uri);
  expect(couple.phone.disk.listFileNames()).toHaveLength(1);
});

test('a recording that a full disk refuses can be sent once there is space', async () => {
  const couple = await startCouple(server);
  couple.phone.disk.isFull = true;
  await keepRecording(couple, 2);
  await expect(sendKeptRecording(couple)).rejects.toThrow('ENOSPC');

  couple.phone.disk.isFull = false;

  expect(await sendKeptRecording(couple)).toMatchObject({ type: 'voice', durationSec: 2 });
});

test('a discarded recording leaves the disk', async () => {
  const { phone, chatId } = await startCouple(server);
  await keepRecording({ phone, chatId }, 2);

  phone.chats.drafts.discardVoiceNote(phone.getChat(chatId));

  expect(phone.disk.listFileNames()).toEqual([]);
});

test('a recording that signing out stops is not written to disk', async () => {
  const couple = await startCouple(server);
  couple.phone.chats.stop();

  await keepRecording(couple, 2);

  expect(couple.phone.disk.listFileNames()).toEqual([]);
});
