import { describe, expect, test } from 'vitest';
import { getChat } from '../../support/memberActions.js';
import { addWali } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { connectCouple, endChat, flushEvents, listEvents, sendTexts } from './support.js';

const FUTURE_TIME = '2999-01-01T00:00:00.000Z';
const server = setUpServer();

const markRead = (socket, { profileId }, chatId, readAt = FUTURE_TIME) =>
  socket.request('chat.read', { chatId, profileId, readAt });

const signalTyping = (socket, { profileId }, chatId) =>
  socket.request('chat.typing', { chatId, profileId });

async function connectSupervisedCouple() {
  const couple = await connectCouple(server);
  const wali = await addWali(server, couple.woman);
  return { ...couple, wali, waliSocket: await connectSocket(server, wali) };
}

describe("a member's read mark", () => {
  test('reaches the partner', async () => {
    const { man, woman, chatId, manSocket, womanSocket } = await connectCouple(server);
    const { sentAt } = await manSocket.sendText(chatId, 'Salam');

    await markRead(womanSocket, woman, chatId, sentAt);

    expect(await manSocket.takeEvent('chat.read')).toEqual({
      chatId,
      readerId: woman.profileId,
      readAt: sentAt,
    });
    expect(await getChat(man, chatId)).toMatchObject({ partnerReadAt: sentAt });
  });

  test("leaves only the partner's later messages unread", async () => {
    const { woman, chatId, manSocket, womanSocket } = await connectCouple(server);
    const [first] = await sendTexts(manSocket, chatId, ['First', 'Second']);
    await womanSocket.sendText(chatId, 'Reply');

    await markRead(womanSocket, woman, chatId, first.sentAt);

    expect(await getChat(woman, chatId)).toMatchObject({ unreadCount: 1, readAt: first.sentAt });
  });

  test('is neither stored nor published unless it moves forward', async () => {
    const { woman, chatId, manSocket, womanSocket } = await connectCouple(server);
    const [first, second] = await sendTexts(manSocket, chatId, ['First', 'Second']);

    for (const { sentAt } of [second, second, first]) {
      await markRead(womanSocket, woman, chatId, sentAt);
    }

    await flushEvents(server, manSocket);
    expect(listEvents(manSocket, 'chat.read')).toHaveLength(1);
    expect(await getChat(woman, chatId)).toMatchObject({ readAt: second.sentAt });
  });

  test('cannot cover messages that are not yet sent', async () => {
    const { woman, chatId, manSocket, womanSocket } = await connectCouple(server);
    await markRead(womanSocket, woman, chatId, FUTURE_TIME);

    await manSocket.sendText(chatId, 'Later');

    expect(await getChat(woman, chatId)).toMatchObject({ unreadCount: 1 });
  });

  test('cannot be set by the partner', async () => {
    const { woman, chatId, manSocket } = await connectCouple(server);

    await expectRefusal(markRead(manSocket, woman, chatId), 'chat_unavailable');
  });
});

describe("a wali's read mark", () => {
  test('clears his unread count alone', async () => {
    const { woman, wali, chatId, waliSocket } = await connectSupervisedCouple();

    await markRead(waliSocket, wali, chatId);

    expect(await getChat(wali, chatId)).toMatchObject({ unreadCount: 0 });
    expect(await getChat(woman, chatId)).toMatchObject({ unreadCount: 1 });
  });

  test('reaches his devices and neither member', async () => {
    const { man, wali, chatId, manSocket, womanSocket, waliSocket } =
      await connectSupervisedCouple();

    await markRead(waliSocket, wali, chatId);

    expect(await waliSocket.takeEvent('chat.read')).toMatchObject({ readerId: wali.accountId });
    for (const socket of [manSocket, womanSocket]) {
      await flushEvents(server, socket);
      expect(listEvents(socket, 'chat.read')).toEqual([]);
    }
    expect(await getChat(man, chatId)).toMatchObject({ partnerReadAt: null });
  });

  test('is refused with his account id as the profileId', async () => {
    const { wali, chatId, waliSocket } = await connectSupervisedCouple();

    const mark = markRead(waliSocket, { profileId: wali.accountId }, chatId);

    await expectRefusal(mark, 'chat_unavailable');
  });
});

describe('typing', () => {
  test('reaches the partner alone', async () => {
    const { man, chatId, manSocket, womanSocket, waliSocket } = await connectSupervisedCouple();

    await signalTyping(manSocket, man, chatId);

    expect(await womanSocket.takeEvent('chat.typing')).toEqual({
      chatId,
      profileId: man.profileId,
    });
    for (const socket of [manSocket, waliSocket]) {
      await flushEvents(server, socket);
      expect(listEvents(socket, 'chat.typing')).toEqual([]);
    }
  });

  test('is refused from a wali', async () => {
    const { wali, chatId, waliSocket } = await connectSupervisedCouple();

    await expectRefusal(signalTyping(waliSocket, wali, chatId), 'wali_read_only');
  });

  test('is refused in an ended chat', async () => {
    const { man, woman, chatId, manSocket } = await connectCouple(server);
    await endChat(woman, chatId);

    await expectRefusal(signalTyping(manSocket, man, chatId), 'chat_ended');
  });
});
