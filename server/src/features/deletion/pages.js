import { emailSchema, parseInput, passwordSchema } from '@rifqa/rules';
import { PUBLIC } from '../../http/authorize.js';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD } from '../../pages/formFields.js';
import { handleForm } from '../../pages/pageSupport.js';
import { requestAccountLink, requireTokenAccount } from '../accounts/emailTokens.js';
import { assertPassword } from '../accounts/passwords.js';
import { deleteAccount } from './deleteAccount.js';

const REQUEST_PAGE = {
  name: 'requestDeletion',
  forms: [{ fields: [EMAIL_FIELD], button: 'sendLink' }],
};

const buildConfirmationPage = ({ language, email }) => ({
  name: 'confirmDeletion',
  language,
  values: { email },
  forms: [{ fields: [CURRENT_PASSWORD_FIELD], button: 'deleteAccount' }],
});

export async function registerDeletionPages(app, { services }) {
  app.get('/delete-account', PUBLIC, (request, reply) => reply.sendPage(REQUEST_PAGE));

  app.post('/delete-account', PUBLIC, ({ body, ip }, reply) =>
    handleForm(reply, REQUEST_PAGE, async () => {
      const { email } = parseInput(emailSchema, body);
      await requestAccountLink(services, { email, purpose: 'deleteAccount', ip });
      return { name: 'linkSent', values: { email } };
    }),
  );

  app.get('/delete-account/:token', PUBLIC, async ({ params }, reply) => {
    const account = await requireTokenAccount(services, 'deleteAccount', params.token);
    return reply.sendPage(buildConfirmationPage(account));
  });

  app.post('/delete-account/:token', PUBLIC, async ({ params, body }, reply) => {
    const account = await requireTokenAccount(services, 'deleteAccount', params.token);
    return handleForm(reply, buildConfirmationPage(account), async () => {
      await assertPassword(services, account, parseInput(passwordSchema, body).password);
      await deleteAccount(services, account.id);
      return { name: 'accountDeleted' };
    });
  });
}
