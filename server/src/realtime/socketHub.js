import { MINUTE_MS, Refusal, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { requireAccount } from '../access/accounts.js';
import { findValidSessionIds, SESSIONS_REVOKED } from '../features/accounts/sessions.js';
import { recordPresence } from '../features/notices/presence.js';
import { listenForEvents } from './eventChannel.js';
import { sendFrame } from './frames.js';

/** Holds this process's authenticated sockets and delivers published events to them. */
export async function startSocketHub(services) {
  const connectionsByAccountId = new Map();
  const pendingChecks = new Set();
  let lastFrameAtByAccountId = new Map();

  const getConnections = (accountIds = [...connectionsByAccountId.keys()]) =>
    accountIds.flatMap(accountId => connectionsByAccountId.get(accountId) ?? []);

  function closeSessions(connections, sessionIds) {
    for (const check of pendingChecks) check.revokedIds.push(...sessionIds);
    for (const { socket, sessionId } of connections) {
      if (sessionIds.includes(sessionId)) socket.close(SOCKET_CLOSE_CODES.unauthorized);
    }
  }

  function deliverEnvelope({ accountIds, event, data }) {
    const connections = getConnections(accountIds);
    if (event === SESSIONS_REVOKED) return closeSessions(connections, data.sessionIds);
    const sockets = connections.map(connection => connection.socket);
    sendFrame(sockets, { event, data });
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
    const lastFrames = lastFrameAtByAccountId;
    lastFrameAtByAccountId = new Map();
    await recordPresence(services, [...lastFrames.keys()], [...lastFrames.values()]);
  }

  const listener = await listenForEvents(services, {
    onEnvelopes: envelopes => envelopes.forEach(deliverEnvelope),
    // A client catches up when it reconnects, which recovers the events missed meanwhile.
    onInterrupt() {
      for (const { socket } of getConnections()) socket.close(SOCKET_CLOSE_CODES.restarting);
    },
  });
  const logFailure = error => services.logger.warn({ err: error }, 'Socket bookkeeping failed');
  const auditTimer = setInterval(() => auditConnections().catch(logFailure), MINUTE_MS);

  return {
    countConnections: accountId => getConnections([accountId]).length,

    /** Presence follows frames, because a suspended app's socket stays open until it times out. */
    recordFrame: accountId => lastFrameAtByAccountId.set(accountId, services.clock.now()),

    /** Also refuses a session revoked during the query, when its socket is not yet registered. */
    async checkToken(token) {
      const check = { revokedIds: [] };
      pendingChecks.add(check);
      try {
        const { id, sessionId } = await requireAccount(services, token);
        if (check.revokedIds.includes(sessionId)) throw new Refusal('unauthorized');
        return { id, sessionId };
      } finally {
        pendingChecks.delete(check);
      }
    },

    /** Throws a Refusal if the socket would miss events. */
    addConnection(socket, { id: accountId, sessionId }) {
      if (!listener.isListening()) throw new Refusal('server_error');
      connectionsByAccountId.set(
        accountId,
        getConnections([accountId]).concat({ socket, sessionId }),
      );
      recordPresence(services, [accountId]).catch(logFailure);
      socket.on('close', () => {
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
