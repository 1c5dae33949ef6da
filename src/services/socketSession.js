import { Refusal, SECOND_MS } from '@rifqa/rules';
import { REQUEST_TIMEOUT_MS } from './api';
import { ignoreError } from './ignoreError';

export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** The protocol on one socket. A request timeout closes it, which detects a lost connection. */
export function startSocketSession(socket, { token, onReady, onEvent, onClose }) {
  const pendingRequests = new Map();
  const readyTimer = setTimeout(close, REQUEST_TIMEOUT_MS);
  let heartbeatTimer;
  let requestCount = 0;

  function close(closeCode) {
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    clearTimeout(readyTimer);
    clearInterval(heartbeatTimer);
    for (const id of pendingRequests.keys()) settleRequest({ id, error: { code: 'offline' } });
    onClose(closeCode);
  }

  function request(event, data) {
    requestCount += 1;
    const id = requestCount;
    return new Promise((resolve, reject) => {
      pendingRequests.set(id, { resolve, reject, timer: setTimeout(close, REQUEST_TIMEOUT_MS) });
      socket.send(JSON.stringify({ id, event, data }));
    });
  }

  function settleRequest({ id, data, error }) {
    const { resolve, reject, timer } = pendingRequests.get(id);
    pendingRequests.delete(id);
    clearTimeout(timer);
    if (error) reject(new Refusal(error.code));
    else resolve(data);
  }

  function handleReady() {
    clearTimeout(readyTimer);
    heartbeatTimer = setInterval(() => request('ping').catch(ignoreError), HEARTBEAT_INTERVAL_MS);
    onReady();
  }

  socket.onopen = () => socket.send(JSON.stringify({ event: 'auth', data: { token } }));
  socket.onclose = ({ code }) => close(code);
  // A close event follows every error.
  socket.onerror = ignoreError;
  socket.onmessage = ({ data }) => {
    const frame = JSON.parse(data);
    if (frame.event === 'ready') handleReady();
    else if (frame.event === 'ack') settleRequest(frame);
    else onEvent(frame.event, frame.data);
  };

  return { request, close };
}
