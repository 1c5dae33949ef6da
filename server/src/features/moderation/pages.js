import { ERROR_STATUSES } from '@rifqa/rules';
import { PUBLIC } from '../../http/authorize.js';
import { toRefusal } from '../../http/errors.js';
import { HTML_CONTENT_TYPE } from '../../templates.js';
import { sendBytes } from '../media/sendBytes.js';
import { viewMedia } from './consoleMedia.js';
import { getCsrfSubject, registerConsoleGuards } from './guards.js';
import { registerLogPages } from './logPages.js';
import { renderConsolePage } from './rendering.js';
import { registerReportPages } from './reportPages.js';
import { registerSignInPages } from './signInPages.js';
import { registerSuspensionPages } from './suspensionPages.js';
import { registerVerificationPages } from './verificationPages.js';

const SECTIONS = [
  registerLogPages,
  registerReportPages,
  registerSignInPages,
  registerSuspensionPages,
  registerVerificationPages,
];

/** The routes are `PUBLIC` in that they take no member's token. The guards require a moderator. */
export async function registerConsolePages(app, { services }) {
  await registerConsoleGuards(app, services);

  app.decorateReply('sendConsolePage', async function sendConsolePage(name, data) {
    const { request } = this;
    // A request that an outer hook refused has no parsed cookies.
    const csrfToken = request.cookies && this.generateCsrf({ userInfo: getCsrfSubject(request) });
    const html = await renderConsolePage(services, request, { name, data: { ...data, csrfToken } });
    return this.type(HTML_CONTENT_TYPE).send(html);
  });

  app.setErrorHandler((error, request, reply) => {
    if (String(error.code).startsWith('FST_CSRF')) {
      return reply.code(error.statusCode).sendConsolePage('problem', { errorCode: 'form_expired' });
    }
    const { code } = toRefusal(error, request.log);
    return reply.code(ERROR_STATUSES[code]).sendConsolePage('problem', { errorCode: code });
  });

  for (const section of SECTIONS) app.register(section, { services });

  app.get('/console/media/:token', PUBLIC, async ({ moderator, params }, reply) => {
    const { bytes, contentType } = await viewMedia(services, moderator, params.token);
    return sendBytes(reply, bytes, contentType);
  });
}
