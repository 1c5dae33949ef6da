import { addDays, LIMITS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockProfilePair } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { buildValues } from '../../database/statements.js';
import { publishEvent } from '../../realtime/eventChannel.js';
import { openChat } from '../chats/lifecycle.js';
import { getAllowance } from './allowance.js';
import {
  CHAT_ID_COLUMN,
  closeInterests,
  expireInterests,
  INTEREST_WITH_OWNERS,
  publishInterestUpdates,
  selectWaitEnd,
} from './states.js';

const buildPairCondition = (viewer, member) =>
  sql`(from_profile_id, to_profile_id) in ((${viewer.id}, ${member.id}), (${member.id}, ${viewer.id}))`;

const notifyMember = (services, event, { viewer, member, ...data }) =>
  publishEvent(services, member.ownerAccountId, event, {
    ...data,
    profileId: member.id,
    member: { firstName: viewer.firstName, gender: viewer.gender },
  });

/** Accepts every pending interest between the two profiles, and opens their one chat. */
async function acceptPair(services, { viewer, member }) {
  const interests = await closeInterests(services, buildPairCondition(viewer, member), 'accepted');
  const received = interests.find(interest => interest.toProfileId === viewer.id);
  if (!received) throw new Refusal('interest_closed');

  const sent = interests.filter(interest => interest !== received);
  const chatId = await openChat(services, [viewer, member], [received, ...sent]);
  await notifyMember(services, 'interest.accepted', { viewer, member, chatId });
  return chatId;
}

async function assertCanSend(services, { viewer, member }) {
  if (viewer.isPaused) throw new Refusal('profile_paused');
  if (member.isPaused) throw new Refusal('profile_unavailable');
  const { waitEndsAt } = await services.db.queryRow(
    selectWaitEnd(viewer, member.id, services.clock.now()),
  );
  if (waitEndsAt) throw new Refusal('interest_wait', { retryAt: waitEndsAt });
  const { nextAt } = await getAllowance(services, viewer);
  if (nextAt) {
    throw new Refusal('interest_limit', { retryAt: nextAt, canUpgrade: !viewer.isPremium });
  }
}

/** Returns `{id, chatId}`. Writing to someone whose interest is pending accepts it, for free. */
export const sendInterest = withTransaction(async (services, profile, { toProfileId, message }) => {
  const { db, clock } = services;
  const { viewer, member } = await lockProfilePair(services, profile, toProfileId);
  const isBetweenPair = buildPairCondition(viewer, member);
  await expireInterests(services, isBetweenPair);
  const existing = await db.queryRow(sql`
    select state, to_profile_id from interests
    where ${isBetweenPair} and state in ('pending', 'accepted')`);
  const isMutual = existing?.state === 'pending' && existing.toProfileId === viewer.id;
  if (existing && !isMutual) throw new Refusal('interest_exists');
  if (!isMutual) await assertCanSend(services, { viewer, member });

  const record = {
    fromProfileId: viewer.id,
    fromAccountId: viewer.ownerAccountId,
    toProfileId,
    message,
    state: 'pending',
    createdAt: clock.now(),
    expiresAt: addDays(clock.now(), LIMITS.interestLifetimeDays),
  };
  const interest = await db.queryRow(sql`
    insert into interests ${buildValues(record)} returning ${INTEREST_WITH_OWNERS}`);
  const { id } = interest;
  if (isMutual) return { id, chatId: await acceptPair(services, { viewer, member }) };
  await publishInterestUpdates(services, [interest]);
  await notifyMember(services, 'interest.new', { viewer, member, interestId: id });
  return { id, chatId: null };
});

async function requireInterest({ db }, interestId, condition) {
  const interest = await db.queryRow(sql`
    select from_profile_id, state, ${CHAT_ID_COLUMN}
    from interests where id = ${interestId} and ${condition}`);
  if (!interest) throw new Refusal('not_found');
  const { state, chatId } = interest;
  if (state !== 'pending') throw new Refusal('interest_closed', { state, chatId });
  return interest;
}

export const acceptInterest = withTransaction(async (services, profile, interestId) => {
  const interest = await requireInterest(services, interestId, sql`to_profile_id = ${profile.id}`);
  const pair = await lockProfilePair(services, profile, interest.fromProfileId);
  return { chatId: await acceptPair(services, pair) };
});

const closeInterest = withTransaction(async (services, { interestId, condition, state }) => {
  await requireInterest(services, interestId, condition);
  const closedInterests = await closeInterests(services, sql`id = ${interestId}`, state);
  if (closedInterests.length === 0) throw new Refusal('interest_closed');
});

export const declineInterest = (services, profile, interestId) =>
  closeInterest(services, {
    interestId,
    condition: sql`to_profile_id = ${profile.id}`,
    state: 'declined',
  });

export const withdrawInterest = (services, profile, interestId) =>
  closeInterest(services, {
    interestId,
    condition: sql`from_profile_id = ${profile.id}`,
    state: 'withdrawn',
  });
