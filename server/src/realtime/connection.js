import { Refusal, SECOND_MS, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { assertBodyWithinLimits } from '../http/bodyLimits.js';
import { toRefusal } from '../http/errors.js';
import { parseFrame, sendFrame } from './frames.js';

export const SOCKET_LIMITS = {
  authTimeoutMs: 10 * SECOND_MS,
  idleTimeoutMs: 75 * SECOND_MS,
  socketsPerAccount: 20,
  frameBytes: 32 * 1024,
  windowMs: 10 * SECOND_MS,
  framesPerWindow: 100,
  framesBeforeClose: 200,
};

/** After any other refusal of `auth`, reconnecting with the same token cannot succeed. */
const RETRYABLE_CLOSE_CODES = {
  server_error: SOCKET_CLOSE_CODES.restarting,
  rate_limited: SOCKET_CLOSE_CODES.flooding,
};

const getToken = frame =>
  frame?.event === 'auth' && typeof frame.data?.token === 'string' ? frame.data.token : null;

/** Runs the protocol on one socket: `auth` first, then events, each acknowledged by its `id`. */
export function serveConnection(socket, { services, socketHub, handlers }) {
  let authentication = null;
  let windowStartMs = performance.now();
  let frameCount = 0;
  let closeTimer = setTimeout(terminateSocket, SOCKET_LIMITS.authTimeoutMs);

  function terminateSocket() {
    socket.terminate();
  }

  function countFrame() {
    if (performance.now() - windowStartMs > SOCKET_LIMITS.windowMs) {
      windowStartMs = performance.now();
      frameCount = 0;
    }
    frameCount += 1;
    if (frameCount > SOCKET_LIMITS.framesBeforeClose) {
      socket.close(SOCKET_CLOSE_CODES.flooding, 'rate_limited');
    }
    return frameCount;
  }

  /** Resolves to the account, unless the socket has closed. */
  async function authenticateSocket(frame) {
    try {
      const account = await socketHub.checkToken(getToken(frame));
      if (socket.readyState !== socket.OPEN) return;
      if (socketHub.countConnections(account.id) >= SOCKET_LIMITS.socketsPerAccount) {
        throw new Refusal('rate_limited');
      }
      socketHub.addConnection(socket, account);
      clearTimeout(closeTimer);
      closeTimer = setTimeout(terminateSocket, SOCKET_LIMITS.idleTimeoutMs);
      sendFrame([socket], { event: 'ready' });
      return account;
    } catch (error) {
      const { code } = toRefusal(error, services.logger);
      socket.close(RETRYABLE_CLOSE_CODES[code] ?? SOCKET_CLOSE_CODES.unauthorized, code);
    }
  }

  async function handleFrame(frame) {
    const isOverLimit = countFrame() > SOCKET_LIMITS.framesPerWindow;
    const account = await authentication;
    if (socket.readyState !== socket.OPEN) return;
    if (!frame) return socket.close(SOCKET_CLOSE_CODES.malformedFrame, 'invalid');
    closeTimer.refresh();
    socketHub.recordFrame(account.id);

    try {
      if (isOverLimit) throw new Refusal('rate_limited');
      if (!handlers.has(frame.event)) throw new Refusal('invalid', { field: 'event' });
      assertBodyWithinLimits(frame.data);
      const data = await handlers.get(frame.event)(account, frame.data);
      sendFrame([socket], { event: 'ack', id: frame.id, data });
    } catch (error) {
      sendFrame([socket], { event: 'ack', id: frame.id, error: toRefusal(error, services.logger) });
    }
  }

  socket.on('message', bytes => {
    // A revoked client can keep sending until it answers the close frame.
    if (socket.readyState !== socket.OPEN) return;
    if (authentication) handleFrame(parseFrame(bytes));
    else authentication = authenticateSocket(parseFrame(bytes));
  });
  socket.on('close', () => clearTimeout(closeTimer));
}
