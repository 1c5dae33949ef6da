import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

/** Applies pending migrations. Processes that start together wait for one another. */
export async function migrateDatabase(databaseUrl) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
  await runMigrations({ connectionString: databaseUrl });
}
