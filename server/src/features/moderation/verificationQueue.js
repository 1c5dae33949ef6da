import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { decideVerification } from '../verification/attempts.js';
import { appendLogEntry } from './auditLog.js';
import { queryNumberedPage } from './numberedPages.js';

const SELECT_PENDING = sql`
  select attempts.id, profile_id, pose_code, selfie_key, submitted_at,
    first_name, birth_date, gender, city, created_for, photo_keys
  from verification_attempts attempts join profiles on profiles.id = profile_id
  where result = 'pending' and not is_suspended`;

export async function countPendingAttempts({ db }) {
  return (await db.queryRow(sql`select count(*) from (${SELECT_PENDING}) pending`)).count;
}

export const listPendingAttempts = (services, page) =>
  queryNumberedPage(services, sql`${SELECT_PENDING} order by submitted_at, attempts.id`, page);

/** Returns undefined when the attempt is no longer pending. */
export async function viewAttempt(services, moderator, attemptId) {
  const attempt = await services.db.queryRow(sql`${SELECT_PENDING} and attempts.id = ${attemptId}`);
  if (attempt) {
    await appendLogEntry(services, moderator, {
      action: 'view_verification',
      subjectId: attempt.profileId,
    });
  }
  return attempt;
}

/** Approves the attempt, or rejects it with `rejectReason`. Returns the outcome's code. */
export const decideAttempt = withTransaction(
  async (services, moderator, { attemptId, rejectReason }) => {
    if (!(await decideVerification(services, attemptId, rejectReason))) return 'attempt_closed';
    const { profileId } = await services.db.queryRow(sql`
    select profile_id from verification_attempts where id = ${attemptId}`);
    const action = rejectReason ? 'reject' : 'approve';
    await appendLogEntry(services, moderator, { action, subjectId: profileId, code: rejectReason });
    return action;
  },
);
