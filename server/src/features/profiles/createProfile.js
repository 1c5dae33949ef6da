import { isSelfRun, LIMITS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccount } from '../../access/accounts.js';
import { withTransaction } from '../../database/database.js';
import { buildValues } from '../../database/statements.js';
import { publishAccountUpdate } from '../../realtime/accountEvents.js';
import { consumeRateLimit } from '../../security/rateLimits.js';
import { attachMedia } from '../media/attachments.js';
import { inviteWali } from '../wali/invitations.js';
import { resolvePosition } from './position.js';

/** The caller holds the account's lock. */
export async function assertCanOwnProfile({ db }, accountId, profile) {
  const ownProfiles = await db.queryRows(sql`
    select created_for, is_handed_over from profiles where owner_account_id = ${accountId}`);
  if (ownProfiles.length >= LIMITS.profilesPerAccount) throw new Refusal('profile_limit');
  if (isSelfRun(profile) && ownProfiles.some(isSelfRun)) {
    throw new Refusal('self_profile_exists', { field: 'createdFor' });
  }
}

/** A repeat of a request whose response was lost names photos that its profile already has. */
const findCreatedProfile = ({ db }, accountId, { photoKeys, firstName, createdFor }) =>
  db.queryRow(sql`
    select id from profiles
    where owner_account_id = ${accountId} and photo_keys = ${photoKeys}
      and first_name = ${firstName} and created_for = ${createdFor}`);

/** Publishes a profile from the wizard's answers, and returns its id. */
export const createProfile = withTransaction(async (services, account, answers) => {
  if (account.role === 'wali') throw new Refusal('wali_read_only');
  const { suspensionReason } = await lockAccount(services, account.id);
  if (suspensionReason) throw new Refusal('account_suspended');
  const createdProfile = await findCreatedProfile(services, account.id, answers);
  if (createdProfile) return createdProfile.id;
  await assertCanOwnProfile(services, account.id, answers);
  await consumeRateLimit(services, 'profileCreation', account.id);

  const { position, wali, subjectAgrees, ...fields } = answers;
  const record = {
    ...fields,
    ...resolvePosition(position, fields.city),
    photosBlurred: fields.photosBlurred ?? fields.gender === 'female',
    ownerAccountId: account.id,
    createdAt: services.clock.now(),
  };
  const profile = await services.db.queryRow(sql`
    insert into profiles ${buildValues(record)} returning *`);
  await services.db.execute(sql`
    insert into profile_activity values (${profile.id}, ${record.createdAt})`);
  await attachMedia(services, fields.photoKeys, {
    accountId: account.id,
    purpose: 'profile_photo',
    profileId: profile.id,
  });
  if (wali) await inviteWali(services, profile, wali);
  await publishAccountUpdate(services, account.id);
  return profile.id;
});
