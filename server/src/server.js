import { createDatabase } from './database/database.js';
import { buildApp } from './http/app.js';
import { startJobRunner } from './jobs/runner.js';
import { startSocketHub } from './realtime/socketHub.js';
import { createKeyring } from './security/keyring.js';

/**
 * Starts one server process on a migrated database. The entry point supplies `settings`, `clock`,
 * `logger`, `mailer`, `receiptVerifiers`, `createMediaStore(db)` and any further Fastify `plugins`.
 */
export async function startServer({
  createMediaStore,
  plugins = [],
  runsSchedule = true,
  ...adapters
}) {
  const { settings, logger } = adapters;
  const db = createDatabase(settings.databaseUrl, logger);
  const services = {
    ...adapters,
    db,
    keyring: createKeyring(settings.secretKey),
    mediaStore: createMediaStore(db),
  };

  const jobRunner = await startJobRunner(services, { runsSchedule });
  const socketHub = await startSocketHub(services);
  const app = await buildApp({ services, socketHub, plugins });
  const url = await app.listen({ host: settings.host, port: settings.port });

  async function close() {
    await socketHub.close();
    await app.close();
    await jobRunner.stop();
    await db.pool.end();
  }

  return { url, app, services, close };
}
