import { randomUUID } from 'node:crypto';
import { LIMITS, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getChat } from '../../support/memberActions.js';
import { createCouple, signIn } from '../../support/members.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import {
  flushEvents,
  generateTexts,
  getMessagePage,
  listEvents,
  sendTexts,
} from '../chats/support.js';

const server = setUpServer();
let secondServer, man, woman, chatId;

beforeAll(async () => {
  // The second process would take email jobs away from the test mailbox, so it starts last.
  ({ man, woman, chatId } = await createCouple(server));
  secondServer = await startServerProcess({ DATABASE_URL: server.services.settings.databaseUrl });
});

afterAll(() => secondServer.stop());

const connectToBoth = (first, second) =>
  Promise.all([connectSocket(server, first), connectSocket(secondServer, second)]);

test('a text of 2,000 emoji crosses processes intact', async () => {
  const [manSocket, womanSocket] = await connectToBoth(man, woman);
  const text = '🌙'.repeat(LIMITS.messageLength);

  const { id } = await manSocket.sendText(chatId, text);

  expect(await womanSocket.takeEvent('message.new')).toMatchObject({ id, text });
});

test('concurrent senders see one order, with rising sentAt and no gap in the sequence', async () => {
  const { lastMessage } = await getChat(man, chatId);
  const sockets = await connectToBoth(man, woman);

  await Promise.all(sockets.map(socket => sendTexts(socket, chatId, generateTexts(20))));

  const { items } = await getMessagePage(man, chatId, { after: lastMessage.sentAt });
  expect(new Set(items.map(message => message.sentAt)).size).toBe(40);
  expect(items.map(message => message.sequence)).toEqual(
    items.map((_, index) => lastMessage.sequence + 1 + index),
  );
  for (const socket of sockets) {
    await flushEvents(server, socket);
    expect(listEvents(socket, 'message.new').map(frame => frame.data)).toEqual(items);
  }
});

test('one draft sent to both processes at once makes one message', async () => {
  const sockets = await connectToBoth(man, man);
  const draft = { clientId: randomUUID(), type: 'text', text: 'Salam' };

  const [first, second] = await Promise.all(
    sockets.map(socket => socket.sendMessage(chatId, draft)),
  );

  expect(second).toEqual(first);
});

test('signing out on one process closes the socket on the other', async () => {
  const device = await signIn(server, man.email);
  const socket = await connectSocket(secondServer, device);

  await device.post('/auth/logout');

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('a process that shuts down tells its clients to reconnect', async () => {
  const socket = await connectSocket(secondServer, woman);

  expect(await secondServer.stop()).toBe(0);

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.restarting);
});
