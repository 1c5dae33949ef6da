import { systemClock } from '../server/src/clock.js';
import { migrateDatabase } from '../server/src/database/migrate.js';
import { createPostgresMediaStore } from '../server/src/features/media/postgresMediaStore.js';
import { createLogger } from '../server/src/logger.js';
import { startServer } from '../server/src/server.js';
import { parseSettings } from '../server/src/settings.js';
import { startPreview } from './browser/previewServer.js';
import {
  createEmptyDatabase,
  DatabaseSetupError,
  getDatabaseName,
  getDevDatabaseUrl,
  hasDatabase,
} from './database.js';
import { createDevRoutes } from './routes.js';
import { isSeeded, seedDatabase } from './seed/index.js';
import { createDevReceiptVerifier } from './standins/devReceiptVerifier.js';
import { createMailbox } from './standins/mailbox.js';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

async function startDevelopment() {
  const databaseUrl = getDevDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  if (!(await hasDatabase(databaseName))) await createEmptyDatabase(databaseName);
  await migrateDatabase(databaseUrl);

  const mailbox = createMailbox();
  const server = await startServer({
    settings: parseSettings({
      SMTP_URL: 'smtp://unused',
      MAIL_FROM: 'Rifqa <salam@rifqa.test>',
      PUBLIC_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
      SECRET_KEY: 'a secret key that only development uses',
      ...process.env,
      DATABASE_URL: databaseUrl,
    }),
    clock: systemClock,
    logger: createLogger('warn'),
    mailer: mailbox,
    createMediaStore: createPostgresMediaStore,
    receiptVerifiers: { dev: createDevReceiptVerifier() },
    plugins: [createDevRoutes(mailbox)],
  });

  if (!(await isSeeded(server.services))) {
    console.log('Seeding the database. This happens once.');
    await seedDatabase(server.services);
  }
  const preview = await startPreview({ port: PREVIEW_PORT, apiUrl: server.url });
  console.log(`Rifqa is running at ${preview.url}`);
}

startDevelopment().catch(error => {
  console.error(error instanceof DatabaseSetupError ? error.message : error);
  process.exit(1);
});
