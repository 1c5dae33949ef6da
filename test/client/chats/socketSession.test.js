import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '../../../src/services/api.js';
import { HEARTBEAT_INTERVAL_MS, startSocketSession } from '../../../src/services/socketSession.js';
import { createFakeSocket } from './support/fakeSocket.js';

let socket;
let listeners;
let session;

beforeEach(() => {
  vi.useFakeTimers();
  socket = createFakeSocket();
  listeners = { onReady: vi.fn(), onEvent: vi.fn(), onClose: vi.fn() };
  session = startSocketSession(socket, { token: 'token', ...listeners });
});

afterEach(() => vi.useRealTimers());

test('the first frame carries the token', () => {
  socket.onopen();

  expect(socket.sentFrames).toEqual([{ event: 'auth', data: { token: 'token' } }]);
  expect(listeners.onReady).not.toHaveBeenCalled();
});

test('a socket that is not ready within the timeout is closed', () => {
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(socket.isClosed).toBe(true);
  expect(listeners.onClose).toHaveBeenCalledOnce();
});

test('an event is passed on with its data', () => {
  socket.becomeReady();
  socket.receiveFrame({ event: 'chat.ended', data: { chatId: 'chat' } });

  expect(listeners.onEvent.mock.calls).toEqual([['chat.ended', { chatId: 'chat' }]]);
});

test('acknowledgements out of order settle their own requests', async () => {
  socket.becomeReady();
  const requests = [session.request('first'), session.request('second')];

  for (const { id, event } of socket.sentFrames.slice(1).reverse()) {
    socket.receiveFrame({ event: 'ack', id, data: event });
  }

  expect(await Promise.all(requests)).toEqual(['first', 'second']);
});

test('a refusal rejects its request and leaves the socket open', async () => {
  socket.becomeReady();
  const request = session.request('message.send');

  socket.acknowledgeLast({ error: { code: 'chat_ended' } });

  await expect(request).rejects.toMatchObject({ code: 'chat_ended' });
  expect(socket.isClosed).toBe(false);
});

test('closing rejects pending requests as offline and leaves no timer', async () => {
  socket.becomeReady();
  const request = session.request('message.send');

  socket.closeFromServer(1012);

  await expect(request).rejects.toMatchObject({ code: 'offline' });
  expect(listeners.onClose.mock.calls).toEqual([[1012]]);
  expect(vi.getTimerCount()).toBe(0);
});

test('an answered heartbeat keeps the socket open', () => {
  socket.becomeReady();
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  expect(socket.sentFrames.at(-1).event).toBe('ping');

  socket.acknowledgeLast({ data: {} });
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(socket.isClosed).toBe(false);
});

test('an unanswered heartbeat closes the socket', () => {
  socket.becomeReady();

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS);

  expect(socket.isClosed).toBe(true);
});
