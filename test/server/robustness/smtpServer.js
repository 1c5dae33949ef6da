import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from '../../support/waitUntil.js';

/** Receives a server process's email on loopback. Each reply waits for `beforeReply`. */
export async function startSmtpServer({ beforeReply } = {}) {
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
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${tcpServer.address().port}`,
    async waitForCode(address) {
      const email = await waitUntil(() => emailsByAddress.get(address), `an email to ${address}`);
      return email.text.match(/^\d{6}$/m)[0];
    },
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
