import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { buildParticipantCondition, createReader, findChats } from '../../access/chats.js';
import {
  getResponsibleAccountId,
  lockOwnProfile,
  lockPairAccounts,
} from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { queryPage } from '../../database/pagination.js';
import { buildValues } from '../../database/statements.js';
import { publishProfileRemoval } from '../../realtime/accountEvents.js';
import { publishChatUpdates } from '../chats/events.js';
import { endChats } from '../chats/lifecycle.js';
import { cancelInterests, closeInterests } from '../interests/states.js';

async function listProfileIds({ db }, accountId) {
  const profiles = await db.queryRows(
    sql`select id from profiles where owner_account_id = ${accountId}`,
  );
  return profiles.map(profile => profile.id);
}

const buildSharedChatCondition = (firstIds, secondIds) =>
  sql`${buildParticipantCondition(firstIds)} and ${buildParticipantCondition(secondIds)}`;

async function publishSharedChats(services, firstIds, secondIds) {
  const chats = await findChats(services, buildSharedChatCondition(firstIds, secondIds));
  await publishChatUpdates(services, chats);
}

/** The blocker's own interests count as withdrawn, so that unblocking is no way around the wait. */
async function closeSharedInterests(services, ownIds, blockedIds) {
  const buildCondition = (fromIds, toIds) =>
    sql`from_profile_id = any(${fromIds}) and to_profile_id = any(${toIds})`;
  await closeInterests(services, buildCondition(ownIds, blockedIds), 'withdrawn');
  await cancelInterests(services, buildCondition(blockedIds, ownIds));
}

/** Separates every profile of the viewer's account from every profile of the member's. */
export const blockMember = withTransaction(async (services, ownProfile, knownMember) => {
  const member = await lockPairAccounts(services, ownProfile, knownMember);
  const viewer = await lockOwnProfile(services, ownProfile);
  const blockedAccountId = getResponsibleAccountId(member);
  if (!blockedAccountId || blockedAccountId === viewer.ownerAccountId) return;

  const record = {
    blockerAccountId: viewer.ownerAccountId,
    blockedAccountId,
    blockerProfileId: viewer.id,
    blockedProfileId: member.id,
    createdAt: services.clock.now(),
  };
  await services.db.execute(sql`insert into blocks ${buildValues(record)} on conflict do nothing`);

  const ownIds = await listProfileIds(services, viewer.ownerAccountId);
  const blockedIds = await listProfileIds(services, blockedAccountId);
  await closeSharedInterests(services, ownIds, blockedIds);
  for (const ownId of ownIds) {
    const reader = createReader(viewer.ownerAccountId, ownId);
    await endChats(services, buildSharedChatCondition([ownId], blockedIds), { reader });
  }
  await publishSharedChats(services, ownIds, blockedIds);
  await publishProfileRemoval(services, blockedIds, [viewer.ownerAccountId]);
  await publishProfileRemoval(services, ownIds, [blockedAccountId]);
});

/** Restores visibility alone: ended chats and cancelled interests stay so. */
export const removeBlock = withTransaction(async (services, accountId, blockId) => {
  const block = await services.db.queryRow(sql`
    delete from blocks where id = ${blockId} and blocker_account_id = ${accountId}
    returning blocked_account_id`);
  if (!block) throw new Refusal('not_found');
  const ownIds = await listProfileIds(services, accountId);
  await publishSharedChats(
    services,
    ownIds,
    await listProfileIds(services, block.blockedAccountId),
  );
});

export const listBlocks = (services, accountId, cursor) =>
  queryPage(services, {
    listId: `blocks ${accountId}`,
    cursor,
    query: sql`
      select blocks.id as list_key, blocks.created_at as listed_at,
        case when not is_taken_down then first_name end as first_name
      from blocks join profiles on profiles.id = blocked_profile_id
      where blocker_account_id = ${accountId}`,
    presentRow: row => ({ id: row.listKey, createdAt: row.listedAt, firstName: row.firstName }),
  });

/** Extends the blocks by and of a profile to the account that receives it in a handover. */
export const copyProfileBlocks = ({ db }, profileId, accountId) =>
  db.execute(sql`
    insert into blocks
      (blocker_account_id, blocked_account_id, blocker_profile_id, blocked_profile_id, created_at)
    select
      case when blocker_profile_id = ${profileId} then ${accountId} else blocker_account_id end,
      case when blocked_profile_id = ${profileId} then ${accountId} else blocked_account_id end,
      blocker_profile_id, blocked_profile_id, created_at
    from blocks, (select owner_account_id from profiles where id = ${profileId}) profile
    where ((blocker_account_id = owner_account_id and blocker_profile_id = ${profileId})
        or (blocked_account_id = owner_account_id and blocked_profile_id = ${profileId}))
      and ${accountId} not in (blocker_account_id, blocked_account_id)
    on conflict do nothing`);
