import { SECOND_MS } from '@rifqa/rules';
import dotenv from 'dotenv';
import { systemClock } from './clock.js';
import { migrateDatabase } from './database/migrate.js';
import { createPostgresMediaStore } from './features/media/postgresMediaStore.js';
import { createReceiptVerifiers } from './features/premium/verifiers.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { startServer } from './server.js';
import { parseSettings } from './settings.js';

// Longer than an SMTP timeout, and shorter than the 30 s that Kubernetes waits before SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

function closeOnSignals({ close, services: { logger } }) {
  let isClosing = false;

  function abortShutdown(error) {
    logger.error({ err: error }, 'Shutdown failed');
    process.exit(1);
  }

  // npm and a terminal each pass on Ctrl-C, so one signal can arrive twice.
  function startShutdown(signal) {
    if (isClosing) return;
    isClosing = true;
    logger.info({ signal }, 'Shutting down');
    const timeoutError = new Error(`Shutdown took more than ${SHUTDOWN_TIMEOUT_MS} ms`);
    setTimeout(abortShutdown, SHUTDOWN_TIMEOUT_MS, timeoutError);
    close().then(() => process.exit(), abortShutdown);
  }

  process.on('SIGTERM', startShutdown);
  process.on('SIGINT', startShutdown);
}

async function runServer() {
  dotenv.config({ quiet: true });
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.databaseUrl);
  const server = await startServer({
    settings,
    clock: systemClock,
    logger: createLogger(settings.logLevel),
    mailer: createSmtpMailer(settings.smtpUrl),
    createMediaStore: createPostgresMediaStore,
    receiptVerifiers: await createReceiptVerifiers({ settings, clock: systemClock }),
  });
  closeOnSignals(server);
}

runServer().catch(error => {
  process.stderr.write(`The server cannot start. ${error.message || error.code}\n`);
  process.exit(1);
});
