import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockOwnProfile } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { publishProfileChange } from '../../realtime/accountEvents.js';
import { consumeRateLimit } from '../../security/rateLimits.js';
import { publishProfileChats } from '../chats/events.js';
import { attachMedia, deleteMedia } from '../media/attachments.js';
import { resetVerification } from '../verification/attempts.js';
import { isSamePosition, resolvePosition } from './position.js';
import { updateProfile } from './records.js';

export const editDetails = withTransaction(async (services, ownProfile, details) => {
  const profile = await lockOwnProfile(services, ownProfile);
  if (details.gender !== profile.gender) throw new Refusal('gender_mismatch', { field: 'gender' });
  if (!isSamePosition(details.city, profile.city)) {
    await consumeRateLimit(services, 'position', profile.id);
  }
  const devicePosition = profile.locationSource === 'device' ? profile : null;
  await updateProfile(services, profile.id, {
    ...details,
    ...resolvePosition(devicePosition, details.city),
  });
  await publishProfileChats(services, [profile.id]);
});

/** Sets the photos and their order. Any change but a reordering resets verification. */
export const setPhotos = withTransaction(async (services, ownProfile, photoKeys) => {
  const profile = await lockOwnProfile(services, ownProfile, { allowsTakenDown: true });
  const addedKeys = photoKeys.filter(key => !profile.photoKeys.includes(key));
  const removedKeys = profile.photoKeys.filter(key => !photoKeys.includes(key));

  await attachMedia(services, addedKeys, {
    accountId: profile.ownerAccountId,
    purpose: 'profile_photo',
    profileId: profile.id,
  });
  await deleteMedia(services, sql`key = any(${removedKeys})`);
  if (addedKeys.length > 0 || removedKeys.length > 0) await resetVerification(services, profile.id);
  await updateProfile(services, profile.id, { photoKeys });
  await publishProfileChats(services, [profile.id]);
});

export const setVisibility = withTransaction(async (services, ownProfile, changes) => {
  const profile = await lockOwnProfile(services, ownProfile);
  const { photosBlurred = profile.photosBlurred, isPaused = profile.isPaused } = changes;
  if (photosBlurred && profile.gender !== 'female') {
    throw new Refusal('women_only', { field: 'photosBlurred' });
  }
  await updateProfile(services, profile.id, { photosBlurred, isPaused });
  if (photosBlurred === profile.photosBlurred) return;

  // Blurring is broadcast to every socket. Limiting the reverse bounds that and never refuses privacy.
  if (photosBlurred) await publishProfileChange(services, profile.id);
  else await consumeRateLimit(services, 'unblur', profile.id);

  // Blurring again must hide her from everyone, so no earlier reveal may survive the change.
  await services.db.execute(sql`
    update chats set is_revealed = false where woman_profile_id = ${profile.id} and is_revealed`);
  await publishProfileChats(services, [profile.id]);
});
