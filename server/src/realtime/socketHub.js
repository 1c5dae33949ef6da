import { MINUTE_MS, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { findValidSessionIds, SESSIONS_REVOKED } from '../features/accounts/sessions.js';
import { recordPresence } from '../features/notices/presence.js';
import { listenForEvents } from './eventChannel.js';

const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** Holds this process's authenticated sockets and delivers published events to them. */
export async function startSocketHub(services) {
  const connectionsByAccountId = new Map();

  const getConnections = (accountIds = [...connectionsByAccountId.keys()]) =>
    accountIds.flatMap(accountId => connectionsByAccountId.get(accountId) ?? []);

  function deliverEnvelope({ accountIds, event, data }) {
    const frame = JSON.stringify({ event, data });
    for (const { socket, sessionId } of getConnections(accountIds)) {
      if (event === SESSIONS_REVOKED) {
        if (data.sessionIds.includes(sessionId)) socket.close(SOCKET_CLOSE_CODES.unauthorized);
      } else if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
        socket.terminate();
      } else {
        socket.send(frame);
      }
    }
  }

  async function auditConnections() {
    const connections = getConnections();
    const validIds = await findValidSessionIds(
      services,
      connections.map(connection => connection.sessionId),
    );
    for (const { socket, sessionId } of connections) {
      if (!validIds.has(sessionId)) socket.close(SOCKET_CLOSE_CODES.unauthorized);
    }
    await recordPresence(services, [...connectionsByAccountId.keys()]);
  }

  const listener = await listenForEvents(services, {
    onEnvelopes: envelopes => envelopes.forEach(deliverEnvelope),
    // A client catches up when it reconnects, which recovers the events missed meanwhile.
    onInterrupt() {
      for (const { socket } of getConnections()) socket.close(SOCKET_CLOSE_CODES.restarting);
    },
  });
  const auditTimer = setInterval(() => {
    auditConnections().catch(error => services.logger.warn({ err: error }, 'Socket audit failed'));
  }, MINUTE_MS);

  return {
    isListening: listener.isListening,
    countConnections: accountId => getConnections([accountId]).length,

    addConnection(socket, { id: accountId, sessionId }) {
      connectionsByAccountId.set(accountId, [
        ...getConnections([accountId]),
        { socket, sessionId },
      ]);
      socket.once('close', () => {
        const remaining = getConnections([accountId]).filter(other => other.socket !== socket);
        if (remaining.length > 0) connectionsByAccountId.set(accountId, remaining);
        else connectionsByAccountId.delete(accountId);
      });
    },

    async close() {
      clearInterval(auditTimer);
      await listener.close();
    },
  };
}
