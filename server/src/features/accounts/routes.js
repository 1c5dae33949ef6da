import {
  emailSchema,
  passwordChangeSchema,
  preferencesSchema,
  signInSchema,
  signUpSchema,
  verificationCodeSchema,
} from '@rifqa/rules';
import sql from 'sql-template-tag';
import { PUBLIC } from '../../http/authorize.js';
import { publishAccountUpdate } from '../../realtime/accountEvents.js';
import { updatePreferences } from './accounts.js';
import { requestAccountLink } from './emailTokens.js';
import { getAccountOverview } from './overview.js';
import { assertPassword, setPassword } from './passwords.js';
import { extendSession, revokeSessions } from './sessions.js';
import { signIn } from './signIn.js';
import { resendVerification, signUp, verifyEmailCode } from './signUp.js';

const ANY_SESSION = { config: { allowsUnverified: true, allowsSuspended: true } };

export async function registerAccountRoutes(app, { services }) {
  app.post('/auth/signup', { ...PUBLIC, schema: { body: signUpSchema } }, async ({ body, ip }) => ({
    token: await signUp(services, body, ip),
  }));

  app.post('/auth/login', { ...PUBLIC, schema: { body: signInSchema } }, async ({ body, ip }) => ({
    token: await signIn(services, body, ip),
  }));

  app.post('/auth/logout', ANY_SESSION, async ({ account }) => {
    await revokeSessions(services, account.id, sql`id = ${account.sessionId}`);
  });

  app.get('/auth/me', ANY_SESSION, async ({ account }) => {
    await extendSession(services, account.sessionId);
    return getAccountOverview(services, account);
  });

  app.post(
    '/auth/verify-email',
    { ...ANY_SESSION, schema: { body: verificationCodeSchema } },
    ({ account, body }) => verifyEmailCode(services, account, body.code),
  );

  app.post('/auth/verify-email/resend', ANY_SESSION, ({ account, ip }) =>
    resendVerification(services, { accountId: account.id, email: account.email, ip }),
  );

  app.put(
    '/auth/email',
    { ...ANY_SESSION, schema: { body: emailSchema } },
    ({ account, body, ip }) =>
      resendVerification(services, { accountId: account.id, email: body.email, ip }),
  );

  app.post('/auth/password-reset', { ...PUBLIC, schema: { body: emailSchema } }, ({ body, ip }) =>
    requestAccountLink(services, { email: body.email, purpose: 'resetPassword', ip }),
  );

  app.put(
    '/account/password',
    { schema: { body: passwordChangeSchema } },
    async ({ account, body }) => {
      await assertPassword(services, account, body.currentPassword, 'currentPassword');
      await setPassword(services, account, body.password);
    },
  );

  app.patch(
    '/account',
    { ...ANY_SESSION, schema: { body: preferencesSchema } },
    async ({ account, body }) => {
      await updatePreferences(services, account.id, body);
      await publishAccountUpdate(services, account.id);
    },
  );
}
