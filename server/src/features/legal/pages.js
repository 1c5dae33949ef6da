import { CONSENT_VERSION, LIMITS } from '@rifqa/rules';
import { PUBLIC } from '../../http/authorize.js';
import { HTML_CONTENT_TYPE, renderTemplate } from '../../templates.js';
import { getTranslator } from '../../translations.js';

// A translation of a legal text needs a lawyer's review, so these pages have one language.
const LANGUAGE = 'en';

const TEMPLATES_BY_PATH = {
  '/terms': 'legal/terms',
  '/privacy': 'legal/privacy',
  '/child-safety': 'legal/childSafety',
};

export async function registerLegalPages(app, { services }) {
  const data = {
    language: LANGUAGE,
    t: getTranslator(LANGUAGE),
    settings: services.settings,
    limits: LIMITS,
    version: CONSENT_VERSION,
    isWide: true,
  };
  for (const [path, templateName] of Object.entries(TEMPLATES_BY_PATH)) {
    app.get(path, PUBLIC, (request, reply) =>
      reply.type(HTML_CONTENT_TYPE).send(renderTemplate(templateName, data)),
    );
  }
}
