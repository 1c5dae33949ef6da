import { randomUUID } from 'node:crypto';

/** A mailer that keeps its emails in `emails`, newest first. */
export function createMailbox() {
  const emails = [];
  return {
    emails,
    async sendMail(email) {
      emails.unshift({ ...email, id: randomUUID(), sentAt: new Date() });
    },
  };
}
