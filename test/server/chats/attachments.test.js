import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createVoiceNote } from '../../../dev/seed/voiceNote.js';
import { uploadImage } from '../../support/memberActions.js';
import { addWali, createMan, createWoman, startChat } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectCouple, endChat, listReplies } from './support.js';

const server = setUpServer();
let man, woman, wali, chatId, manSocket;

beforeAll(async () => {
  ({ man, woman, chatId, manSocket } = await connectCouple(server));
  wali = await addWali(server, woman);
});

const uploadChatPhoto = member => uploadImage(member, 'chat_photo');
const uploadVoiceNote = async member => member.upload('voice', await createVoiceNote(7.2));
const sendPhoto = (mediaKey, targetChatId = chatId) =>
  manSocket.sendMessage(targetChatId, { type: 'photo', mediaKey });

test('a photo is stored with its preview and without a text', async () => {
  const mediaKey = await uploadChatPhoto(man);

  const message = await manSocket.sendMessage(chatId, { type: 'photo', mediaKey, text: 'Caption' });

  expect(message).toMatchObject({ mediaKey, previewUri: expect.stringMatching(/^data:image/) });
  expect(message).not.toHaveProperty('text');
  expect(await listReplies(woman, chatId)).toContainEqual(message);
});

test("every reader gets a voice note's waveform and the duration in its file", async () => {
  const draft = { type: 'voice', mediaKey: await uploadVoiceNote(man), waveform: [0, 40, 100] };

  const message = await manSocket.sendMessage(chatId, { ...draft, durationSec: 7200 });

  expect(message).toMatchObject({ ...draft, durationSec: 7 });
  for (const reader of [man, woman, wali]) {
    expect(await listReplies(reader, chatId)).toContainEqual(message);
  }
});

test('the partner and the wali can download sent media', async () => {
  const { mediaKey } = await sendPhoto(await uploadChatPhoto(man));

  for (const reader of [woman, wali]) {
    const { url } = await reader.get(`/media/${mediaKey}`);
    expect(url).toMatch(/\/full$/);
    expect(await reader.send('GET', url)).toMatchObject({ status: 200 });
  }
});

test('another account cannot download sent media', async () => {
  const { mediaKey } = await sendPhoto(await uploadChatPhoto(man));
  const otherMan = await createMan(server);

  expect(await otherMan.send('GET', `/media/${mediaKey}`)).toMatchObject({
    code: 'media_unavailable',
  });
});

test('the partner cannot download an upload before it is sent', async () => {
  const mediaKey = await uploadChatPhoto(man);

  expect(await woman.send('GET', `/media/${mediaKey}`)).toMatchObject({
    code: 'media_unavailable',
  });
});

test('a repeated media message returns the first one', async () => {
  const draft = { clientId: randomUUID(), type: 'voice', mediaKey: await uploadVoiceNote(man) };
  const message = await manSocket.sendMessage(chatId, draft);

  expect(await manSocket.sendMessage(chatId, draft)).toEqual(message);
});

test.each([
  ['photo', "the partner's upload", () => uploadChatPhoto(woman)],
  ['photo', "the partner's profile photo", () => woman.photoKeys[0]],
  ['photo', 'an unused profile photo', () => uploadImage(man, 'profile_photo')],
  ['photo', 'a selfie', () => uploadImage(man, 'selfie')],
  ['photo', 'a voice note', () => uploadVoiceNote(man)],
  [
    'photo',
    'a photo already sent',
    async () => (await sendPhoto(await uploadChatPhoto(man))).mediaKey,
  ],
  ['voice', 'a photo', () => uploadChatPhoto(man)],
  ['voice', 'no upload', () => randomUUID()],
])('a %s message is refused with the key of %s', async (type, _, getMediaKey) => {
  const send = manSocket.sendMessage(chatId, { type, mediaKey: await getMediaKey() });

  await expectRefusal(send, 'media_unavailable');
});

test('a refused message leaves no gap in the sequence', async () => {
  const previous = await manSocket.sendText(chatId, 'Before');
  await expect(sendPhoto(randomUUID())).rejects.toThrow();

  expect(await manSocket.sendText(chatId, 'After')).toMatchObject({
    sequence: previous.sequence + 1,
  });
});

test('a send to an ended chat does not use up the upload', async () => {
  const endedChatId = await startChat(man, await createWoman(server));
  await endChat(man, endedChatId);
  const mediaKey = await uploadChatPhoto(man);
  await expectRefusal(sendPhoto(mediaKey, endedChatId), 'chat_ended');

  expect(await sendPhoto(mediaKey)).toMatchObject({ mediaKey });
});
