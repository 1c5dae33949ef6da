// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { chooseLanguage, DEFAULT_LANGUAGE, isRightToLeft, LIMITS } from '@rifqa/rules';
import { createInstance } from 'i18next';
import { LANGUAGE_KEY } from '../services/storage';
import { CATALOG_LOADERS } from './catalogs';
import { getFormatters, isolateText } from './formatters';

const placeholderFormatter = {
  type: 'formatter',
  init() {},
  format(value, formatName, language) {
    if (typeof value === 'number') return getFormatters(language).formatNumber(value);
    return value && isolateText(value, language);
  },
};

export function createI18n({ storage, device }) {
  const i18n = createInstance().use(placeholderFormatter);
  i18n.init({
    lng: DEFAULT_LANGUAGE,
    resources: {},
    fallbackLng: false,
    initAsync: false,
    react: { useSuspense: false },
    interpolation: { escapeValue: false, alwaysFormat: true, defaultVariables: LIMITS },
  });

  async function setLanguage(language) {
    for (const catalog of await Promise.all(CATALOG_LOADERS[language]())) {
      i18n.addResourceBundle(language, 'translation', catalog.default);
    }
    await storage.setItem(LANGUAGE_KEY, language);
    await i18n.changeLanguage(language);
    // Last, because a change of direction restarts the app.
    device.setLayoutDirection(isRightToLeft(language));
  }

  async function restoreLanguage() {
    const storedLanguage = await storage.getItem(LANGUAGE_KEY);
    await setLanguage(chooseLanguage([storedLanguage, ...device.getLocale().languageCodes]));
  }

  return { i18n, setLanguage, restoreLanguage };
}
