import sql, { join, raw } from 'sql-template-tag';

/** Returns the name of every table, in any schema, that has a row whose text contains `value`. */
export async function findTablesContaining({ services: { db } }, value) {
  const tables = await db.queryRows(sql`
    select relid::regclass::text as name from pg_stat_user_tables`);
  const searches = tables.map(
    ({ name }) => sql`
      select ${name}::text as name
      where exists (select from ${raw(name)} entry where strpos(entry::text, ${value}) > 0)`,
  );
  const matches = await db.queryRows(join(searches, ' union all '));
  return matches.map(match => match.name).sort();
}
