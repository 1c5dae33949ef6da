import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../support/serverProcess.js';
import { createTestDatabase } from '../../support/templateDatabase.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startSmtpServer } from './smtpServer.js';

/** Starts a database behind a proxy and an SMTP server, both of which last for the calling test. */
export async function startDeployment(smtpOptions) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.close);
  const smtpServer = await startSmtpServer(smtpOptions);
  onTestFinished(smtpServer.close);

  /** Returns a production process that the member helpers accept as a test server. */
  async function startProcess(environment) {
    const server = await startServerProcess({
      DATABASE_URL: proxy.url,
      SMTP_URL: smtpServer.url,
      LOG_LEVEL: 'silent',
      ...environment,
    });
    onTestFinished(() => server.stop());
    return { ...server, takeEmail: async to => ({ code: await smtpServer.waitForCode(to) }) };
  }

  return { proxy, startProcess };
}
