import { parseInput, passwordResetSchema } from '@rifqa/rules';
import { PUBLIC } from '../../http/authorize.js';
import { NEW_PASSWORD_FIELD, PASSWORD_CONFIRMATION_FIELD } from '../../pages/formFields.js';
import { handleForm } from '../../pages/pageSupport.js';
import { deleteAccount } from '../deletion/deleteAccount.js';
import { listOwnProfiles } from '../profiles/ownProfiles.js';
import { requireTokenAccount } from './emailTokens.js';
import { setPassword } from './passwords.js';
import { markEmailVerified } from './signUp.js';

const buildResetPage = ({ language, email }) => ({
  name: 'resetPassword',
  language,
  values: { email },
  forms: [{ fields: [NEW_PASSWORD_FIELD, PASSWORD_CONFIRMATION_FIELD], button: 'savePassword' }],
});

export async function registerAccountPages(app, { services }) {
  app.get('/verify/:token', PUBLIC, async ({ params }, reply) => {
    const { language } = await requireTokenAccount(services, 'verifyEmail', params.token);
    const forms = [{ button: 'verifyEmail', autoSubmits: true }];
    return reply.sendPage({ name: 'verifyEmail', language, forms });
  });

  app.post('/verify/:token', PUBLIC, async ({ params }, reply) => {
    const account = await requireTokenAccount(services, 'verifyEmail', params.token);
    await markEmailVerified(services, account);
    const action = `/verify/${params.token}/cancel`;
    return reply.sendPage({
      name: 'emailVerified',
      language: account.language,
      showsStoreLinks: true,
      forms: [{ action, hint: 'cancelSignUp', button: 'cancelSignUp', style: 'plain' }],
    });
  });

  app.post('/verify/:token/cancel', PUBLIC, async ({ params, query }, reply) => {
    const account = await requireTokenAccount(services, 'verifyEmail', params.token);
    // The page can stay open while the account is in use, so one tap must not erase a profile.
    if (!query.isConfirmed && (await listOwnProfiles(services, account)).length > 0) {
      return reply.sendPage({
        name: 'confirmDeletion',
        language: account.language,
        values: { email: account.email },
        forms: [{ action: '?isConfirmed=true', button: 'deleteAccount' }],
      });
    }
    await deleteAccount(services, account.id);
    return reply.sendPage({ name: 'signUpCancelled', language: account.language });
  });

  app.get('/reset-password/:token', PUBLIC, async ({ params }, reply) => {
    const account = await requireTokenAccount(services, 'resetPassword', params.token);
    return reply.sendPage(buildResetPage(account));
  });

  app.post('/reset-password/:token', PUBLIC, async ({ params, body }, reply) => {
    const account = await requireTokenAccount(services, 'resetPassword', params.token);
    return handleForm(reply, buildResetPage(account), async () => {
      await setPassword(services, account, parseInput(passwordResetSchema, body).password);
      return { name: 'passwordChanged', showsStoreLinks: true };
    });
  });
}
