import { addDays, isSelfRun, LIMITS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockOwnProfile } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { buildAssignments, buildValues } from '../../database/statements.js';
import { queueEmail } from '../../mail/emails.js';
import { consumeRateLimit } from '../../security/rateLimits.js';
import { generateToken, hashToken } from '../../security/tokens.js';
import { findAccount } from '../accounts/accounts.js';
import { publishProfileChats } from '../chats/events.js';
import { addNotice } from '../chats/lifecycle.js';
import { countWalis, lockWardAccounts, publishLinkChange } from './links.js';

async function assertCanInvite(services, ward, email) {
  if (ward.gender !== 'female') throw new Refusal('women_only');
  const owner = await findAccount(services, ward.ownerAccountId);
  if (isSelfRun(ward) && email === owner.email) {
    throw new Refusal('own_address', { field: 'email' });
  }

  const links = await services.db.queryRows(sql`
    select wali_email, state from wali_links
    where ward_profile_id = ${ward.id}
      and (state = 'active' or (state = 'invited' and expires_at > ${services.clock.now()}))`);
  if (links.some(link => link.waliEmail === email && link.state === 'active')) {
    throw new Refusal('wali_exists', { field: 'email' });
  }
  if (links.filter(link => link.waliEmail !== email).length >= LIMITS.walisPerProfile) {
    throw new Refusal('wali_limit');
  }
}

/** Inviting an address again replaces its earlier invitation, which is how one is resent. */
export const inviteWali = withTransaction(async (services, profile, { name, email, language }) => {
  const ward = await lockOwnProfile(services, profile);
  await assertCanInvite(services, ward, email);
  await consumeRateLimit(services, 'invitation', ward.ownerAccountId);

  const token = generateToken();
  const invitation = {
    waliName: name,
    language,
    state: 'invited',
    waliAccountId: null,
    endReason: null,
    tokenHash: hashToken(token),
    createdAt: services.clock.now(),
    expiresAt: addDays(services.clock.now(), LIMITS.invitationLifetimeDays),
  };
  await services.db.execute(sql`
    insert into wali_links ${buildValues({ wardProfileId: ward.id, waliEmail: email, ...invitation })}
    on conflict (ward_profile_id, wali_email) do update set ${buildAssignments(invitation)}`);
  await queueEmail(services, {
    to: email,
    language,
    name: 'waliInvitation',
    values: { name: ward.firstName, waliName: name, context: isSelfRun(ward) ? 'self' : 'family' },
    path: `/wali-invitation/${token}`,
  });
});

export async function requireWaliInvitation({ db, clock }, token) {
  const invitation = await db.queryRow(sql`
    select wali_links.*, profiles.first_name as ward_name
    from wali_links join profiles on profiles.id = ward_profile_id
    where token_hash = ${hashToken(token)} and expires_at > ${clock.now()}`);
  if (!invitation) throw new Refusal('link_invalid');
  return invitation;
}

export const acceptWaliInvitation = withTransaction(async (services, invitation, accountId) => {
  await lockWardAccounts(services, sql`id = ${invitation.id}`);
  const link = await services.db.queryRow(sql`
    update wali_links set state = 'active', wali_account_id = ${accountId}, token_hash = null
    where token_hash = ${invitation.tokenHash} and expires_at > ${services.clock.now()} returning *`);
  if (!link) throw new Refusal('link_invalid');
  await publishLinkChange(services, link);

  // A second wali joins chats that are already supervised.
  const wardId = link.wardProfileId;
  if ((await countWalis(services, wardId)) > 1) await publishProfileChats(services, [wardId]);
  else await addNotice(services, sql`woman_profile_id = ${wardId}`, 'supervision_started');
});
