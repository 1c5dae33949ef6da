import { addDays, LIMITS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { expireInterests } from '../features/interests/states.js';
import { deleteMedia } from '../features/media/attachments.js';

const PENDING_SIGN_UP_DAYS = 7;
const UNATTACHED_UPLOAD_DAYS = 2;
// A wizard draft holds the keys of its photos, and people return to one after weeks.
const DRAFT_PHOTO_DAYS = 30;

export async function sweepExpiredData(services) {
  const { db, clock } = services;
  const now = clock.now();

  await db.execute(sql`delete from sessions where expires_at <= ${now}`);
  await db.execute(sql`delete from email_tokens where expires_at <= ${now}`);
  await db.execute(sql`delete from profile_invitations where expires_at <= ${now}`);
  await db.execute(sql`delete from rate_limits where expires_at <= ${now}`);
  await db.execute(sql`
    update wali_links set token_hash = null where token_hash is not null and expires_at <= ${now}`);
  await db.execute(sql`
    delete from accounts
    where not email_verified and created_at <= ${addDays(now, -PENDING_SIGN_UP_DAYS)}
      and not exists (select from email_tokens where account_id = accounts.id)`);
  // The queue keeps a job that has used all its attempts, and an email job holds an address.
  await db.execute(sql`
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs
      where task_identifier = 'deliverEmail' and attempts >= max_attempts))`);
  await expireInterests(services);
  await deleteMedia(
    services,
    sql`profile_id is null and report_id is null
      and created_at <= ${addDays(now, -UNATTACHED_UPLOAD_DAYS)}
      and (purpose <> 'profile_photo' or created_at <= ${addDays(now, -DRAFT_PHOTO_DAYS)})`,
  );

  const isPastRetention = sql`closed_at <= ${addDays(now, -LIMITS.evidenceRetentionDays)}`;
  await deleteMedia(services, sql`report_id in (select id from reports where ${isPastRetention})`);
  await db.execute(sql`
    update reports set evidence = null, details = '', contact_email = null
    where ${isPastRetention} and evidence is not null`);
}
