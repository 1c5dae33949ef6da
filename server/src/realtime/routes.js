import websocket from '@fastify/websocket';
import { SOCKET_PATH } from '@rifqa/rules';
import { createChatEventHandlers } from '../features/chats/socketEvents.js';
import { PUBLIC } from '../http/authorize.js';
import { serveConnection } from './connection.js';

const MAX_FRAME_BYTES = 32 * 1024;

export async function registerSocketRoute(app, { services, socketHub }) {
  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  const handlers = new Map(
    Object.entries({ ping: () => ({}), ...createChatEventHandlers(services) }),
  );

  // The first frame authenticates the socket, which keeps the token out of the URL.
  app.get(SOCKET_PATH, { ...PUBLIC, websocket: true }, socket =>
    serveConnection(socket, { services, socketHub, handlers }),
  );
}
