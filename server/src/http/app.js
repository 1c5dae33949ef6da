import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { ERROR_STATUSES, MINUTE_MS, parseInput, Refusal, SECOND_MS } from '@rifqa/rules';
import Fastify from 'fastify';
import { registerPageSupport } from '../pages/pageSupport.js';
import { registerSocketRoute } from '../realtime/routes.js';
import { authorizeRequest } from './authorize.js';
import { assertBodyWithinLimits, BODY_LIMITS } from './bodyLimits.js';
import { toRefusal } from './errors.js';
import { API_ROUTES, PAGE_ROUTES } from './routes.js';
import { drainOnClose } from './shutdown.js';

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const DRAIN_TIMEOUT_MS = 8 * SECOND_MS;

function sendRefusal(error, request, reply) {
  const refusal = toRefusal(error, request.log);
  return reply.code(ERROR_STATUSES[refusal.code]).send({ error: refusal.toJSON() });
}

export async function buildApp({ services, socketHub, plugins }) {
  const { settings, logger, clock } = services;
  const app = Fastify({
    loggerInstance: logger,
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_LIMITS.bytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: sendRefusal,
    // A request that arrives on an open connection during shutdown is served like any other.
    return503OnClosing: false,
  });
  drainOnClose(app, DRAIN_TIMEOUT_MS);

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
  app.addHook('preValidation', async request => assertBodyWithinLimits(request.body));

  for (const plugin of [...plugins, ...API_ROUTES]) app.register(plugin, { services });
  app.register(registerSocketRoute, { services, socketHub });
  app.register(async pages => {
    await registerPageSupport(pages, services);
    for (const plugin of PAGE_ROUTES) pages.register(plugin, { services });
  });
  return app;
}
