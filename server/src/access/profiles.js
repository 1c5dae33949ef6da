import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccounts } from './accounts.js';

// The conditions in this file test the `profiles` row that a query names `member`.
// A `viewer` is a profile, or VIEWER_COLUMNS when the query names a second row `viewer`.

export const VIEWER_COLUMNS = {
  id: sql`viewer.id`,
  gender: sql`viewer.gender`,
  ownerAccountId: sql`viewer.owner_account_id`,
};

/** The member belongs to another account, and neither account has blocked the other. */
export const buildUnblockedCondition = viewer => sql`(
  member.owner_account_id <> ${viewer.ownerAccountId}
  and not exists (select from blocks
    where blocker_account_id = ${viewer.ownerAccountId} and blocked_account_id = member.owner_account_id)
  and not exists (select from blocks
    where blocked_account_id = ${viewer.ownerAccountId} and blocker_account_id = member.owner_account_id))`;

/** The member may appear in the viewer's Discover and Explore. */
export const buildListedCondition = viewer => sql`(
  member.status = 'active' and member.gender <> ${viewer.gender}
  and ${buildUnblockedCondition(viewer)})`;

/** The member may appear to a viewer who shares an interest or a chat. A pause allows that. */
export const buildContactCondition = viewer => sql`(
  member.status in ('active', 'hidden') and not member.is_taken_down
  and ${buildUnblockedCondition(viewer)})`;

const selectSharedInterests = viewer => sql`
  select from interests
  where (from_profile_id, to_profile_id) in ((member.id, ${viewer.id}), (${viewer.id}, member.id))`;

/** The viewer may open the member's profile. */
export const buildVisibleCondition = viewer => sql`(
  member.gender <> ${viewer.gender} and ${buildContactCondition(viewer)}
  and (member.status = 'active'
    or exists (${selectSharedInterests(viewer)} and state in ('pending', 'accepted'))))`;

/** Returns the profile that `account` acts for, with the account's `units` and `isPremium`. */
export async function requireOwnProfile({ db }, account, profileId, options = {}) {
  const profile = await db.queryRow(sql`
    select * from profiles where id = ${profileId} and owner_account_id = ${account.id}`);
  if (!profile) throw new Refusal('profile_not_owned');
  if (profile.isTakenDown && !options.allowsTakenDown) throw new Refusal('profile_taken_down');
  return { ...profile, units: account.units, isPremium: account.isPremium };
}

/** Locks the owner's account and returns `profile` as it is now, if the owner is unchanged. */
export async function lockOwnProfile(services, profile, options) {
  await lockAccounts(services, [profile.ownerAccountId]);
  const { ownerAccountId: id, units, isPremium } = profile;
  return requireOwnProfile(services, { id, units, isPremium }, profile.id, options);
}

/** A blocked, hidden, deleted or unknown member gives the same refusal. */
async function requireMember({ db }, memberId, condition) {
  const member = await db.queryRow(sql`
    select * from profiles member where id = ${memberId} and (${condition})`);
  if (!member) throw new Refusal('profile_unavailable');
  return member;
}

export const requireVisibleMember = (services, viewer, memberId) =>
  requireMember(services, memberId, buildVisibleCondition(viewer));

/** Anyone who was in contact, or whom the viewer blocked, can be reported though no longer visible. */
export const requireKnownMember = (services, viewer, memberId) =>
  requireMember(
    services,
    memberId,
    sql`${buildVisibleCondition(viewer)} or exists (${selectSharedInterests(viewer)})
      or exists (select from blocks
        where blocker_account_id = ${viewer.ownerAccountId} and blocked_profile_id = member.id)`,
  );

/** Falls back to the last owner, so that blocks and reports apply after a profile is deleted. */
export const getResponsibleAccountId = profile => profile.ownerAccountId ?? profile.formerAccountId;

/** Locks the accounts behind `profile` and `member`, and returns the member as it is now. */
export async function lockPairAccounts(services, profile, member) {
  const accountId = getResponsibleAccountId(member);
  await lockAccounts(services, [profile.ownerAccountId, accountId]);
  const currentMember = await requireMember(services, member.id, sql`true`);
  // A handover can change the member's account while this waits for the lock.
  return getResponsibleAccountId(currentMember) === accountId
    ? currentMember
    : lockPairAccounts(services, profile, currentMember);
}

/** Locks both accounts, then returns both profiles as they are under the lock. */
export async function lockProfilePair(services, profile, memberId) {
  await lockPairAccounts(
    services,
    profile,
    await requireVisibleMember(services, profile, memberId),
  );
  const viewer = await lockOwnProfile(services, profile);
  return { viewer, member: await requireVisibleMember(services, viewer, memberId) };
}
