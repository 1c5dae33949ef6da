import { CHOICES, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { appendLogEntry, findLastDecision } from './auditLog.js';
import { queryNumberedPage } from './numberedPages.js';

const CLAUSES_BY_LIST = {
  open: sql`
    where state = 'open'
    order by array_position(${CHOICES.reportReason}::text[], reason), reports.created_at`,
  closed: sql`where state <> 'open' order by closed_at desc`,
};

export const REPORT_LISTS = Object.keys(CLAUSES_BY_LIST);

export async function countOpenReports({ db }) {
  return (await db.queryRow(sql`select count(*) from reports where state = 'open'`)).count;
}

export const listReports = (services, { list, page }) =>
  queryNumberedPage(
    services,
    sql`
      select reports.id, reason, state, reports.created_at, closed_at,
        coalesce(first_name, evidence->>'firstName') as first_name,
        coalesce(city->>'name', evidence->>'city') as city_name,
        target_profile_id is null as is_unlinked
      from reports left join profiles on profiles.id = target_profile_id
      ${CLAUSES_BY_LIST[list]}, reports.id`,
    page,
  );

/** Returns the report with its `profile`, which is undefined until a public report is linked. */
export async function requireReport({ db }, reportId) {
  const report = await db.queryRow(sql`select * from reports where id = ${reportId}`);
  if (!report) throw new Refusal('not_found');
  const profile = await db.queryRow(
    sql`select * from profiles where id = ${report.targetProfileId}`,
  );
  return { ...report, profile };
}

function getSource({ contactEmail, evidence, reporterProfileId }) {
  if (reporterProfileId) return 'member';
  if (contactEmail) return 'public';
  return evidence?.isFromWali ? 'wali' : 'erased';
}

export async function viewReport(services, moderator, reportId) {
  const report = await requireReport(services, reportId);
  await appendLogEntry(services, moderator, {
    action: 'view_report',
    subjectId: report.targetProfileId,
    reportId,
  });
  const { otherReportCount } = await services.db.queryRow(sql`
    select count(*) as other_report_count from reports
    where target_account_id = ${report.targetAccountId} and id <> ${reportId}`);
  const decision = report.state === 'open' ? null : await findLastDecision(services, reportId);
  return { ...report, source: getSource(report), otherReportCount, decision };
}
