import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from '../../support/waitUntil.js';

/** Receives email on loopback. Each reply waits for `beforeReply`. */
export async function startSmtpServer({ port = 0, beforeReply, ...smtpOptions } = {}) {
  const emailsByAddress = new Map();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const email = await simpleParser(stream);
      emailsByAddress.set(email.to.text, email);
      await beforeReply?.();
      done();
    },
    ...smtpOptions,
  });
  const tcpServer = smtpServer.listen(port, '127.0.0.1');
  await once(tcpServer, 'listening');

  const waitForEmail = address =>
    waitUntil(() => emailsByAddress.get(address), `an email to ${address}`);

  return {
    url: `smtp://127.0.0.1:${tcpServer.address().port}`,
    waitForEmail,
    async waitForCode(address) {
      const email = await waitForEmail(address);
      return email.text.match(/^\d{6}$/m)[0];
    },
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
