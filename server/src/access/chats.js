import { Refusal, WALI_SCOPE } from '@rifqa/rules';
import sql from 'sql-template-tag';

/** A reader is one of a chat's two profiles or, without a `profileId`, a wali's account. */
export const createReader = (accountId, profileId) => ({
  accountId,
  profileId,
  id: profileId ?? accountId,
  scope: profileId ?? WALI_SCOPE,
  isWali: !profileId,
});

export const getRequestReader = ({ account, profile }) => createReader(account.id, profile?.id);

export const selectWardIds = accountId => sql`
  select ward_profile_id from wali_links where wali_account_id = ${accountId} and state = 'active'`;

/** The `chats` row has one of `profileIds` on either side. */
export const buildParticipantCondition = profileIds =>
  sql`(chats.woman_profile_id = any(${profileIds}) or chats.man_profile_id = any(${profileIds}))`;

/** `reader` may read the `chats` row. The caller has checked that the account owns the profile. */
export const buildReadableCondition = reader =>
  reader.isWali
    ? sql`chats.woman_profile_id in (${selectWardIds(reader.accountId)})`
    : buildParticipantCondition([reader.profileId]);

/** Returns the chats that match `condition`, each with `isFrozen` and its current `readers`. */
export async function findChats({ db }, condition) {
  const rows = await db.queryRows(sql`
    select chats.id, chats.state, chats.is_revealed, chats.last_sequence, chats.last_sent_at,
      chats.woman_profile_id, woman.owner_account_id as woman_account_id,
      chats.man_profile_id, man.owner_account_id as man_account_id,
      woman.is_suspended or man.is_suspended as is_frozen,
      array(select wali_account_id from wali_links
        where ward_profile_id = woman.id and state = 'active') as wali_account_ids
    from chats
    join profiles woman on woman.id = chats.woman_profile_id
    join profiles man on man.id = chats.man_profile_id
    where ${condition}`);

  return rows.map(chat => ({
    ...chat,
    readers: [
      createReader(chat.womanAccountId, chat.womanProfileId),
      createReader(chat.manAccountId, chat.manProfileId),
      ...chat.waliAccountIds.map(accountId => createReader(accountId)),
    ].filter(reader => reader.accountId),
  }));
}

/**
 * Like `findChats`, under a row lock. The readers are selected by a second statement, whose
 * snapshot includes any revocation or handover that held the lock before.
 */
export async function lockChats(services, condition) {
  const rows = await services.db.queryRows(sql`
    select id from chats where ${condition} order by id for no key update`);
  return findChats(services, sql`chats.id = any(${rows.map(row => row.id)})`);
}

/** Like `lockChats`, without waiting: `busyIds` are the chats that another transaction has locked. */
export async function tryLockChats(services, chatIds) {
  const rows = await services.db.queryRows(sql`
    select id, not exists (select from chats unlocked where unlocked.id = chats.id
      for no key update skip locked) as is_busy
    from chats where id = any(${chatIds})`);
  const lockedIds = rows.filter(row => !row.isBusy).map(row => row.id);
  return {
    chats: await findChats(services, sql`chats.id = any(${lockedIds})`),
    busyIds: new Set(rows.filter(row => row.isBusy).map(row => row.id)),
  };
}

export function assertCanRead(chat, { accountId, scope }) {
  const isSameReader = reader => reader.accountId === accountId && reader.scope === scope;
  if (!chat?.readers.some(isSameReader)) throw new Refusal('chat_unavailable');
}

export function assertIsMember(chat, reader) {
  const isOnlyWali =
    chat?.waliAccountIds.includes(reader.accountId) &&
    (reader.isWali || ![chat.womanAccountId, chat.manAccountId].includes(reader.accountId));
  if (isOnlyWali) throw new Refusal('wali_read_only');
  assertCanRead(chat, reader);
}

export function assertIsOpen(chat) {
  if (chat.state === 'ended') throw new Refusal('chat_ended');
  if (chat.isFrozen) throw new Refusal('chat_frozen');
}

export async function requireReadableChat(services, reader, chatId) {
  const [chat] = await findChats(services, sql`chats.id = ${chatId}`);
  assertCanRead(chat, reader);
  return chat;
}

/** For a wali, the partner is the suitor. */
export const getPartnerId = (chat, reader) =>
  reader.profileId === chat.manProfileId ? chat.womanProfileId : chat.manProfileId;
