/** The interface languages, each named in its own script. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ar: 'العربية',
  ur: 'اردو',
  fa: 'فارسی',
  ps: 'پښتو',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  tr: 'Türkçe',
  az: 'Azərbaycanca',
  uz: 'O‘zbekcha',
  kk: 'Қазақша',
  ru: 'Русский',
  bn: 'বাংলা',
  hi: 'हिन्दी',
  fr: 'Français',
  de: 'Deutsch',
  nl: 'Nederlands',
  es: 'Español',
  sq: 'Shqip',
  bs: 'Bosanski',
  ku: 'Kurmancî',
  ha: 'Hausa',
  sw: 'Kiswahili',
  so: 'Soomaali',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = 'en';

export const isRightToLeft = language => ['ar', 'ur', 'fa', 'ps'].includes(language);

/** Returns the first supported language among `languageCodes`. */
export const chooseLanguage = languageCodes =>
  languageCodes.find(code => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
