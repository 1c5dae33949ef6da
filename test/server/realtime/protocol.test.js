import { once } from 'node:events';
import { SOCKET_CLOSE_CODES, SOCKET_PATH } from '@rifqa/rules';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { SOCKET_LIMITS } from '../../../server/src/realtime/connection.js';
import { createAccount, signUp } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const STANDARD_CLOSE_CODES = { terminated: 1006, invalidPayload: 1007, tooLarge: 1009 };
const REQUESTS_PER_MINUTE = 100;
const server = setUpServer({ environment: { REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) } });
let account;

beforeAll(async () => {
  account = await createAccount(server);
});

async function openSocket(path = SOCKET_PATH, headers = {}) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + path, { headers });
  await once(socket, 'open');
  return socket;
}

async function waitForClose(socket) {
  const [code, reason] = await once(socket, 'close');
  return { code, reason: reason.toString() };
}

const encodeAuthFrame = token => JSON.stringify({ event: 'auth', data: { token } });

function overrideLimits(overrides) {
  const originalLimits = { ...SOCKET_LIMITS };
  Object.assign(SOCKET_LIMITS, overrides);
  onTestFinished(() => Object.assign(SOCKET_LIMITS, originalLimits));
}

describe('authentication', () => {
  test.each([
    ['an unknown token', encodeAuthFrame('unknown')],
    ['a token that is not a string', encodeAuthFrame({})],
    ['another event', '{"event":"ping","id":1}'],
    ['malformed JSON', '{'],
  ])('a first frame with %s closes the socket', async (_, text) => {
    const socket = await openSocket();

    socket.send(text);

    expect(await waitForClose(socket)).toEqual({
      code: SOCKET_CLOSE_CODES.unauthorized,
      reason: 'unauthorized',
    });
  });

  test('a token in the URL is ignored', async () => {
    const socket = await openSocket(`${SOCKET_PATH}?token=${account.token}`);

    socket.send(encodeAuthFrame());

    expect(await waitForClose(socket)).toMatchObject({ code: SOCKET_CLOSE_CODES.unauthorized });
  });

  test('an unverified account is refused with the reason', async () => {
    const { token } = await signUp(server);
    const socket = await openSocket();

    socket.send(encodeAuthFrame(token));

    expect(await waitForClose(socket)).toMatchObject({ reason: 'email_unverified' });
  });

  test('a frame sent before ready is answered after it', async () => {
    const socket = await openSocket();
    const frames = [];
    socket.on('message', bytes => frames.push(JSON.parse(bytes)));

    socket.send(encodeAuthFrame(account.token));
    socket.send('{"event":"ping","id":1}');

    await expect
      .poll(() => frames)
      .toEqual([{ event: 'ready' }, { event: 'ack', id: 1, data: {} }]);
  });

  test('a socket that never authenticates is terminated', async () => {
    overrideLimits({ authTimeoutMs: 1 });

    expect(await waitForClose(await openSocket())).toMatchObject({
      code: STANDARD_CLOSE_CODES.terminated,
    });
  });
});

describe('frames', () => {
  test.each(['{', 'null', '[]', '{"id":1}', '{"event":"ping","id":"1"}'])(
    'the malformed frame %s closes the socket',
    async text => {
      const client = await connectSocket(server, account);

      client.socket.send(text);

      expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.malformedFrame);
    },
  );

  test('a text frame that is not UTF-8 closes the socket', async () => {
    const client = await connectSocket(server, account);

    client.socket.send(Buffer.of(0xff), { binary: false });

    expect(await client.waitForClose()).toBe(STANDARD_CLOSE_CODES.invalidPayload);
  });

  test('an oversized frame closes the socket', async () => {
    const client = await connectSocket(server, account);

    client.socket.send('x'.repeat(SOCKET_LIMITS.frameBytes + 1));

    expect(await client.waitForClose()).toBe(STANDARD_CLOSE_CODES.tooLarge);
  });

  test.each(['message.delete', 'constructor', 'auth'])('the event %s is refused', async event => {
    const client = await connectSocket(server, account);

    await expect(client.request(event)).rejects.toMatchObject({ code: 'invalid', field: 'event' });
  });

  test('data that is not an object is refused', async () => {
    const client = await connectSocket(server, account);

    await expect(client.request('message.send', 7)).rejects.toMatchObject({ code: 'invalid' });
  });

  test('a socket without heartbeats is terminated', async () => {
    overrideLimits({ idleTimeoutMs: 1 });
    const client = await connectSocket(server, account);

    expect(await client.waitForClose()).toBe(STANDARD_CLOSE_CODES.terminated);
  });
});

describe('floods', () => {
  const sendPings = (client, count) =>
    Promise.allSettled(Array.from({ length: count }, () => client.request('ping')));

  test('frames over the limit are refused', async () => {
    const client = await connectSocket(server, account);

    const results = await sendPings(client, SOCKET_LIMITS.framesPerWindow + 1);

    expect(results.slice(-2)).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'rate_limited' } },
    ]);
  });

  test('the limit resets with the next window', async () => {
    const client = await connectSocket(server, account);
    await sendPings(client, SOCKET_LIMITS.framesPerWindow + 1);

    overrideLimits({ windowMs: 0 });

    expect(await client.request('ping')).toEqual({});
  });

  test('a client that ignores the refusals is closed', async () => {
    const client = await connectSocket(server, account);

    await sendPings(client, SOCKET_LIMITS.framesBeforeClose + 1);

    expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.flooding);
  });

  test("a socket over the account's limit is refused until another closes", async () => {
    overrideLimits({ socketsPerAccount: 1 });
    const newAccount = await createAccount(server);
    const first = await connectSocket(server, newAccount);
    await expect(connectSocket(server, newAccount)).rejects.toMatchObject({
      code: SOCKET_CLOSE_CODES.flooding,
    });

    first.socket.close();

    await expect.poll(() => connectSocket(server, newAccount)).toBeDefined();
  });

  test("upgrades count towards an address's request limit", async () => {
    const openFromOneAddress = () => openSocket(SOCKET_PATH, { 'x-forwarded-for': '192.0.2.1' });
    await Promise.all(Array.from({ length: REQUESTS_PER_MINUTE }, openFromOneAddress));

    await expect(openFromOneAddress()).rejects.toThrow('429');
  });
});

test.each(['/unknown', '/health'])('an upgrade on the path %s is refused', async path => {
  await expect(openSocket(path)).rejects.toThrow('Unexpected server response');
});

test('a request for the socket path without an upgrade is refused', async () => {
  expect(await account.send('GET', SOCKET_PATH)).toMatchObject({ code: 'not_found' });
});
