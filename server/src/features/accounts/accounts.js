import { CONSENT_VERSION, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { buildValues } from '../../database/statements.js';
import { hashPassword } from '../../security/passwords.js';

/** Returns undefined instead of a second verified account with the same address. */
export async function insertAccount({ db, clock }, { password, ...fields }) {
  const record = {
    role: 'member',
    units: 'km',
    ...fields,
    passwordHash: await hashPassword(password),
    consentVersion: CONSENT_VERSION,
    consentedAt: clock.now(),
    createdAt: clock.now(),
  };
  return db.queryRow(sql`
    insert into accounts ${buildValues(record)} on conflict do nothing returning *`);
}

export const findAccount = ({ db }, accountId) =>
  db.queryRow(sql`select * from accounts where id = ${accountId}`);

export const findVerifiedAccount = ({ db }, email) =>
  db.queryRow(sql`select * from accounts where email = ${email} and email_verified`);

export const updatePreferences = ({ db }, accountId, { language, units, emailNotices }) =>
  db.execute(sql`
    update accounts
    set language = coalesce(${language}, language), units = coalesce(${units}, units),
      email_notices = coalesce(${emailNotices}, email_notices)
    where id = ${accountId}`);

export const barEmail = ({ db, keyring }, email) =>
  db.execute(sql`
    insert into barred_emails values (${keyring.hash('barred', email)}) on conflict do nothing`);

/** Call only once the address is proven, so that nobody else learns of a suspension. */
export async function assertEmailNotBarred({ db, keyring }, email) {
  const rowCount = await db.execute(sql`
    select from barred_emails where email_hash = ${keyring.hash('barred', email)}`);
  if (rowCount > 0) throw new Refusal('account_suspended');
}
