import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockAccounts } from '../../access/accounts.js';
import { withTransaction } from '../../database/database.js';
import { publishAccountUpdate } from '../../realtime/accountEvents.js';
import { publishProfileChats } from '../chats/events.js';
import { addNotice } from '../chats/lifecycle.js';

export const listWaliLinks = ({ db, clock }, wardProfileId) =>
  db.queryRows(sql`
    select id, wali_name as name, wali_email as email, language, state, end_reason, expires_at,
      state = 'invited' and expires_at <= ${clock.now()} as is_expired
    from wali_links where ward_profile_id = ${wardProfileId}
    order by state, created_at desc`);

export const listWards = ({ db }, accountId) =>
  db.queryRows(sql`
    select wali_links.id as link_id, wali_name, profiles.id as profile_id, first_name, created_for,
      is_handed_over
    from wali_links join profiles on profiles.id = ward_profile_id
    where wali_account_id = ${accountId} and state = 'active'
    order by wali_links.created_at, first_name`);

export const countWalis = ({ db }, wardProfileId) =>
  db.execute(sql`
    select from wali_links where ward_profile_id = ${wardProfileId} and state = 'active'`);

/** Locks the accounts of the wards of the links that match `condition`. */
export async function lockWardAccounts(services, condition) {
  const wards = await services.db.queryRows(sql`
    select owner_account_id from profiles
    where id in (select ward_profile_id from wali_links where ${condition})`);
  await lockAccounts(
    services,
    wards.map(ward => ward.ownerAccountId),
  );
}

export async function publishLinkChange(services, link) {
  const ward = await services.db.queryRow(sql`
    select owner_account_id from profiles where id = ${link.wardProfileId}`);
  await publishAccountUpdate(services, ward.ownerAccountId);
  if (link.waliAccountId) await publishAccountUpdate(services, link.waliAccountId);
}

/** Ends the matching links and invitations, and returns their number. */
export const endWaliLinks = withTransaction(async (services, condition, endReason) => {
  await lockWardAccounts(services, condition);
  const links = await services.db.queryRows(sql`
    update wali_links set state = 'revoked', end_reason = ${endReason}, token_hash = null
    where state <> 'revoked' and ${condition} returning *`);
  for (const link of links) await publishLinkChange(services, link);

  const acceptedLinks = links.filter(link => link.waliAccountId);
  for (const wardId of new Set(acceptedLinks.map(link => link.wardProfileId))) {
    // Supervision goes on while another wali remains.
    if ((await countWalis(services, wardId)) > 0) await publishProfileChats(services, [wardId]);
    else await addNotice(services, sql`woman_profile_id = ${wardId}`, 'supervision_stopped');
  }
  return links.length;
});

export async function endWaliLink(services, { linkId, condition, endReason }) {
  const linkCount = await endWaliLinks(services, sql`id = ${linkId} and ${condition}`, endReason);
  if (linkCount === 0) throw new Refusal('not_found');
}
