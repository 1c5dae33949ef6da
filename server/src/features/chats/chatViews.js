import { LIMITS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { buildReadableCondition } from '../../access/chats.js';
import { buildContactCondition, VIEWER_COLUMNS } from '../../access/profiles.js';
import { queryPage } from '../../database/pagination.js';
import { CARD_COLUMNS, presentCard, presentProfile } from '../profiles/publicProfiles.js';
import { MESSAGE_JSON } from './messages.js';
import { buildUnreadCondition } from './readMarks.js';

/** Joins each chat of `reader` to `viewer`, the reader's side or his ward's, and to `member`. */
const buildChatSource = reader => sql`
  chats
  join profiles viewer on viewer.id = coalesce(${reader.profileId}::uuid, woman_profile_id)
  join profiles member on member.id =
    case when man_profile_id = viewer.id then woman_profile_id else man_profile_id end
  where ${buildReadableCondition(reader)}`;

const selectReadMark = readerId =>
  sql`select read_at from chat_reads where chat_id = chats.id and reader_id = ${readerId}`;

const selectChatViews = reader => sql`
  select chats.id as list_key, chats.created_at as listed_at, chats.state, ended_by,
    ended_by_reader_id, closing_note, is_revealed, man_profile_id, viewer.id as viewer_id,
    viewer.is_suspended or member.is_suspended as is_frozen, member.status, member.is_taken_down,
    ${CARD_COLUMNS}, ${buildContactCondition(VIEWER_COLUMNS)} as is_available,
    (${selectReadMark(reader.id)}) as read_at,
    (${selectReadMark(sql`member.id`)}) as partner_read_at,
    array(select wali_name from wali_links
      where ward_profile_id = woman_profile_id and state = 'active' order by created_at) as wali_names,
    (select ${MESSAGE_JSON} from messages
      where chat_id = chats.id and sent_at = last_sent_at) as last_message,
    (select count(*) from (select from messages
      where chat_id = chats.id and ${buildUnreadCondition(reader.id, sql`chats.id`)}
      limit ${LIMITS.unreadCountMax}) unread) as unread_count
  from ${buildChatSource(reader)}`;

/** Omits the card of a blocked or suspended partner, and also the name of a deleted one. */
function presentPartner(services, row, viewer) {
  const { id, firstName, gender } = row;
  if (row.status === 'deleted' || row.isTakenDown) return { id, isAvailable: false, hasLeft: true };
  if (!row.isAvailable) return { id, firstName, gender, isAvailable: false };
  const revealChatId = row.isRevealed ? row.listKey : null;
  return { ...presentCard(services, row, { ...viewer, revealChatId }), isAvailable: true };
}

const presentChat = (services, reader, row) => ({
  id: row.listKey,
  profileId: row.viewerId,
  partner: presentPartner(services, row, { ownerAccountId: reader.accountId }),
  state: row.state,
  isFrozen: row.isFrozen,
  endedBy: row.endedBy,
  isEndedByReader: row.endedByReaderId === reader.id,
  endedByProfileId: row.endedBy === 'member' ? row.endedByReaderId : null,
  closingNote: row.closingNote,
  revealTo: row.isRevealed ? [row.manProfileId] : [],
  isSupervised: row.waliNames.length > 0,
  // The suitor learns that a wali supervises, but not who he is.
  waliNames: row.viewerId === row.manProfileId ? [] : row.waliNames,
  lastMessage: row.lastMessage,
  unreadCount: row.unreadCount,
  readAt: row.readAt,
  partnerReadAt: row.partnerReadAt,
});

/** Pages are ordered by creation, so that a new message cannot move a chat between them. */
export const listChats = (services, reader, cursor) =>
  queryPage(services, {
    listId: `chats ${reader.id}`,
    cursor,
    query: selectChatViews(reader),
    presentRow: row => presentChat(services, reader, row),
  });

export async function getChat(services, reader, chatId) {
  const row = await services.db.queryRow(sql`${selectChatViews(reader)} and chats.id = ${chatId}`);
  if (!row) throw new Refusal('chat_unavailable');
  return presentChat(services, reader, row);
}

export async function getSuitorProfile(services, wali, chatId) {
  const member = await services.db.queryRow(sql`
    select member.* from ${buildChatSource(wali)}
      and chats.id = ${chatId} and ${buildContactCondition(VIEWER_COLUMNS)}`);
  if (!member) throw new Refusal('profile_unavailable');
  return presentProfile(services, member, { ownerAccountId: wali.accountId });
}
