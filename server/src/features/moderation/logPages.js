import { string } from 'yup';
import { PUBLIC } from '../../http/authorize.js';
import { listLogEntries, LOG_KINDS } from './auditLog.js';
import { consoleQuerySchema } from './numberedPages.js';

const querySchema = consoleQuerySchema.shape({
  kind: string().oneOf(LOG_KINDS).default('decisions'),
});

export async function registerLogPages(app, { services }) {
  app.get(
    '/console/log',
    { ...PUBLIC, schema: { querystring: querySchema } },
    async ({ query }, reply) =>
      reply.sendConsolePage('log', {
        kinds: LOG_KINDS,
        kind: query.kind,
        results: await listLogEntries(services, query),
      }),
  );
}
