/** Each language is imported on first use, so only the one in use is parsed at start. */
// prettier-ignore
export const CATALOG_LOADERS = {
  en: () => [import('../../locales/en/app.json'), import('../../locales/en/names.json')],
  ar: () => [import('../../locales/ar/app.json'), import('../../locales/ar/names.json')],
};
