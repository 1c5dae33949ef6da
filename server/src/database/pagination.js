import { LIMITS, Refusal } from '@rifqa/rules';
import sql, { empty, join } from 'sql-template-tag';

/** Returns the value inside `cursor`. `listId` binds a cursor to one list of one reader. */
export function decodeCursor({ keyring }, listId, cursor) {
  const value = keyring.decrypt(`cursor:${listId}`, cursor);
  if (!value) throw new Refusal('cursor_invalid', { field: 'cursor' });
  return value;
}

export const encodeCursor = ({ keyring }, listId, value) =>
  keyring.encrypt(`cursor:${listId}`, value);

/** Reads one page, newest first, of a `query` that selects `listed_at` and `list_key`. */
export async function queryPage(services, { listId, cursor, query, presentRow }) {
  const afterCursor = cursor
    ? sql`where (listed_at, list_key) < (${join(decodeCursor(services, listId, cursor))})`
    : empty;
  const rows = await services.db.queryRows(sql`
    select * from (${query}) list ${afterCursor}
    order by listed_at desc, list_key desc
    limit ${LIMITS.pageSize + 1}`);

  const pageRows = rows.slice(0, LIMITS.pageSize);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map(presentRow),
    nextCursor:
      rows.length > pageRows.length
        ? encodeCursor(services, listId, [lastRow.listedAt, lastRow.listKey])
        : null,
  };
}
