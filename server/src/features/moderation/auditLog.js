import sql from 'sql-template-tag';
import { buildValues } from '../../database/statements.js';
import { queryNumberedPage } from './numberedPages.js';

export const LOG_KINDS = ['decisions', 'views'];

const IS_VIEW = sql`starts_with(action, 'view_')`;

const SELECT_ENTRIES = sql`
  select moderation_log.*, moderators.email as moderator_email
  from moderation_log join moderators on moderators.id = moderator_id`;

/** `subjectId` is the id of the profile, account or media that `action` concerns. */
export function appendLogEntry({ db, clock }, moderator, { action, subjectId, reportId, code }) {
  const record = {
    moderatorId: moderator.id,
    action,
    subjectId,
    reportId,
    code,
    createdAt: clock.now(),
  };
  return db.execute(sql`insert into moderation_log ${buildValues(record)}`);
}

export const listLogEntries = (services, { kind, page }) =>
  queryNumberedPage(
    services,
    sql`${SELECT_ENTRIES} where ${IS_VIEW} = ${kind === 'views'} order by moderation_log.id desc`,
    page,
  );

export const findLastDecision = ({ db }, reportId) =>
  db.queryRow(sql`
    ${SELECT_ENTRIES} where report_id = ${reportId} and not ${IS_VIEW}
    order by moderation_log.id desc limit 1`);
