import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { onTestFinished } from 'vitest';
import { publishEvents } from '../../../server/src/realtime/eventChannel.js';
import { getChatPath } from '../../support/memberActions.js';
import { createCouple } from '../../support/members.js';
import { connectSocket } from '../../support/socketClient.js';
import { waitUntil } from '../../support/waitUntil.js';

/** Like `createCouple`, with `manSocket` and `womanSocket` connected. */
export async function connectCouple(server) {
  const couple = await createCouple(server);
  const [manSocket, womanSocket] = await Promise.all([
    connectSocket(server, couple.man),
    connectSocket(server, couple.woman),
  ]);
  return { ...couple, manSocket, womanSocket };
}

export const endChat = (client, chatId, body = {}) =>
  client.post(`${getChatPath(client, chatId)}/end`, body);

export const getMessagePage = (client, chatId, query) =>
  client.get(`${getChatPath(client, chatId)}/messages?${new URLSearchParams(query)}`);

/** Returns the messages after the opening one. */
export const listReplies = async (client, chatId) =>
  (await getMessagePage(client, chatId)).items.filter(message => message.sequence > 1);

export const generateTexts = count => Array.from({ length: count }, (_, index) => `Text ${index}`);

export const sendTexts = (socket, chatId, texts) =>
  Promise.all(texts.map(text => socket.sendText(chatId, text)));

export const listEvents = (socket, event) => socket.frames.filter(frame => frame.event === event);

/** Runs `statement` in a transaction that keeps its locks until `rollBack` or the test's end. */
export async function holdLock(server, statement) {
  const client = await server.services.db.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query(statement);
  return { query: next => client.query(next), rollBack: () => client.query('rollback') };
}

export const waitForBlockedQuery = server =>
  waitUntil(
    () =>
      server.services.db.queryRow(sql`
        select pid from pg_stat_activity
        where datname = current_database() and wait_event = 'transactionid'`),
    'a query that waits for a row lock',
  );

/** Events arrive in commit order, so once this marker arrives, no earlier event is still due. */
export async function flushEvents(server, socket) {
  const markerId = randomUUID();
  await publishEvents(server.services, [{ event: 'test.marker', data: markerId }]);
  await socket.takeEvent('test.marker', data => data === markerId);
}
