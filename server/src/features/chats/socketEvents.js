import { chatEventSchema, messageSchema, parseInput, readMarkSchema } from '@rifqa/rules';
import { createReader } from '../../access/chats.js';
import { markRead } from './readMarks.js';
import { createSendQueue } from './sendQueue.js';
import { signalTyping } from './typing.js';

/** Returns the handlers of the events that a client can send, by event name. */
export function createChatEventHandlers(services) {
  const submitMessage = createSendQueue(services);

  return {
    'message.send'(account, data) {
      const { profileId, ...content } = parseInput(messageSchema, data);
      return submitMessage({
        reader: createReader(account.id, profileId),
        draft: { ...content, senderProfileId: profileId },
      });
    },

    'chat.read'(account, data) {
      const { profileId, ...mark } = parseInput(readMarkSchema, data);
      return markRead(services, createReader(account.id, profileId), mark);
    },

    'chat.typing'(account, data) {
      const { profileId, chatId } = parseInput(chatEventSchema, data);
      return signalTyping(services, createReader(account.id, profileId), chatId);
    },
  };
}
