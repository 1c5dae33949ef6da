import { WALI_SCOPE } from '@rifqa/rules';
import { expect, test, vi } from 'vitest';
import { deleteAccount, sendVoiceNote, uploadImage } from '../../support/memberActions.js';
import { addWali, createCouple } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { startCouple, startPhone } from './support/phone.js';

const server = setUpServer();

/** A wali's phone that has cached a chat whose last message is a voice note. */
async function startWaliPhone() {
  const { man, woman, chatId } = await createCouple(server);
  const wali = await addWali(server, woman);
  const voiceNote = await sendVoiceNote(man, await connectSocket(server, man), chatId);
  const phone = await startPhone(server, wali, WALI_SCOPE);
  await expect.poll(phone.disk.dumpItems).toContain(chatId);
  return { phone, wali, chatId, voiceNote };
}

test('a scope that was lost while the app was closed is erased at the next start', async () => {
  const { phone, chatId, voiceNote } = await startWaliPhone();
  await phone.chats.media.getMediaUri(voiceNote);

  phone.account = { ...phone.account, wards: [] };
  await phone.restart();

  expect(phone.disk.dumpItems()).not.toContain(chatId);
  expect(phone.disk.listFileNames()).toEqual([]);
});

test('the chats of one of two wards go as soon as the account loses her, even offline', async () => {
  const { phone, wali, chatId } = await startWaliPhone();
  const other = await createCouple(server);
  await addWali(server, other.woman, { email: wali.email });
  const account = await wali.get('/auth/me');
  phone.chats.setAccount(account);
  await expect.poll(() => phone.getChat(other.chatId)).toBeDefined();
  await phone.goOffline();

  const wards = account.wards.filter(ward => ward.profileId === other.woman.profileId);
  phone.chats.setAccount({ ...account, wards });

  expect(phone.getThread(chatId)).toBeUndefined();
  expect(phone.getThread(other.chatId)).toBeDefined();
});

test('a download that finishes after signing out is not kept', async () => {
  const { phone, voiceNote } = await startWaliPhone();
  const { files } = phone.disk;
  vi.spyOn(files, 'downloadFile').mockImplementation((fileName, url) => {
    phone.chats.stop();
    return files.saveFile(fileName, url);
  });

  await expect(phone.chats.media.getMediaUri(voiceNote)).rejects.toMatchObject({
    code: 'media_unavailable',
  });

  expect(phone.disk.listFileNames()).toEqual([]);
});

test('the photo previews of a member who leaves are erased from the cache', async () => {
  const { phone, man, manSocket, chatId } = await startCouple(server);
  const mediaKey = await uploadImage(man, 'chat_photo');
  const { previewUri } = await manSocket.sendMessage(chatId, { type: 'photo', mediaKey });
  await expect.poll(phone.disk.dumpItems).toContain(previewUri);

  await deleteAccount(man);

  await expect.poll(phone.disk.dumpItems).not.toContain(previewUri);
});
