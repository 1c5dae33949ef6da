import { SOCKET_CLOSE_CODES } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { getDatabaseUrl } from '../../../dev/database.js';
import { runInTransaction } from '../../../server/src/database/database.js';
import { publishEvent } from '../../../server/src/realtime/eventChannel.js';
import { createAccount } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { waitUntil } from '../../support/waitUntil.js';
import { flushEvents, listEvents } from '../chats/support.js';

const EVENT = 'test.event';
const TERMINATED_CLOSE_CODE = 1006;
const server = setUpServer();
let account, client;

const reconnectSocket = () =>
  waitUntil(() => connectSocket(server, account).catch(() => null), 'an accepted socket');

beforeEach(async () => {
  account = await createAccount(server);
  client = await reconnectSocket();
});

async function countEvents(socket) {
  await flushEvents(server, socket);
  return listEvents(socket, EVENT).length;
}

test('an event reaches only the addressed account', async () => {
  const otherClient = await connectSocket(server, await createAccount(server));

  await publishEvent(server.services, account.accountId, EVENT);

  expect([await countEvents(client), await countEvents(otherClient)]).toEqual([1, 0]);
});

test('identical events of one transaction all arrive', async () => {
  await runInTransaction(server.services, async services => {
    await publishEvent(services, account.accountId, EVENT);
    await publishEvent(services, account.accountId, EVENT);
  });

  expect(await countEvents(client)).toBe(2);
});

test('the event of a rolled-back transaction never arrives', async () => {
  const transaction = runInTransaction(server.services, async services => {
    await publishEvent(services, account.accountId, EVENT);
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow('Rollback');

  expect(await countEvents(client)).toBe(0);
});

test('a client that stops reading is disconnected', async () => {
  const otherClient = await connectSocket(server, await createAccount(server));
  client.socket.pause();

  // Enough to fill the kernel's socket buffers as well as the server's own.
  await publishEvent(server.services, account.accountId, EVENT, 'x'.repeat(16 * 1024 * 1024));
  await flushEvents(server, otherClient);
  client.socket.resume();

  expect(await client.waitForClose()).toBe(TERMINATED_CLOSE_CODE);
});

describe('a lost LISTEN connection', () => {
  const terminateListener = () =>
    server.services.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query = 'listen rifqa_events'`);

  test('makes clients reconnect, and events then arrive again', async () => {
    await terminateListener();
    expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.restarting);

    const newClient = await reconnectSocket();
    await publishEvent(server.services, account.accountId, EVENT);

    expect(await countEvents(newClient)).toBe(1);
  });

  test('refuses new sockets until it is restored', async () => {
    const { settings } = server.services;
    const { databaseUrl } = settings;
    settings.databaseUrl = getDatabaseUrl('rifqa_test_missing');
    await terminateListener();
    await client.waitForClose();
    await expect(connectSocket(server, account)).rejects.toMatchObject({
      code: SOCKET_CLOSE_CODES.restarting,
    });

    settings.databaseUrl = databaseUrl;

    await reconnectSocket();
  });
});
