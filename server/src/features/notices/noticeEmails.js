import { Refusal } from '@rifqa/rules';
import { queueEmail } from '../../mail/emails.js';
import { findAccount } from '../accounts/accounts.js';

/** Queues an email that its recipient can switch off from the email itself. */
export const queueNotice = (services, account, notice) =>
  queueEmail(services, {
    ...notice,
    to: account.email,
    language: account.language,
    unsubscribePath: `/unsubscribe/${services.keyring.encrypt('unsubscribe', account.id)}`,
  });

export async function requireUnsubscribeAccount(services, token) {
  const account = await findAccount(services, services.keyring.decrypt('unsubscribe', token));
  if (!account) throw new Refusal('link_invalid');
  return account;
}
