import sql from 'sql-template-tag';
import { createMailbox } from '../../dev/standins/mailbox.js';
import { createPostgresMediaStore } from '../../server/src/features/media/postgresMediaStore.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { parseSettings } from '../../server/src/settings.js';
import { createAdjustableClock } from './clock.js';
import { createTestDatabase } from './templateDatabase.js';
import { waitUntil } from './waitUntil.js';

export const TEST_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Rifqa <salam@rifqa.test>',
  PUBLIC_URL: 'http://127.0.0.1',
  SECRET_KEY: 'a secret key that only the tests use',
  PORT: '0',
  REQUESTS_PER_MINUTE: '1000000',
};

/** Starts the real server on a throwaway database. `overrides` replace its adapters. */
export async function startTestServer({ environment, ...overrides } = {}) {
  const database = await createTestDatabase();
  const settings = parseSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    ...environment,
  });
  const clock = createAdjustableClock();
  const mailbox = createMailbox();
  const server = await startServer({
    settings,
    clock,
    logger: createLogger('error'),
    mailer: mailbox,
    createMediaStore: createPostgresMediaStore,
    receiptVerifiers: {},
    runsSchedule: false,
    ...overrides,
  });
  // The port is known only once the server listens.
  settings.publicUrl = server.url;

  const hasNoJobs = async () =>
    (await server.services.db.execute(sql`select from graphile_worker.jobs`)) === 0;

  /** Removes and returns the oldest matching email, with its `link` and `code`. */
  async function takeEmail(to, subjectPattern = /./) {
    const isMatch = email => email.to === to && subjectPattern.test(email.subject);
    function removeMatch() {
      const index = mailbox.emails.findLastIndex(isMatch);
      return index >= 0 && mailbox.emails.splice(index, 1)[0];
    }
    const email = await waitUntil(removeMatch, `an email to ${to}`);
    const [link] = email.text.match(/^http\S+$/m);
    return { ...email, link, code: email.text.match(/^\d{6}$/m)?.[0] };
  }

  return {
    ...server,
    clock,
    mailbox,
    takeEmail,
    waitForJobs: () => waitUntil(hasNoJobs, 'an empty job queue'),
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
