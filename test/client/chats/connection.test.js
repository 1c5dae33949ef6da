import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '../../../src/services/api.js';
import { createConnection, MAX_BACKOFF_MS } from '../../../src/services/connection.js';
import { createFakeSocket } from './support/fakeSocket.js';

let sockets;
let connection;

function openSocket() {
  sockets.push(createFakeSocket());
  return sockets.at(-1);
}

/** Drops the socket and returns the time until the next one opens. */
function measureBackoffMs() {
  const closedAtMs = Date.now();
  sockets.at(-1).closeFromServer();
  vi.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  connection = createConnection({ token: 'token', openSocket });
  connection.resume();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a request before the socket is ready is refused as offline', async () => {
  await expect(connection.request('message.send')).rejects.toMatchObject({ code: 'offline' });
  expect(sockets[0].sentFrames).toEqual([]);
});

test('the backoff doubles up to its maximum', () => {
  expect(Array.from({ length: 8 }, measureBackoffMs)).toEqual([
    500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('jitter shortens the backoff by up to half', () => {
  Math.random.mockReturnValue(0);

  expect(measureBackoffMs()).toBe(250);
});

test('a connection that drops at once does not reset the backoff, even after a resume', () => {
  measureBackoffMs();
  sockets.at(-1).becomeReady();
  connection.resume();

  expect(measureBackoffMs()).toBe(1000);
});

test('a connection that lasted resets the backoff', () => {
  measureBackoffMs();
  sockets.at(-1).becomeReady();
  vi.advanceTimersByTime(MAX_BACKOFF_MS + 1);

  expect(measureBackoffMs()).toBe(500);
});

test('resume replaces the pending backoff with one immediate attempt', () => {
  sockets[0].closeFromServer();

  connection.resume();
  connection.resume();

  expect(sockets).toHaveLength(2);
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  expect(sockets).toHaveLength(2);
});

test('resume detects a socket that died in the background', () => {
  sockets[0].becomeReady();

  connection.resume();
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(connection.isReady()).toBe(false);
});

test('restart leads to a new ready event', () => {
  sockets[0].becomeReady();
  const onReady = vi.fn();
  connection.events.on('ready', onReady);

  connection.restart();
  vi.advanceTimersToNextTimer();
  sockets[1].becomeReady();

  expect(onReady).toHaveBeenCalledOnce();
});

test('restart leaves alone a socket that is still connecting', () => {
  connection.restart();

  expect(sockets[0].isClosed).toBe(false);
});

test('stop closes the socket and never reconnects', () => {
  sockets[0].becomeReady();

  connection.stop();

  expect(sockets[0].isClosed).toBe(true);
  expect(vi.getTimerCount()).toBe(0);
});
