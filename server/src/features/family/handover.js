import { addDays, LIMITS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccounts } from '../../access/accounts.js';
import { buildParticipantCondition, lockChats } from '../../access/chats.js';
import { buildUnblockedCondition, lockOwnProfile } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { publishAccountUpdate } from '../../realtime/accountEvents.js';
import { addNotice, endChats } from '../chats/lifecycle.js';
import { cancelInterests } from '../interests/states.js';
import { assertCanOwnProfile } from '../profiles/createProfile.js';
import { resolvePosition } from '../profiles/position.js';
import { updateProfile } from '../profiles/records.js';
import { copyProfileBlocks } from '../safety/blocks.js';
import { endWaliLinks } from '../wali/links.js';
import { lockInvitation, notifyCreator } from './invitations.js';

const HANDED_OVER = { isHandedOver: true, isConfirmed: true };

/** Records the recipient. The profile moves only when the creator confirms that recipient. */
export const acceptHandover = withTransaction(async (services, token, recipientId) => {
  const invitation = await lockInvitation(services, 'handover', token);
  await assertCanOwnProfile(services, recipientId, HANDED_OVER);
  await services.db.execute(sql`
    update profile_invitations
    set token_hash = null, recipient_account_id = ${recipientId},
      expires_at = ${addDays(services.clock.now(), LIMITS.invitationLifetimeDays)}
    where token_hash = ${invitation.tokenHash}`);
  await notifyCreator(services, invitation, 'handoverAccepted');
  await publishAccountUpdate(services, invitation.ownerAccountId);
  await publishAccountUpdate(services, recipientId);
});

export const findAwaitedHandovers = ({ db, clock }, accountId) =>
  db.queryRows(sql`
    select first_name from profile_invitations join profiles on profiles.id = profile_id
    where recipient_account_id = ${accountId} and expires_at > ${clock.now()}`);

async function requireRecipient({ db, clock }, profileId, email) {
  const recipient = await db.queryRow(sql`
    select accounts.id, accounts.email
    from profile_invitations join accounts on accounts.id = recipient_account_id
    where profile_id = ${profileId} and accounts.email = ${email} and expires_at > ${clock.now()}
      and suspension_reason is null`);
  if (!recipient) throw new Refusal('handover_unavailable');
  return recipient;
}

/** The recipient's own profiles, and the accounts blocked with theirs, cannot stay in contact. */
async function endForbiddenContacts(services, profileId, recipientId) {
  const buildForbiddenPair = (firstColumn, secondColumn) => sql`
    ${profileId} in (${firstColumn}, ${secondColumn}) and exists (
      select from profiles member
      where member.id in (${firstColumn}, ${secondColumn}) and member.id <> ${profileId}
        and not ${buildUnblockedCondition({ ownerAccountId: recipientId })})`;
  await cancelInterests(services, buildForbiddenPair(sql`from_profile_id`, sql`to_profile_id`));
  await endChats(services, buildForbiddenPair(sql`woman_profile_id`, sql`man_profile_id`));
}

/** `email` is the recipient whom the creator was shown. */
export const confirmHandover = withTransaction(async (services, { creator, ownProfile, email }) => {
  const { db } = services;
  const { id: recipientId } = await requireRecipient(services, ownProfile.id, email);
  await lockAccounts(services, [creator.id, recipientId]);
  await requireRecipient(services, ownProfile.id, email);
  const { id: profileId, city } = await lockOwnProfile(services, ownProfile);
  await assertCanOwnProfile(services, recipientId, HANDED_OVER);
  // Keeps the creator from attaching chat media after the profile's media has moved.
  await lockChats(services, buildParticipantCondition([profileId]));

  await db.execute(sql`update accounts set role = 'member' where id = ${recipientId}`);
  await db.execute(
    sql`update media set owner_account_id = ${recipientId} where profile_id = ${profileId}`,
  );
  await db.execute(sql`delete from profile_invitations where profile_id = ${profileId}`);
  await copyProfileBlocks(services, profileId, recipientId);
  // The stored position may be that of the creator's phone.
  await updateProfile(services, profileId, {
    ...HANDED_OVER,
    ...resolvePosition(null, city),
    ownerAccountId: recipientId,
  });
  await publishAccountUpdate(services, creator.id);

  await endForbiddenContacts(services, profileId, recipientId);
  await endWaliLinks(
    services,
    sql`ward_profile_id = ${profileId} and wali_email in (${creator.email}, ${email})`,
    'revoked',
  );
  await addNotice(services, buildParticipantCondition([profileId]), 'handed_over');
});
