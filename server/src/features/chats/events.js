import { buildParticipantCondition, findChats } from '../../access/chats.js';
import { publishEvents } from '../../realtime/eventChannel.js';

export const getAudience = chat => [...new Set(chat.readers.map(reader => reader.accountId))];

/** Tells each reader to fetch the chat again, since each one is shown a different view of it. */
export const publishChatUpdates = (services, chats, event = 'chat.updated') =>
  publishEvents(
    services,
    chats.flatMap(chat =>
      chat.readers.map(({ accountId, scope }) => ({
        accountIds: [accountId],
        event,
        data: { chatId: chat.id, scope },
      })),
    ),
  );

export async function publishProfileChats(services, profileIds) {
  await publishChatUpdates(
    services,
    await findChats(services, buildParticipantCondition(profileIds)),
  );
}
