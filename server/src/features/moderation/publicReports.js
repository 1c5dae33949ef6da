import { Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { appendLogEntry } from './auditLog.js';
import { queryNumberedPage } from './numberedPages.js';
import { requireReport } from './reportQueue.js';

const COMBINING_MARKS = '[\\u0300-\\u036f\\u064b-\\u065f]';

/** Ignores case and accents, because the reporter may never have seen the profile's spelling. */
const foldText = text =>
  sql`lower(regexp_replace(normalize(${text}, nfkd), ${COMBINING_MARKS}, '', 'g'))`;

const buildContainsCondition = (column, text) =>
  sql`strpos(${foldText(column)}, ${foldText(text)}) > 0`;

/** Profiles can be searched only on behalf of an open report from the public form. */
export const canLinkProfile = report => report.state === 'open' && Boolean(report.contactEmail);

export async function searchProfiles(services, moderator, { reportId, firstName, city, page }) {
  await appendLogEntry(services, moderator, { action: 'view_search', reportId });
  return queryNumberedPage(
    services,
    sql`
      select id, first_name, birth_date, gender, city, created_for, photo_keys from profiles
      where status <> 'deleted' and not is_taken_down
        and ${buildContainsCondition(sql`first_name`, firstName)}
        and ${buildContainsCondition(sql`city->>'name'`, city)}
      order by length(first_name), created_at desc, id`,
    page,
  );
}

/** Sets or corrects the target of a public report. Returns the outcome's code. */
export const linkProfile = withTransaction(async (services, moderator, { reportId, profileId }) => {
  const { db } = services;
  if (!(await requireReport(services, reportId)).contactEmail) throw new Refusal('invalid');
  const profile = await db.queryRow(sql`
    select owner_account_id from profiles where id = ${profileId} and status <> 'deleted'`);
  if (!profile) return 'report_changed';

  const rowCount = await db.execute(sql`
    update reports set target_profile_id = ${profileId}, target_account_id = ${profile.ownerAccountId}
    where id = ${reportId} and state = 'open'`);
  if (rowCount === 0) return 'report_closed';
  await appendLogEntry(services, moderator, {
    action: 'link_profile',
    subjectId: profileId,
    reportId,
  });
  return 'link_profile';
});
