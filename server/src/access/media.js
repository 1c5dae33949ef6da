import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { findChats, selectWardIds } from './chats.js';
import { buildContactCondition, buildVisibleCondition, VIEWER_COLUMNS } from './profiles.js';

/** Others see a blurred member's clear photos only through a chat in which she revealed them. */
export const canSeeClearPhotos = (member, isRevealed) => !member.photosBlurred || isRevealed;

async function getProfilePhotoAccess({ db }, media, { accountId, chatId }) {
  const member = await db.queryRow(sql`
    select member.photos_blurred,
      exists (select from chats join profiles man on man.id = chats.man_profile_id
        where chats.id = ${chatId} and chats.is_revealed and chats.woman_profile_id = member.id
          and man.owner_account_id = ${accountId}) as is_revealed
    from profiles member
    where member.id = ${media.profileId} and (
      exists (select from profiles viewer
        where viewer.owner_account_id = ${accountId} and not viewer.is_taken_down
          and ${buildVisibleCondition(VIEWER_COLUMNS)})
      -- A wali sees the suitors in his wards' chats.
      or exists (select from chats join profiles viewer on viewer.id = chats.woman_profile_id
        where chats.man_profile_id = member.id and viewer.id in (${selectWardIds(accountId)})
          and ${buildContactCondition(VIEWER_COLUMNS)}))`);
  if (!member) return 'none';
  return canSeeClearPhotos(member, member.isRevealed) ? 'clear' : 'blurred';
}

async function getAccess(services, media, request) {
  if (media.purpose === 'selfie' || media.purpose === 'evidence') return 'none';
  if (media.ownerAccountId === request.accountId) return 'clear';
  if (media.purpose === 'profile_photo') return getProfilePhotoAccess(services, media, request);
  const [chat] = await findChats(services, sql`chats.id = ${media.chatId}`);
  return chat?.readers.some(reader => reader.accountId === request.accountId) ? 'clear' : 'none';
}

/** Returns the media with `isClear`. `chatId` names the chat whose reveal the request relies on. */
export async function requireViewableMedia(services, { key, accountId, chatId = null }) {
  const media = await services.db.queryRow(sql`
    select key, purpose, owner_account_id, profile_id, chat_id, content_type from media
    where key = ${key}
      and exists (select from accounts where id = ${accountId} and suspension_reason is null)`);
  const access = media ? await getAccess(services, media, { accountId, chatId }) : 'none';
  if (access === 'none') throw new Refusal('media_unavailable');
  return { ...media, isClear: access === 'clear' };
}
