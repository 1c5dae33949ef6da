import { MEDIA_PURPOSES_BY_MESSAGE_TYPE, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { assertIsMember, assertIsOpen, tryLockChats } from '../../access/chats.js';
import { withTransaction } from '../../database/database.js';
import { attachMedia } from '../media/attachments.js';
import { createNextMessage, insertMessages, MESSAGE_JSON } from './messages.js';

/** The result of a request that was skipped because another transaction has locked its chat. */
export const CHAT_BUSY = Symbol('CHAT_BUSY');

const getIdempotencyKey = ({ chatId, senderProfileId, clientId }) =>
  `${chatId} ${senderProfileId} ${clientId}`;

async function findStoredMessages({ db }, drafts) {
  const getColumn = name => drafts.map(draft => draft[name]);
  const rows = await db.queryRows(sql`
    select ${MESSAGE_JSON} as message
    from unnest(${getColumn('chatId')}::uuid[], ${getColumn('senderProfileId')}::uuid[],
      ${getColumn('clientId')}::uuid[]) as draft (chat_id, sender_profile_id, client_id)
    join messages using (chat_id, sender_profile_id, client_id)`);
  return new Map(rows.map(({ message }) => [getIdempotencyKey(message), message]));
}

async function attachMessageMedia(services, { reader, draft }) {
  const [media] = await attachMedia(services, [draft.mediaKey], {
    accountId: reader.accountId,
    purpose: MEDIA_PURPOSES_BY_MESSAGE_TYPE[draft.type],
    profileId: reader.profileId,
    chatId: draft.chatId,
  });
  return draft.type === 'voice'
    ? { durationSec: media.durationSec }
    : { previewUri: media.previewUri };
}

/**
 * Writes a batch of `{reader, draft}` requests in one transaction.
 * Returns, for each one, its message, its Refusal or CHAT_BUSY. A repeated request gives the message
 * that it first made.
 */
export const sendMessages = withTransaction(async (services, requests) => {
  const drafts = requests.map(request => request.draft);
  const { chats, busyIds } = await tryLockChats(
    services,
    drafts.map(draft => draft.chatId),
  );
  const chatsById = new Map(chats.map(chat => [chat.id, chat]));
  const messagesByKey = await findStoredMessages(
    services,
    drafts.filter(draft => chatsById.has(draft.chatId)),
  );
  const newEntries = [];

  async function acceptRequest({ reader, draft }) {
    if (busyIds.has(draft.chatId)) return CHAT_BUSY;
    const chat = chatsById.get(draft.chatId);
    assertIsMember(chat, reader);
    const key = getIdempotencyKey(draft);
    if (messagesByKey.has(key)) return messagesByKey.get(key);
    assertIsOpen(chat);

    const mediaFields = draft.mediaKey && (await attachMessageMedia(services, { reader, draft }));
    const message = createNextMessage(services, chat, { ...draft, ...mediaFields });
    messagesByKey.set(key, message);
    newEntries.push({ chat, message });
    return message;
  }

  const results = [];
  for (const request of requests) {
    try {
      results.push(await acceptRequest(request));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      results.push(error);
    }
  }
  await insertMessages(services, newEntries);
  return results;
});
