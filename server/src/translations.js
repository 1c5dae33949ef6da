import { readdirSync, readFileSync } from 'node:fs';
import { DEFAULT_LANGUAGE, LIMITS } from '@rifqa/rules';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = new URL('../../locales/', import.meta.url);

const readCatalog = language =>
  JSON.parse(readFileSync(new URL(`${language}/server.json`, LOCALES_DIRECTORY), 'utf8'));

const i18n = createInstance();
await i18n.init({
  fallbackLng: DEFAULT_LANGUAGE,
  resources: Object.fromEntries(
    readdirSync(LOCALES_DIRECTORY).map(language => [
      language,
      { translation: readCatalog(language) },
    ]),
  ),
  // The templates escape each translated string as a whole.
  interpolation: { escapeValue: false, defaultVariables: LIMITS },
});

export const getTranslator = language => i18n.getFixedT(language);
