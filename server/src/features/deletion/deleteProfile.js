import { profileDetailsSchema } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { buildParticipantCondition, lockChats } from '../../access/chats.js';
import { lockOwnProfile } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { buildAssignments } from '../../database/statements.js';
import { publishAccountUpdate } from '../../realtime/accountEvents.js';
import { deleteMedia } from '../media/attachments.js';
import { unpublishProfile } from '../profiles/unpublishProfile.js';

const ERASED_FIELDS = [
  ...Object.keys(profileDetailsSchema.fields),
  'ownerAccountId',
  'createdFor',
  'lat',
  'lng',
  'locationSource',
  'photoKeys',
  'photosBlurred',
];

/** Texts stay with the other member. A chat that both have left is deleted. */
async function eraseChatData({ db }, profileId) {
  const isParticipant = buildParticipantCondition([profileId]);
  // When both members leave at once, the lock lets the second one see that the first has left.
  await lockChats({ db }, isParticipant);
  await db.execute(sql`delete from chat_reads where reader_id = ${profileId}`);
  await db.execute(sql`
    update messages set media_key = null, preview_uri = null, waveform = null, duration_sec = null
    where chat_id in (select id from chats where ${isParticipant})
      and sender_profile_id = ${profileId} and media_key is not null`);
  await db.execute(sql`
    delete from chats where ${isParticipant} and not exists (
      select from profiles where id in (woman_profile_id, man_profile_id) and status <> 'deleted')`);
}

export const deleteProfile = withTransaction(async (services, ownProfile, departureReason) => {
  const { db } = services;
  const { id, ownerAccountId } = await lockOwnProfile(services, ownProfile, {
    allowsTakenDown: true,
  });
  await unpublishProfile(services, id);
  await deleteMedia(services, sql`profile_id = ${id}`);

  const isEitherSide = sql`${id} in (from_profile_id, to_profile_id)`;
  await db.execute(sql`delete from likes where ${isEitherSide}`);
  await db.execute(sql`delete from visits where ${isEitherSide}`);
  // The rows stay because the senders' daily limits count them.
  await db.execute(sql`update interests set message = '' where ${isEitherSide}`);
  await db.execute(sql`delete from filters where profile_id = ${id}`);
  await db.execute(sql`delete from profile_activity where profile_id = ${id}`);
  await db.execute(sql`delete from verification_attempts where profile_id = ${id}`);
  await db.execute(sql`delete from wali_links where ward_profile_id = ${id}`);

  const tombstone = {
    ...Object.fromEntries(ERASED_FIELDS.map(name => [name, null])),
    formerAccountId: ownerAccountId,
    departureReason,
  };
  await db.execute(sql`update profiles set ${buildAssignments(tombstone)} where id = ${id}`);
  await eraseChatData(services, id);
  await publishAccountUpdate(services, ownerAccountId);
});
