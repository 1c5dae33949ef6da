import { field, LIMITS } from '@rifqa/rules';
import { PUBLIC } from '../../http/authorize.js';
import { consoleQuerySchema } from './numberedPages.js';
import { redirectWithNotice } from './rendering.js';
import { reinstateAccount, viewSuspensions } from './suspensions.js';

const LIST_PATH = '/console/suspensions';

const querySchema = consoleQuerySchema.shape({
  email: field.line(LIMITS.emailLength).lowercase().default(''),
});

export async function registerSuspensionPages(app, { services }) {
  app.get(
    LIST_PATH,
    { ...PUBLIC, schema: { querystring: querySchema } },
    async ({ moderator, query }, reply) =>
      reply.sendConsolePage('suspensions', {
        email: query.email,
        results: await viewSuspensions(services, moderator, query),
      }),
  );

  app.post(`${LIST_PATH}/:accountId/reinstate`, PUBLIC, async ({ moderator, params }, reply) => {
    const outcome = await reinstateAccount(services, moderator, params.accountId);
    return redirectWithNotice(reply, LIST_PATH, outcome);
  });
}
