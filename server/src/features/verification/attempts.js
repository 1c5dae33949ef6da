import { randomInt } from 'node:crypto';
import { addMilliseconds, CHOICES, LIMITS, MINUTE_MS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccounts } from '../../access/accounts.js';
import { lockOwnProfile } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { publishEvent } from '../../realtime/eventChannel.js';
import { assertBelowRateLimit, consumeRateLimit } from '../../security/rateLimits.js';
import { attachMedia, deleteMedia } from '../media/attachments.js';
import { updateProfile } from '../profiles/records.js';

async function lockUnverifiedProfile(services, ownProfile) {
  const profile = await lockOwnProfile(services, ownProfile);
  if (['pending', 'verified'].includes(profile.verification)) {
    throw new Refusal('verification_exists');
  }
  return profile;
}

const findOpenPose = ({ db, clock }, profileId) =>
  db.queryRow(sql`
    select id, pose_code, pose_expires_at from verification_attempts
    where profile_id = ${profileId} and result is null and pose_expires_at > ${clock.now()}`);

const deleteSelfies = (services, profileId) =>
  deleteMedia(services, sql`profile_id = ${profileId} and purpose = 'selfie'`);

/** Repeats an unexpired pose, so that a client cannot retry until one matches an old photo. */
export const issuePose = withTransaction(async (services, ownProfile) => {
  const profile = await lockUnverifiedProfile(services, ownProfile);
  await assertBelowRateLimit(services, 'selfie', profile.id);
  const openPose = await findOpenPose(services, profile.id);
  if (openPose) return openPose;

  const poseCode = CHOICES.pose[randomInt(CHOICES.pose.length)];
  const expiresAt = addMilliseconds(services.clock.now(), LIMITS.poseLifetimeMinutes * MINUTE_MS);
  await services.db.execute(sql`
    delete from verification_attempts where profile_id = ${profile.id} and result is null`);
  return services.db.queryRow(sql`
    insert into verification_attempts (profile_id, pose_code, pose_expires_at)
    values (${profile.id}, ${poseCode}, ${expiresAt}) returning id, pose_code, pose_expires_at`);
});

export const submitSelfie = withTransaction(async (services, ownProfile, selfieKey) => {
  const profile = await lockUnverifiedProfile(services, ownProfile);
  const attempt = await findOpenPose(services, profile.id);
  if (!attempt) throw new Refusal('pose_expired');
  await consumeRateLimit(services, 'selfie', profile.id);
  await attachMedia(services, [selfieKey], {
    accountId: profile.ownerAccountId,
    purpose: 'selfie',
    profileId: profile.id,
  });
  await services.db.execute(sql`
    update verification_attempts
    set result = 'pending', selfie_key = ${selfieKey}, submitted_at = ${services.clock.now()}
    where id = ${attempt.id}`);
  await updateProfile(services, profile.id, { verification: 'pending', rejectReason: null });
});

/** Deleting a pending attempt makes a decision apply only to the photos that the moderator saw. */
export async function resetVerification(services, profileId) {
  await services.db.execute(sql`
    delete from verification_attempts where profile_id = ${profileId} and result = 'pending'`);
  await deleteSelfies(services, profileId);
  await updateProfile(services, profileId, { verification: 'none', rejectReason: null });
}

/** Approves an attempt, or rejects it with `rejectReason`. False when it is no longer pending. */
export const decideVerification = withTransaction(async (services, attemptId, rejectReason) => {
  const { db, clock } = services;
  const profile = await db.queryRow(sql`
    select id, owner_account_id from profiles
    where id = (select profile_id from verification_attempts where id = ${attemptId})`);
  if (!profile) return false;
  await lockAccounts(services, [profile.ownerAccountId]);

  const result = rejectReason ? 'rejected' : 'verified';
  const rowCount = await db.execute(sql`
    update verification_attempts set result = ${result}, selfie_key = null, reviewed_at = ${clock.now()}
    where id = ${attemptId} and result = 'pending'`);
  if (rowCount === 0) return false;

  await deleteSelfies(services, profile.id);
  await updateProfile(services, profile.id, { verification: result, rejectReason });
  await publishEvent(services, profile.ownerAccountId, 'verification.decided', {
    profileId: profile.id,
    result,
  });
  return true;
});
