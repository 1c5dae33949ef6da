import { getTextDirection, isRightToLeft, SECOND_MS } from '@rifqa/rules';

// Plain `ar` selects Latin digits on some systems and Arabic-Indic ones on others.
const LOCALES_BY_LANGUAGE = { ar: 'ar-EG', en: 'en-GB' };

const formattersByLanguage = new Map();

/** Unicode isolates stop text of the other direction from reordering the sentence around it. */
export const isolateText = (text, language) =>
  (getTextDirection(text) === 'rtl') === isRightToLeft(language) ? text : `\u2068${text}\u2069`;

function createFormatters(language) {
  // Persian and Pashto default to the Solar Hijri calendar.
  const locale = `${LOCALES_BY_LANGUAGE[language] ?? language}-u-ca-gregory`;
  const createDateFormatter = options => {
    const format = new Intl.DateTimeFormat(locale, options);
    return value => format.format(new Date(value));
  };
  const numberFormat = new Intl.NumberFormat(locale);
  const twoDigitFormat = new Intl.NumberFormat(locale, { minimumIntegerDigits: 2 });

  return {
    formatNumber: value => numberFormat.format(value),
    formatTime: createDateFormatter({ hour: '2-digit', minute: '2-digit' }),
    formatWeekday: createDateFormatter({ weekday: 'long' }),
    formatShortDate: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatDate: createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatDateTime: createDateFormatter({
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
    }),
    formatCalendarDate: createDateFormatter({
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    }),
    formatDuration(milliseconds) {
      const seconds = Math.floor(milliseconds / SECOND_MS);
      return `${numberFormat.format(Math.floor(seconds / 60))}:${twoDigitFormat.format(seconds % 60)}`;
    },
  };
}

/** Constructing an Intl format is slow on Hermes, so each language's are built once. */
export function getFormatters(language) {
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(language, createFormatters(language));
  }
  return formattersByLanguage.get(language);
}
