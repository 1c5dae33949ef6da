import { DAY_MS } from '@rifqa/rules';
import { expect, test } from 'vitest';
import { selectDraft } from '../../../src/features/chats/store/drafts.js';
import { getChat } from '../../support/memberActions.js';
import { createMan, startChat } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { startCouple } from './support/phone.js';

const server = setUpServer();

test('three taps on Send and a lost acknowledgement make one message', async () => {
  const { phone, man, chatId } = await startCouple(server);
  const { drafts } = phone.chats;
  const chat = phone.getChat(chatId);
  phone.network.faults.push('beforeAck');
  drafts.setText(chat, 'Salam');

  await Promise.all([drafts.sendText(chat), drafts.sendText(chat), drafts.sendText(chat)]);
  await phone.waitForEmptyOutbox();

  expect(phone.listTexts(chatId)).toEqual(['Salam']);
  expect((await getChat(man, chatId)).unreadCount).toBe(1);
});

test('two queued texts are sent in order when the killed app reopens online', async () => {
  const { phone, chatId } = await startCouple(server);
  await phone.goOffline();
  await phone.sendText(chatId, 'First');
  await phone.sendText(chatId, 'Second');
  phone.kill();

  phone.network.isUp = true;
  await phone.restart();

  await expect.poll(() => phone.listTexts(chatId)).toEqual(['First', 'Second']);
});

test('a text queued for a chat that ends fails, and those of other chats still go', async () => {
  const { phone, man, woman, chatId } = await startCouple(server);
  const otherChatId = await startChat(await createMan(server), woman);
  await expect.poll(() => phone.getChat(otherChatId)).toBeDefined();
  await phone.goOffline();
  await phone.sendText(chatId, 'Too late');
  await phone.sendText(otherChatId, 'In time');
  await man.post(`${man.path}/chats/${chatId}/end`, {});

  await phone.goOnline();

  await expect
    .poll(phone.getEntries)
    .toMatchObject([{ text: 'Too late', status: 'failed', errorCode: 'chat_ended' }]);
  expect(phone.listTexts(otherChatId)).toEqual(['In time']);
});

test('a phone whose clock is a day behind shows the order of the server', async () => {
  server.clock.advance(DAY_MS);
  const { phone, manSocket, chatId } = await startCouple(server);

  await manSocket.sendText(chatId, 'Question');
  await phone.sendText(chatId, 'Answer');
  await phone.waitForEmptyOutbox();
  await manSocket.sendText(chatId, 'Thanks');

  await expect.poll(() => phone.listTexts(chatId)).toEqual(['Question', 'Answer', 'Thanks']);
});

test('a text that cannot be saved goes back to the draft', async () => {
  const { phone, chatId } = await startCouple(server);
  const { drafts } = phone.chats;
  const chat = phone.getChat(chatId);
  phone.disk.isFull = true;
  drafts.setText(chat, 'A long letter');

  await expect(drafts.sendText(chat)).rejects.toThrow('ENOSPC');

  expect(selectDraft(drafts.store.getState(), chat).text).toBe('A long letter');
  expect(phone.getEntries()).toEqual([]);
});

test('a disk that fills up after queueing neither stops nor doubles the texts', async () => {
  const { phone, man, chatId } = await startCouple(server);
  await phone.goOffline();
  await phone.sendText(chatId, 'First');
  await phone.sendText(chatId, 'Second');
  phone.disk.isFull = true;

  await phone.goOnline();
  await phone.waitForEmptyOutbox();
  await phone.restart();
  await phone.waitForEmptyOutbox();

  expect((await getChat(man, chatId)).unreadCount).toBe(2);
});

test('an acknowledged text stays in the outbox until its thread can show it', async () => {
  const { phone, man, manSocket, chatId } = await startCouple(server);
  await phone.goOffline();
  await manSocket.sendText(chatId, 'Missed');
  await phone.sendText(chatId, 'Queued');
  let textsAtRemoval;
  phone.chats.outbox.store.subscribe(() => (textsAtRemoval = phone.listTexts(chatId)));
  let closeCount = 0;
  phone.connection.events.on('closed', () => (closeCount += 1));
  phone.network.onResponse = async () => {
    if (closeCount > 0 && phone.connection.isReady()) return;
    await expect.poll(async () => (await getChat(man, chatId)).unreadCount).toBe(1);
    throw new Error('Response lost');
  };

  phone.network.isUp = true;
  await phone.waitForEmptyOutbox();

  expect(textsAtRemoval).toEqual(['Missed', 'Queued']);
});
