import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import { findSignedInModerator } from './moderators.js';

export const SESSION_COOKIE = 'console_session';
export const SIGN_IN_PATH = '/console/sign-in';

export const getSessionToken = request => request.cookies?.[SESSION_COOKIE] ?? '';

/** Binds a CSRF token to the session, so that a token from before sign-in does not carry over. */
export const getCsrfSubject = request => `session ${getSessionToken(request)}`;

export const getCookieOptions = ({ publicUrl }) => ({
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
