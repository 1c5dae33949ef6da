import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { barEmail } from '../accounts/accounts.js';
import { revokeSessions } from '../accounts/sessions.js';
import { deleteMedia } from '../media/attachments.js';
import { endWaliLinks } from '../wali/links.js';
import { deleteProfile } from './deleteProfile.js';

async function eraseAddress(services, { email, suspensionReason }) {
  await endWaliLinks(services, sql`wali_email = ${email}`, 'stepped_down');
  await services.db.execute(sql`delete from wali_links where wali_email = ${email}`);
  await services.db.execute(sql`delete from profile_invitations where email = ${email}`);
  if (suspensionReason) await barEmail(services, email);
}

export const deleteAccount = withTransaction(async (services, accountId) => {
  const { db } = services;
  // Unlike `lockAccounts`, `for update` also blocks new rows that reference the account.
  const account = await db.queryRow(sql`select * from accounts where id = ${accountId} for update`);
  if (!account) return;

  await revokeSessions(services, accountId);
  const profiles = await db.queryRows(sql`
    select id, owner_account_id from profiles where owner_account_id = ${accountId}`);
  for (const profile of profiles) await deleteProfile(services, profile);
  // A pending sign-up has not proven its address, so it must not affect that address's owner.
  if (account.emailVerified) await eraseAddress(services, account);
  await deleteMedia(services, sql`owner_account_id = ${accountId}`);
  await db.execute(sql`delete from chat_reads where reader_id = ${accountId}`);
  await db.execute(sql`delete from accounts where id = ${accountId}`);
});
