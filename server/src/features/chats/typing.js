import { assertIsMember, assertIsOpen, requireReadableChat } from '../../access/chats.js';
import { publishEvents } from '../../realtime/eventChannel.js';

export async function signalTyping(services, reader, chatId) {
  const chat = await requireReadableChat(services, reader, chatId);
  assertIsMember(chat, reader);
  assertIsOpen(chat);
  const accountIds = [chat.womanAccountId, chat.manAccountId].filter(id => id !== reader.accountId);
  const data = { chatId, profileId: reader.profileId };
  await publishEvents(services, [{ accountIds, event: 'chat.typing', data }]);
}
