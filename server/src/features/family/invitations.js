import { addDays, getCreatedBy, isSelfRun, LIMITS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccounts } from '../../access/accounts.js';
import { lockOwnProfile } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { buildValues } from '../../database/statements.js';
import { queueEmail } from '../../mail/emails.js';
import { publishAccountUpdate } from '../../realtime/accountEvents.js';
import { consumeRateLimit } from '../../security/rateLimits.js';
import { generateToken, hashToken } from '../../security/tokens.js';
import { findAccount } from '../accounts/accounts.js';

/** A creator invites a profile's subject to confirm it (`consent`) or to run it (`handover`). */
export const INVITATION_KINDS = ['consent', 'handover'];

/** The emails and pages name only the subject's first name and the creator's relation. */
export const describeSubject = profile => ({
  name: profile.firstName,
  context: getCreatedBy(profile.createdFor),
});

export const inviteSubject = withTransaction(
  async (services, ownProfile, { kind, email, language }) => {
    const profile = await lockOwnProfile(services, ownProfile);
    if (isSelfRun(profile)) throw new Refusal('handover_unavailable');
    const creator = await findAccount(services, profile.ownerAccountId);
    if (email === creator.email) throw new Refusal('own_address', { field: 'email' });
    await consumeRateLimit(services, 'invitation', creator.id);

    const token = generateToken();
    const invitation = {
      profileId: profile.id,
      kind,
      email,
      language,
      tokenHash: hashToken(token),
      expiresAt: addDays(services.clock.now(), LIMITS.invitationLifetimeDays),
    };
    await cancelInvitation(services, profile.id, kind);
    await services.db.execute(sql`insert into profile_invitations ${buildValues(invitation)}`);
    await queueEmail(services, {
      to: email,
      language,
      name: kind,
      values: describeSubject(profile),
      path: `/${kind}/${token}`,
    });
  },
);

/** Returns the profile's open invitations, by kind. */
export async function getInvitations({ db, clock }, profileId) {
  const invitations = await db.queryRows(sql`
    select kind, email, language, recipient_account_id is not null as is_accepted
    from profile_invitations where profile_id = ${profileId} and expires_at > ${clock.now()}`);
  return Object.fromEntries(invitations.map(({ kind, ...invitation }) => [kind, invitation]));
}

/** Also tells a recipient who is waiting for the handover. */
export async function cancelInvitation(services, profileId, kind) {
  const invitation = await services.db.queryRow(sql`
    delete from profile_invitations where profile_id = ${profileId} and kind = ${kind}
    returning recipient_account_id`);
  if (invitation?.recipientAccountId) {
    await publishAccountUpdate(services, invitation.recipientAccountId);
  }
}

export async function requireInvitation({ db, clock }, kind, token) {
  const invitation = await db.queryRow(sql`
    select profile_invitations.*, first_name, gender, created_for, owner_account_id
    from profile_invitations join profiles on profiles.id = profile_id
    where token_hash = ${hashToken(token)} and kind = ${kind} and expires_at > ${clock.now()}`);
  if (!invitation) throw new Refusal('link_invalid');
  return invitation;
}

/** Returns the invitation as it is under the lock of the creator's account. */
export async function lockInvitation(services, kind, token) {
  const { ownerAccountId } = await requireInvitation(services, kind, token);
  await lockAccounts(services, [ownerAccountId]);
  return requireInvitation(services, kind, token);
}

/** Emails the creator about what the subject of `invitation` did. */
export async function notifyCreator(services, invitation, name) {
  const { email, language } = await findAccount(services, invitation.ownerAccountId);
  const values = { name: invitation.firstName, context: invitation.gender };
  await queueEmail(services, { to: email, language, name, values, path: '/app/profile' });
}
