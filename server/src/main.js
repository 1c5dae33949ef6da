import dotenv from 'dotenv';
import { migrateDatabase } from './database/migrate.js';
import { createPostgresMediaStore } from './features/media/postgresMediaStore.js';
import { createReceiptVerifiers } from './features/premium/verifiers.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { startServer } from './server.js';
import { parseSettings, SettingsError } from './settings.js';

async function runServer() {
  dotenv.config({ quiet: true });
  const settings = parseSettings(process.env);
  const clock = { now: () => new Date() };
  await migrateDatabase(settings.databaseUrl);
  const server = await startServer({
    settings,
    clock,
    logger: createLogger(settings.logLevel),
    mailer: createSmtpMailer(settings.smtpUrl),
    createMediaStore: createPostgresMediaStore,
    receiptVerifiers: await createReceiptVerifiers({ settings, clock }),
  });
  process.once('SIGTERM', server.close);
  process.once('SIGINT', server.close);
}

runServer().catch(error => {
  const reason = error instanceof SettingsError ? error.message : error.message || error.code;
  process.stderr.write(`The server cannot start. ${reason}\n`);
  process.exit(1);
});
