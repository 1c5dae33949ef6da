import { newAccountSchema, parseInput, passwordSchema, Refusal } from '@rifqa/rules';
import {
  CONSENT_FIELD,
  CURRENT_PASSWORD_FIELD,
  NEW_PASSWORD_FIELD,
} from '../../pages/formFields.js';
import { assertEmailNotBarred, findVerifiedAccount, insertAccount } from './accounts.js';
import { assertPassword } from './passwords.js';

/** The form on which the recipient of an invitation signs in or sets a first password. */
export async function buildInviteeForm(services, email) {
  return (await findVerifiedAccount(services, email))
    ? { hint: 'existingAccount', fields: [CURRENT_PASSWORD_FIELD], button: 'signInAndAccept' }
    : { hint: 'newAccount', fields: [NEW_PASSWORD_FIELD, CONSENT_FIELD], button: 'accept' };
}

/** Returns the account that `form` signs in or creates. The emailed token proved the address. */
export async function authenticateInvitee(services, { email, language, role }, form) {
  const account = await findVerifiedAccount(services, email);
  if (account) {
    await assertPassword(services, account, parseInput(passwordSchema, form).password);
    if (account.suspensionReason) throw new Refusal('account_suspended');
    return account;
  }
  const { password } = parseInput(newAccountSchema, form);
  await assertEmailNotBarred(services, email);
  const newAccount = await insertAccount(services, {
    email,
    password,
    language,
    role,
    emailVerified: true,
  });
  // A concurrent request can create the account first, in which case this one signs in to it.
  return newAccount ?? authenticateInvitee(services, { email, language, role }, form);
}
