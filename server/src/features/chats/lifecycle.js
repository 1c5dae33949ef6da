import { addMilliseconds, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { assertCanRead, assertIsMember, assertIsOpen, lockChats } from '../../access/chats.js';
import { withTransaction } from '../../database/database.js';
import { notifyWalisOfChat } from '../notices/waliNotices.js';
import { publishChatUpdates } from './events.js';
import { createNextMessage, insertMessages } from './messages.js';

/** Opens the chat of two profiles with the messages of their accepted `interests`. */
export async function openChat(services, profiles, interests) {
  const woman = profiles.find(profile => profile.gender === 'female');
  const man = profiles.find(profile => profile.gender === 'male');
  const now = services.clock.now();
  const { id } = await services.db.queryRow(sql`
    insert into chats (woman_profile_id, man_profile_id, last_sent_at, created_at)
    values (${woman.id}, ${man.id}, ${addMilliseconds(now, -1)}, ${now}) returning id`);

  const [chat] = await lockChats(services, sql`id = ${id}`);
  const entries = interests.map(({ fromProfileId, message: text }) => ({
    chat,
    message: createNextMessage(services, chat, {
      type: 'text',
      senderProfileId: fromProfileId,
      text,
    }),
  }));
  await insertMessages(services, entries);
  await publishChatUpdates(services, [chat]);
  await notifyWalisOfChat(services, woman);
  return id;
}

/** Adds a line that the app translates as `chat.notices.<notice>` to each matching open chat. */
export async function addNotice(services, condition, notice) {
  const chats = await lockChats(services, condition);
  const entries = chats
    .filter(chat => chat.state === 'active')
    .map(chat => ({
      chat,
      message: createNextMessage(services, chat, { type: 'notice', notice }),
    }));
  await insertMessages(services, entries);
  await publishChatUpdates(services, chats);
}

/** Ends the matching open chats, which also takes back their reveals. */
export async function endChats(services, condition, { reader, closingNote } = {}) {
  const chats = await lockChats(services, sql`state = 'active' and (${condition})`);
  await services.db.execute(sql`
    update chats
    set state = 'ended', is_revealed = false, ended_by = ${reader?.isWali ? 'wali' : 'member'},
      ended_by_reader_id = ${reader?.id}, closing_note = ${closingNote}
    where id = any(${chats.map(chat => chat.id)})`);
  await publishChatUpdates(services, chats, 'chat.ended');
}

export const endChat = withTransaction(async (services, reader, { chatId, closingNote }) => {
  const [chat] = await lockChats(services, sql`id = ${chatId}`);
  assertCanRead(chat, reader);
  if (reader.isWali && closingNote) throw new Refusal('wali_read_only');
  await endChats(services, sql`id = ${chatId}`, { reader, closingNote });
});

export const setReveal = withTransaction(async (services, reader, { chatId, isRevealed }) => {
  const [chat] = await lockChats(services, sql`id = ${chatId}`);
  assertIsMember(chat, reader);
  if (reader.profileId !== chat.womanProfileId) throw new Refusal('women_only');
  if (isRevealed) assertIsOpen(chat);
  await services.db.execute(sql`update chats set is_revealed = ${isRevealed} where id = ${chatId}`);
  await publishChatUpdates(services, [chat]);
});
