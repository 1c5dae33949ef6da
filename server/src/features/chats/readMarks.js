import sql from 'sql-template-tag';
import { requireReadableChat } from '../../access/chats.js';
import { publishEvents } from '../../realtime/eventChannel.js';
import { getAudience } from './events.js';

/** The `messages` row was written by someone else, after the read mark of `readerId`. */
export const buildUnreadCondition = (readerId, chatId) => sql`(
  messages.sender_profile_id <> ${readerId}
  and messages.sent_at > coalesce(
    (select read_at from chat_reads where chat_id = ${chatId} and reader_id = ${readerId}),
    '-infinity'))`;

/** A read mark only moves forward. A wali's reaches only his own devices. */
export async function markRead(services, reader, { chatId, readAt }) {
  const chat = await requireReadableChat(services, reader, chatId);
  const mark = await services.db.queryRow(sql`
    insert into chat_reads
    values (${reader.id}, ${chatId}, least(${readAt}::timestamptz, ${chat.lastSentAt}))
    on conflict (chat_id, reader_id) do update
    set read_at = excluded.read_at where chat_reads.read_at < excluded.read_at
    returning *`);
  if (!mark) return;
  const accountIds = reader.isWali ? [reader.accountId] : getAudience(chat);
  await publishEvents(services, [{ accountIds, event: 'chat.read', data: mark }]);
}
