import { fileURLToPath } from 'node:url';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import { chooseLanguage, ERROR_STATUSES, Refusal } from '@rifqa/rules';
import { PUBLIC } from '../http/authorize.js';
import { toRefusal } from '../http/errors.js';
import { HTML_CONTENT_TYPE, renderTemplate } from '../templates.js';
import { getTranslator } from '../translations.js';

function getBrowserLanguage(request) {
  const languageTags = (request.headers['accept-language'] ?? '').toLowerCase().split(',');
  return chooseLanguage(languageTags.map(tag => tag.trim().split(/[-;]/)[0]));
}

/**
 * Adds `reply.sendPage(page)`, which renders the page whose words are `pages.<name>`.
 *
 * A page is `{name, language?, values?, forms?, showsStoreLinks?, refusal?}`. A form is
 * `{button, action?, hint?, style?, fields?, autoSubmits?}`, where `button` is a key of `buttons` and
 * each field is `{name, type, label?, autocomplete?}` with a label from `fields`.
 */
export async function registerPageSupport(app, { settings }) {
  await app.register(formBody);
  await app.register(staticFiles, {
    root: fileURLToPath(new URL('../../static', import.meta.url)),
    serve: false,
    maxAge: '1h',
  });
  app.get('/static/:fileName', PUBLIC, (request, reply) => reply.sendFile(request.params.fileName));

  app.decorateReply('sendPage', function sendPage(page) {
    const language = page.language ?? getBrowserLanguage(this.request);
    const html = renderTemplate('page', {
      ...page,
      language,
      settings,
      t: getTranslator(language),
      submittedValues: this.request.body,
    });
    return this.code(ERROR_STATUSES[page.refusal?.code] ?? 200)
      .type(HTML_CONTENT_TYPE)
      .send(html);
  });

  app.setErrorHandler((error, request, reply) => {
    const refusal = toRefusal(error, request.log);
    // A repeated submission finds its link used, although the first one succeeded.
    const page =
      refusal.code === 'link_invalid'
        ? { name: 'invalidLink', showsStoreLinks: true }
        : { name: 'problem' };
    return reply.sendPage({ ...page, refusal });
  });
}

/** Sends the page that `submit` returns, or `formPage` again with the reason it was refused. */
export async function handleForm(reply, formPage, submit) {
  try {
    return reply.sendPage({ language: formPage.language, ...(await submit()) });
  } catch (error) {
    if (!(error instanceof Refusal) || error.code === 'link_invalid') throw error;
    return reply.sendPage({ ...formPage, refusal: error });
  }
}
