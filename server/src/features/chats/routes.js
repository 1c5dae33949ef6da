import { chatEndSchema, messageQuerySchema, pageQuerySchema, revealSchema } from '@rifqa/rules';
import { getRequestReader, requireReadableChat } from '../../access/chats.js';
import { getChat, getSuitorProfile, listChats } from './chatViews.js';
import { endChat, setReveal } from './lifecycle.js';
import { listMessages } from './messages.js';

/** The routes that a member and a wali share. */
async function registerReaderRoutes(app, { services }) {
  app.get('/chats', { schema: { querystring: pageQuerySchema } }, request =>
    listChats(services, getRequestReader(request), request.query.cursor),
  );

  app.get('/chats/:chatId', request =>
    getChat(services, getRequestReader(request), request.params.chatId),
  );

  app.get(
    '/chats/:chatId/messages',
    { schema: { querystring: messageQuerySchema } },
    async request => {
      const { chatId } = request.params;
      await requireReadableChat(services, getRequestReader(request), chatId);
      return listMessages(services, chatId, request.query);
    },
  );

  app.post('/chats/:chatId/end', { schema: { body: chatEndSchema } }, request =>
    endChat(services, getRequestReader(request), { ...request.body, ...request.params }),
  );
}

export async function registerChatRoutes(app, { services }) {
  app.register(registerReaderRoutes, { services, prefix: '/profiles/:profileId' });
  app.register(registerReaderRoutes, { services, prefix: '/wali' });

  app.put(
    '/profiles/:profileId/chats/:chatId/reveal',
    { schema: { body: revealSchema } },
    request =>
      setReveal(services, getRequestReader(request), { ...request.body, ...request.params }),
  );

  app.get('/wali/chats/:chatId/suitor', request =>
    getSuitorProfile(services, getRequestReader(request), request.params.chatId),
  );
}
