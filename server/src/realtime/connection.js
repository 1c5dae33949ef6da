import { Refusal, SECOND_MS, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { requireAccount } from '../access/accounts.js';
import { toRefusal } from '../http/errors.js';

export const SOCKET_LIMITS = {
  authTimeoutMs: 10 * SECOND_MS,
  idleTimeoutMs: 75 * SECOND_MS,
  socketsPerAccount: 20,
  windowMs: 10 * SECOND_MS,
  framesPerWindow: 100,
  framesBeforeClose: 200,
};

function parseFrame(bytes) {
  try {
    const frame = JSON.parse(bytes);
    const hasValidId = frame.id === undefined || Number.isInteger(frame.id);
    return typeof frame.event === 'string' && hasValidId ? frame : null;
  } catch {
    return null;
  }
}

/** Runs the protocol on one socket: `auth` first, then events, each acknowledged by its `id`. */
export function serveConnection(socket, { services, socketHub, handlers }) {
  let account = null;
  let windowStartMs = performance.now();
  let frameCount = 0;
  let closeTimer = setTimeout(() => socket.terminate(), SOCKET_LIMITS.authTimeoutMs);

  const sendFrame = frame => socket.send(JSON.stringify(frame));

  function countFrame() {
    if (performance.now() - windowStartMs > SOCKET_LIMITS.windowMs) {
      windowStartMs = performance.now();
      frameCount = 0;
    }
    frameCount += 1;
  }

  async function authenticate(bytes) {
    const { event, data } = parseFrame(bytes) ?? {};
    const token = event === 'auth' && typeof data?.token === 'string' ? data.token : null;
    try {
      const { id, sessionId } = await requireAccount(services, token);
      account = { id, sessionId };
    } catch (error) {
      const { code } = toRefusal(error, services.logger);
      const { restarting, unauthorized } = SOCKET_CLOSE_CODES;
      return socket.close(code === 'server_error' ? restarting : unauthorized, code);
    }
    if (socket.readyState !== socket.OPEN) return;
    if (!socketHub.isListening()) return socket.close(SOCKET_CLOSE_CODES.restarting);
    if (socketHub.countConnections(account.id) >= SOCKET_LIMITS.socketsPerAccount) {
      return socket.close(SOCKET_CLOSE_CODES.flooding, 'rate_limited');
    }

    clearTimeout(closeTimer);
    closeTimer = setTimeout(() => socket.terminate(), SOCKET_LIMITS.idleTimeoutMs);
    socketHub.addConnection(socket, account);
    socket.on('message', handleFrame);
    sendFrame({ event: 'ready' });
  }

  async function handleFrame(bytes) {
    // A revoked client can keep sending until it answers the close frame.
    if (socket.readyState !== socket.OPEN) return;
    closeTimer.refresh();
    countFrame();
    if (frameCount > SOCKET_LIMITS.framesBeforeClose) {
      return socket.close(SOCKET_CLOSE_CODES.flooding, 'rate_limited');
    }
    const frame = parseFrame(bytes);
    if (!frame) return socket.close(SOCKET_CLOSE_CODES.malformedFrame, 'invalid');

    try {
      if (frameCount > SOCKET_LIMITS.framesPerWindow) throw new Refusal('rate_limited');
      if (!handlers.has(frame.event)) throw new Refusal('invalid', { field: 'event' });
      const data = await handlers.get(frame.event)(account, frame.data);
      sendFrame({ event: 'ack', id: frame.id, data });
    } catch (error) {
      sendFrame({ event: 'ack', id: frame.id, error: toRefusal(error, services.logger) });
    }
  }

  socket.once('message', authenticate);
  socket.once('close', () => clearTimeout(closeTimer));
}
