import { ServerResponse } from 'node:http';
import { Refusal, SOCKET_CLOSE_CODES, SOCKET_PATH } from '@rifqa/rules';
import { WebSocketServer } from 'ws';
import { createChatEventHandlers } from '../features/chats/socketEvents.js';
import { PUBLIC } from '../http/authorize.js';
import { serveConnection, SOCKET_LIMITS } from './connection.js';

/**
 * Serves sockets with `ws` itself. @fastify/websocket keeps a request and a reply alive for as long
 * as their socket is open, which doubles the memory of an idle socket.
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
  const headsByRequest = new WeakMap();
  // An `error` event without a listener would end the process. The socket closes by itself.
  const logSocketError = error => services.logger.debug({ err: error }, 'Socket failed');

  function serveSocket(socket) {
    socket.on('error', logSocketError);
    serveConnection(socket, { services, socketHub, handlers });
  }

  /** Passes an upgrade through Fastify, so that its hooks and rate limit apply. */
  function routeUpgrade(request, tcpSocket, head) {
    tcpSocket.on('error', logSocketError);
    const response = new ServerResponse(request);
    try {
      response.assignSocket(tcpSocket);
    } catch (error) {
      // The connection is still answering a pipelined request.
      return tcpSocket.destroy(error);
    }
    // An HTTP answer refuses the upgrade, and Node no longer manages this connection.
    response.on('finish', () => tcpSocket.destroy());
    headsByRequest.set(request, head);
    app.routing(request, response);
  }

  // The first frame authenticates the socket, which keeps the token out of the URL.
  app.get(SOCKET_PATH, PUBLIC, ({ raw: request }, reply) => {
    if (!headsByRequest.has(request)) throw new Refusal('not_found');
    reply.hijack();
    reply.raw.detachSocket(request.socket);
    socketServer.handleUpgrade(request, request.socket, headsByRequest.get(request), serveSocket);
  });

  app.server.on('upgrade', routeUpgrade);
  app.addHook('preClose', async () => {
    socketServer.close();
    for (const socket of socketServer.clients) socket.close(SOCKET_CLOSE_CODES.restarting);
  });
}
