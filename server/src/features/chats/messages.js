import { randomUUID } from 'node:crypto';
import { LIMITS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { publishEvents } from '../../realtime/eventChannel.js';
import { getAudience } from './events.js';

/** The `messages` row in the shape that clients receive. */
export const MESSAGE_JSON = sql`json_strip_nulls(json_build_object(
  'id', messages.id, 'chatId', messages.chat_id, 'sequence', sequence,
  'senderProfileId', sender_profile_id, 'clientId', client_id, 'type', type, 'text', text,
  'notice', notice, 'mediaKey', media_key, 'previewUri', preview_uri, 'durationSec', duration_sec,
  'waveform', waveform,
  'sentAt', to_char(sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))`;

/** Makes `content` the next message of a locked `chat`, whose counters it advances. */
export function createNextMessage({ clock }, chat, content) {
  chat.lastSequence += 1;
  chat.lastSentAt = new Date(Math.max(clock.now().getTime(), chat.lastSentAt.getTime() + 1));
  return {
    ...content,
    id: randomUUID(),
    chatId: chat.id,
    sequence: chat.lastSequence,
    sentAt: chat.lastSentAt.toISOString(),
  };
}

/** Stores and publishes `{chat, message}` entries. The caller holds the locks on their chats. */
export async function insertMessages(services, entries) {
  if (entries.length === 0) return;
  await services.db.execute(sql`
    with inserted as (
      insert into messages (id, chat_id, sequence, sender_profile_id, client_id, type, text, notice,
        media_key, preview_uri, duration_sec, waveform, sent_at)
      select * from json_to_recordset(${JSON.stringify(entries.map(entry => entry.message))}) as (
        id uuid, "chatId" uuid, sequence integer, "senderProfileId" uuid, "clientId" uuid,
        type text, text text, notice text, "mediaKey" uuid, "previewUri" text,
        "durationSec" smallint, waveform smallint[], "sentAt" timestamptz)
      returning chat_id, sequence, sent_at
    )
    update chats set last_sequence = latest.sequence, last_sent_at = latest.sent_at
    from (select chat_id, max(sequence) as sequence, max(sent_at) as sent_at
      from inserted group by chat_id) latest
    where chats.id = latest.chat_id`);

  await publishEvents(
    services,
    entries.map(({ chat, message }) => ({
      accountIds: getAudience(chat),
      event: 'message.new',
      data: message,
    })),
  );
}

/** Returns one page, oldest first: the messages just `after` a time, or the last `before` one. */
export async function listMessages({ db }, chatId, { before, after }) {
  // The planner assumes an average thread, and with a constant limit it reads and sorts all of it.
  // The subquery hides the limit, so it follows the index and stops at the end of the page.
  const rows = await db.queryRows(sql`
    select ${MESSAGE_JSON} as message from messages
    where chat_id = ${chatId} and sent_at > ${after ?? '-infinity'} and sent_at < ${before ?? 'infinity'}
    order by sent_at ${after ? sql`asc` : sql`desc`}
    limit (select ${LIMITS.messagePageSize + 1}::integer)`);
  const messages = rows.slice(0, LIMITS.messagePageSize).map(row => row.message);
  return { items: after ? messages : messages.reverse(), hasMore: rows.length > messages.length };
}
