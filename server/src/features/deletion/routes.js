import { departureSchema, passwordSchema } from '@rifqa/rules';
import { assertPassword } from '../accounts/passwords.js';
import { deleteAccount } from './deleteAccount.js';
import { deleteProfile } from './deleteProfile.js';

export async function registerDeletionRoutes(app, { services }) {
  app.delete(
    '/account',
    { config: { allowsSuspended: true }, schema: { body: passwordSchema } },
    async ({ account, body }) => {
      await assertPassword(services, account, body.password);
      await deleteAccount(services, account.id);
    },
  );

  app.delete(
    '/profiles/:profileId',
    { config: { allowsTakenDown: true }, schema: { body: departureSchema } },
    ({ profile, body }) => deleteProfile(services, profile, body.reason),
  );
}
