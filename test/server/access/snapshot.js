import sql, { raw } from 'sql-template-tag';

// The log is append-only, and it references the moderators.
const UNRESTORED_TABLES = ['moderation_log', 'moderators'];

/** Foreign keys are checked at the end of a statement, so within one the order does not matter. */
const combineStatements = statements =>
  raw(`with ${statements.map((text, index) => `step${index} as (${text})`).join()} select`);

/** Copies the test server's tables, and returns a function that restores them. */
export async function takeSnapshot(server) {
  const { db } = server.services;
  await server.waitForJobs();
  const tables = await db.queryRows(sql`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER'
      and table_name <> all(${UNRESTORED_TABLES})
    group by table_name`);
  await db.execute(sql`create schema snapshot`);
  for (const { name, columns } of tables) {
    await db.execute(raw(`create table snapshot.${name} as select ${columns} from ${name}`));
  }
  const deletions = tables.map(({ name }) => `delete from ${name}`);
  const insertions = tables.map(
    ({ name, columns }) =>
      `insert into ${name} (${columns}) overriding system value table snapshot.${name}`,
  );

  return async function restoreSnapshot() {
    await server.waitForJobs();
    await db.transact(async transaction => {
      await transaction.execute(combineStatements(deletions));
      await transaction.execute(combineStatements(insertions));
    });
  };
}
