import { Refusal, SECOND_MS } from '@rifqa/rules';
import mitt from 'mitt';
import { ignoreError } from './ignoreError';
import { startSocketSession } from './socketSession';

const FIRST_BACKOFF_MS = 500;
export const MAX_BACKOFF_MS = 30 * SECOND_MS;

/**
 * Keeps one socket open. `events` emits the server's events, `ready` after each connection, and
 * `closed` with `{closeCode, wasReady}`.
 */
export function createConnection({ openSocket, token }) {
  const events = mitt();
  let session = null;
  let readyAtMs = null;
  let isRunning = false;
  let failureCount = 0;
  let retryTimer;

  const isReady = () => readyAtMs !== null;

  function connect() {
    clearTimeout(retryTimer);
    session = startSocketSession(openSocket(), {
      token,
      onEvent: events.emit,
      onClose: handleClose,
      onReady() {
        readyAtMs = Date.now();
        events.emit('ready');
      },
    });
  }

  function handleClose(closeCode) {
    const wasReady = isReady();
    // Only a connection that lasted resets the backoff, so one that fails at once cannot spin.
    if (wasReady && Date.now() - readyAtMs > MAX_BACKOFF_MS) failureCount = 0;
    session = null;
    readyAtMs = null;
    if (!isRunning) return;

    // Jitter spreads the clients that one server restart disconnects together.
    const backoffMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failureCount);
    retryTimer = setTimeout(connect, (backoffMs * (1 + Math.random())) / 2);
    failureCount += 1;
    events.emit('closed', { closeCode, wasReady });
  }

  return {
    events,
    isReady,
    request: (event, data) =>
      isReady() ? session.request(event, data) : Promise.reject(new Refusal('offline')),

    /** Connects without waiting for the backoff, or checks that the open socket still answers. */
    resume() {
      isRunning = true;
      if (isReady()) session.request('ping').catch(ignoreError);
      if (session) return;
      failureCount = 0;
      connect();
    },

    /** Drops a ready socket, so that the next `ready` makes every listener catch up. */
    restart() {
      if (isReady()) session.close();
    },

    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
      session?.close();
    },
  };
}
