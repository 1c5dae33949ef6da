import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../../server/src/logger.js';
import { createSmtpMailer } from '../../../server/src/mail/smtpMailer.js';
import { findTablesContaining } from '../../support/databaseSearch.js';
import { signUp } from '../../support/members.js';
import { findFreePort } from '../../support/serverProcess.js';
import { setUpServer } from '../../support/setUpServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startSmtpServer } from '../robustness/smtpServer.js';

const smtpPort = await findFreePort();
const logLines = [];
const server = setUpServer({
  mailer: createSmtpMailer(`smtp://127.0.0.1:${smtpPort}`),
  logger: createLogger('error', { write: line => logLines.push(line) }),
});

/** Listens until the calling test ends. Returns a function that waits for the email to an address. */
async function listenForEmails(options) {
  const smtpServer = await startSmtpServer({ port: smtpPort, ...options });
  onTestFinished(smtpServer.close);
  return smtpServer.waitForEmail;
}

const takeLogLine = () => waitUntil(() => logLines.shift(), 'a logged failure');

test('the verification email arrives by SMTP with a working code', async () => {
  const waitForEmail = await listenForEmails();
  const account = await signUp(server);
  const email = await waitForEmail(account.email);
  const [code] = email.text.match(/^\d{6}$/m);
  await account.post('/auth/verify-email', { code });

  expect(email.from.value).toEqual([{ name: 'Rifqa', address: 'salam@rifqa.test' }]);
  expect(email.html).toContain(`href="${server.url}/verify/`);
  expect((await account.get('/auth/me')).emailVerified).toBe(true);
});

test('an email is sent again after an outage', async () => {
  const account = await signUp(server);
  expect(await takeLogLine()).toContain('ECONNREFUSED');
  const waitForEmail = await listenForEmails();
  expect((await waitForEmail(account.email)).subject).toBe('Verify your email');
});

test('a rejected address is readable in neither the log nor the queue', async () => {
  await listenForEmails({
    onRcptTo: ({ address }, session, done) => done(new Error(`Unknown mailbox ${address}`)),
  });
  const { email } = await signUp(server);
  const logLine = await takeLogLine();

  expect(logLine).toContain('SMTP reply 550');
  expect(logLine).not.toContain(email);
  expect(await findTablesContaining(server, email)).toEqual(['accounts']);
});
