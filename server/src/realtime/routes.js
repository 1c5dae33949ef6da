import { STATUS_CODES } from 'node:http';
import { SOCKET_CLOSE_CODES, SOCKET_PATH } from '@rifqa/rules';
import { WebSocketServer } from 'ws';
import { createChatEventHandlers } from '../features/chats/socketEvents.js';
import { PUBLIC } from '../http/authorize.js';
import { serveConnection, SOCKET_LIMITS } from './connection.js';

const UPGRADE_REQUIRED = 426;

/**
 * Serves sockets with `ws` itself. @fastify/websocket keeps a request and a reply alive for as long
 * as their socket is open, which more than doubles the memory of an idle socket.
 */
export async function registerSocketRoute(app, { services, socketHub }) {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: SOCKET_LIMITS.frameBytes,
  });
  const handlers = new Map(
    Object.entries({ ping: () => ({}), ...createChatEventHandlers(services) }),
  );
  // An `error` event without a listener would end the process. The socket closes by itself.
  const logSocketError = error => services.logger.debug({ err: error }, 'Socket failed');

  function serveSocket(socket) {
    socket.on('error', logSocketError);
    serveConnection(socket, { services, socketHub, handlers });
  }

  // The first frame authenticates the socket, which keeps the token out of the URL.
  app.get(SOCKET_PATH, PUBLIC, (request, reply) =>
    reply.code(UPGRADE_REQUIRED).header('upgrade', 'websocket').send(),
  );

  async function handleUpgrade(request, tcpSocket, head) {
    tcpSocket.on('error', logSocketError);
    // An upgrade bypasses Fastify's hooks, so a plain request from its address takes the rate limit.
    const { statusCode } = await app.inject({
      url: SOCKET_PATH,
      headers: request.headers,
      remoteAddress: tcpSocket.remoteAddress,
    });
    if (statusCode !== UPGRADE_REQUIRED) {
      tcpSocket.write(`HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\n\r\n`);
      return tcpSocket.destroySoon();
    }
    tcpSocket.off('error', logSocketError);
    socketServer.handleUpgrade(request, tcpSocket, head, serveSocket);
  }

  app.server.on('upgrade', (request, tcpSocket, head) =>
    handleUpgrade(request, tcpSocket, head).catch(error => tcpSocket.destroy(error)),
  );
  app.addHook('preClose', async () => {
    socketServer.close();
    for (const socket of socketServer.clients) socket.close(SOCKET_CLOSE_CODES.restarting);
  });
}
