import { LIMITS } from '@rifqa/rules';
import { expect, test, vi } from 'vitest';
import { getChat } from '../../support/memberActions.js';
import { setUpServer } from '../../support/setUpServer.js';
import { startCouple } from './support/phone.js';

const server = setUpServer();

test('after five reconnects, one incoming text makes one message and one alert', async () => {
  const { phone, manSocket, chatId } = await startCouple(server);
  const onIncoming = vi.fn();
  phone.chats.events.on('incoming', onIncoming);
  for (let count = 0; count < 5; count += 1) {
    await phone.goOffline();
    await phone.goOnline();
  }

  await manSocket.sendText(chatId, 'Salam');
  await expect.poll(() => onIncoming).toHaveBeenCalled();

  expect(phone.listTexts(chatId)).toEqual(['Salam']);
  expect(onIncoming).toHaveBeenCalledOnce();
});

test('three texts sent offline and a fourth during catch-up arrive in order', async () => {
  const { phone, manSocket, chatId } = await startCouple(server);
  await phone.goOffline();
  for (const text of ['1', '2', '3']) await manSocket.sendText(chatId, text);
  phone.network.onResponse = ({ url }) =>
    url.endsWith('/messages') && manSocket.sendText(chatId, '4');

  await phone.goOnline();

  await expect.poll(() => phone.listTexts(chatId)).toEqual(['1', '2', '3', '4']);
});

test('catch-up follows more than one page', async () => {
  const { phone, manSocket, chatId } = await startCouple(server);
  const texts = Array.from({ length: LIMITS.messagePageSize + 1 }, (_, index) => `Text ${index}`);
  await phone.goOffline();
  await Promise.all(texts.map(text => manSocket.sendText(chatId, text)));

  await phone.goOnline();

  await expect.poll(() => phone.listTexts(chatId)).toEqual(texts);
});

test('a catch-up that fails is repeated', async () => {
  const { phone, manSocket, chatId } = await startCouple(server);
  await phone.goOffline();
  await manSocket.sendText(chatId, 'Missed');
  phone.network.onResponse = vi.fn().mockRejectedValueOnce(new Error('Response lost'));

  await phone.goOnline();

  await expect.poll(() => phone.listTexts(chatId)).toEqual(['Missed']);
});

test('messages read offline stay read when a newer one has arrived', async () => {
  const { phone, man, manSocket, chatId } = await startCouple(server);
  const { sentAt } = phone.getChat(chatId).lastMessage;
  await phone.goOffline();
  phone.chats.getSync(phone.getChat(chatId).profileId).markRead(chatId);
  await manSocket.sendText(chatId, 'Unread');

  await phone.goOnline();

  await expect.poll(async () => (await getChat(man, chatId)).partnerReadAt).toBe(sentAt);
  expect(phone.getChat(chatId).unreadCount).toBe(1);
});
