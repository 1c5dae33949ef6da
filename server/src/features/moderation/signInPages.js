import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import { ERROR_STATUSES, parseInput, Refusal, signInSchema } from '@rifqa/rules';
import { PUBLIC } from '../../http/authorize.js';
import { findSignedInModerator, signInModerator, signOutModerator } from './moderators.js';

const SESSION_COOKIE = 'console_session';
const SIGN_IN_PATH = '/console/sign-in';
const SIGNED_OUT = { config: { ...PUBLIC.config, allowsSignedOut: true } };

const getSessionToken = request => request.cookies?.[SESSION_COOKIE] ?? '';

/** Binds a CSRF token to the session, so that a token from before sign-in does not carry over. */
export const getCsrfSubject = request => `session ${getSessionToken(request)}`;

const getCookieOptions = ({ publicUrl }) => ({
  path: '/console',
  httpOnly: true,
  sameSite: 'lax',
  secure: publicUrl.startsWith('https:'),
});

/**
 * Sets `request.moderator`. Every route of `app` then requires a moderator unless its config has
 * `allowsSignedOut`, and every POST requires a CSRF token.
 */
export async function registerConsoleGuards(app, services) {
  await app.register(cookie);
  await app.register(csrfProtection, {
    cookieKey: 'console_csrf',
    cookieOpts: getCookieOptions(services.settings),
    csrfOpts: { hmacKey: services.keyring.hash('console', 'csrf') },
    getUserInfo: getCsrfSubject,
  });

  app.decorateRequest('moderator', null);
  app.addHook('onRequest', async (request, reply) => {
    request.moderator = await findSignedInModerator(services, getSessionToken(request));
    if (!request.moderator && !request.routeOptions.config.allowsSignedOut) {
      return reply.redirect(SIGN_IN_PATH, 303);
    }
  });
  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') app.csrfProtection(request, reply, done);
    else done();
  });
}

export async function registerSignInPages(app, { services }) {
  const cookieOptions = getCookieOptions(services.settings);

  app.get(SIGN_IN_PATH, SIGNED_OUT, ({ moderator }, reply) =>
    moderator ? reply.redirect('/console') : reply.sendConsolePage('signIn'),
  );

  app.post(SIGN_IN_PATH, SIGNED_OUT, async ({ body, ip }, reply) => {
    try {
      const token = await signInModerator(services, parseInput(signInSchema, body), ip);
      return reply.setCookie(SESSION_COOKIE, token, cookieOptions).redirect('/console', 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const email = typeof body?.email === 'string' ? body.email : '';
      return reply
        .code(ERROR_STATUSES[error.code])
        .sendConsolePage('signIn', { email, errorCode: error.code });
    }
  });

  app.post('/console/sign-out', PUBLIC, async (request, reply) => {
    await signOutModerator(services, getSessionToken(request));
    return reply.clearCookie(SESSION_COOKIE, cookieOptions).redirect(SIGN_IN_PATH, 303);
  });
}
