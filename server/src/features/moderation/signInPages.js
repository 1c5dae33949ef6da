import { ERROR_STATUSES, parseInput, Refusal, signInSchema } from '@rifqa/rules';
import { PUBLIC } from '../../http/authorize.js';
import { getCookieOptions, getSessionToken, SESSION_COOKIE, SIGN_IN_PATH } from './guards.js';
import { signInModerator, signOutModerator } from './moderators.js';

const SIGNED_OUT = { config: { ...PUBLIC.config, allowsSignedOut: true } };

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
