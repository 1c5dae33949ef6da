import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { ERROR_STATUSES, MINUTE_MS, parseInput, Refusal } from '@rifqa/rules';
import Fastify from 'fastify';
import { registerPageSupport } from '../pages/pageSupport.js';
import { registerSocketRoute } from '../realtime/routes.js';
import { authorizeRequest } from './authorize.js';
import { toRefusal } from './errors.js';
import { API_ROUTES, PAGE_ROUTES } from './routes.js';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

function sendRefusal(error, request, reply) {
  const refusal = toRefusal(error, request.log);
  return reply.code(ERROR_STATUSES[refusal.code]).send({ error: refusal.toJSON() });
}

export async function buildApp({ services, socketHub, plugins }) {
  const { settings, logger, clock } = services;
  const app = Fastify({
    loggerInstance: logger,
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: sendRefusal,
  });

  app.setValidatorCompiler(({ schema }) => input => {
    try {
      return { value: parseInput(schema, input, { now: clock.now() }) };
    } catch (error) {
      return { error };
    }
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(rateLimit, {
    global: false,
    max: settings.requestsPerMinute,
    timeWindow: MINUTE_MS,
  });
  app.decorateRequest('account', null);
  app.decorateRequest('profile', null);
  app.addHook('onRequest', app.rateLimit());
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await authorizeRequest(services, request);
  });

  for (const plugin of [...plugins, ...API_ROUTES]) app.register(plugin, { services });
  app.register(registerSocketRoute, { services, socketHub });
  app.register(async pages => {
    await registerPageSupport(pages, services);
    for (const plugin of PAGE_ROUTES) pages.register(plugin, { services });
  });
  return app;
}
