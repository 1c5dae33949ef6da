import { field, LIMITS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { object, string } from 'yup';

export const consoleQuerySchema = object({
  page: field.integer(1, 1_000_000).default(1),
  notice: string().matches(/^[a-z_]+$/),
});

/** Reads page number `page`, counted from 1, of an ordered `query`. */
export async function queryNumberedPage({ db }, query, page) {
  const rows = await db.queryRows(sql`
    ${query} limit ${LIMITS.pageSize + 1} offset ${(page - 1) * LIMITS.pageSize}`);
  return { items: rows.slice(0, LIMITS.pageSize), page, hasNext: rows.length > LIMITS.pageSize };
}
