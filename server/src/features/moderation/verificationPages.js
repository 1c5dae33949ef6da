import { field } from '@rifqa/rules';
import { object } from 'yup';
import { PUBLIC } from '../../http/authorize.js';
import { consoleQuerySchema } from './numberedPages.js';
import { redirectWithNotice } from './rendering.js';
import { decideAttempt, listPendingAttempts, viewAttempt } from './verificationQueue.js';

const QUEUE_PATH = '/console/verifications';
const rejectionSchema = object({ rejectReason: field.choice('rejectReason').required() });

export async function registerVerificationPages(app, { services }) {
  app.get('/console', PUBLIC, (request, reply) => reply.redirect(QUEUE_PATH));
  app.get('/console/', PUBLIC, (request, reply) => reply.redirect(QUEUE_PATH));

  app.get(
    QUEUE_PATH,
    { ...PUBLIC, schema: { querystring: consoleQuerySchema } },
    async ({ query }, reply) =>
      reply.sendConsolePage('verifications', {
        results: await listPendingAttempts(services, query.page),
      }),
  );

  app.get(`${QUEUE_PATH}/:attemptId`, PUBLIC, async ({ moderator, params }, reply) => {
    const attempt = await viewAttempt(services, moderator, params.attemptId);
    if (!attempt) return redirectWithNotice(reply, QUEUE_PATH, 'attempt_closed');
    return reply.sendConsolePage('verification', { attempt });
  });

  app.post(`${QUEUE_PATH}/:attemptId/approve`, PUBLIC, async ({ moderator, params }, reply) => {
    const outcome = await decideAttempt(services, moderator, { ...params, rejectReason: null });
    return redirectWithNotice(reply, QUEUE_PATH, outcome);
  });

  app.post(
    `${QUEUE_PATH}/:attemptId/reject`,
    { ...PUBLIC, schema: { body: rejectionSchema } },
    async ({ moderator, params, body }, reply) => {
      const outcome = await decideAttempt(services, moderator, { ...params, ...body });
      return redirectWithNotice(reply, QUEUE_PATH, outcome);
    },
  );
}
