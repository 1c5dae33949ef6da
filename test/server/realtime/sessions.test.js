import { DAY_MS, MINUTE_MS, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSocketHub } from '../../../server/src/realtime/socketHub.js';
import { createAccount, PASSWORD, signIn } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { flushEvents } from '../chats/support.js';

const server = setUpServer();

async function connectTwoDevices() {
  const account = await createAccount(server);
  return {
    account,
    ownSocket: await connectSocket(server, account),
    otherSocket: await connectSocket(server, await signIn(server, account.email)),
  };
}

test("signing out closes that device's socket alone", async () => {
  const { account, ownSocket, otherSocket } = await connectTwoDevices();

  await account.post('/auth/logout');

  expect(await ownSocket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
  await flushEvents(server, otherSocket);
  expect(otherSocket.frames).toEqual([]);
});

test("a password change closes the other devices' sockets", async () => {
  const { account, ownSocket, otherSocket } = await connectTwoDevices();

  await account.put('/account/password', {
    currentPassword: PASSWORD,
    password: 'another long password',
  });

  expect(await otherSocket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
  expect(await ownSocket.request('ping')).toEqual({});
});

test('deleting the account closes every socket', async () => {
  const { account, ownSocket, otherSocket } = await connectTwoDevices();

  await account.delete('/account', { password: PASSWORD });

  expect(await ownSocket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
  expect(await otherSocket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('a sign-out between the token check and ready closes the socket', async () => {
  const { account, ownSocket } = await connectTwoDevices();
  const { queryRow } = server.services.db;
  const querySpy = vi.spyOn(server.services.db, 'queryRow');
  onTestFinished(() => querySpy.mockRestore());
  querySpy.mockImplementationOnce(async tokenCheck => {
    const row = await queryRow(tokenCheck);
    await account.post('/auth/logout');
    await ownSocket.waitForClose();
    return row;
  });

  await expect(connectSocket(server, account)).rejects.toMatchObject({
    code: SOCKET_CLOSE_CODES.unauthorized,
  });
});

test('the periodic audit closes the socket of an expired session', async () => {
  const { token } = await createAccount(server);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const socketHub = await startSocketHub(server.services);
  onTestFinished(() => socketHub.close());
  const socket = { on: vi.fn(), close: vi.fn() };
  socketHub.addConnection(socket, await socketHub.checkToken(token));

  server.clock.advance(365 * DAY_MS);
  vi.advanceTimersByTime(MINUTE_MS);

  await expect.poll(() => socket.close).toHaveBeenCalledWith(SOCKET_CLOSE_CODES.unauthorized);
});
