import { DAY_MS, isRightToLeft } from '@rifqa/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getFormatters, isolateText } from './formatters';

export const getStartOfDay = value => new Date(value).setHours(0, 0, 0, 0);

function createLocale(t, language) {
  const formatters = getFormatters(language);
  const countDaysSince = value =>
    Math.round((getStartOfDay(Date.now()) - getStartOfDay(value)) / DAY_MS);

  function formatDay(value) {
    const dayCount = countDaysSince(value);
    if (dayCount <= 0) return t('time.today');
    if (dayCount === 1) return t('time.yesterday');
    if (dayCount < 7) return formatters.formatWeekday(value);
    return dayCount < 300 ? formatters.formatShortDate(value) : formatters.formatDate(value);
  }

  return {
    ...formatters,
    t,
    language,
    formatDay,
    formatTimeOrDay: value =>
      countDaysSince(value) <= 0 ? formatters.formatTime(value) : formatDay(value),
    formatList: items => items.join(t('common.listSeparator')),
    formatFacts: facts =>
      facts
        .filter(Boolean)
        .map(fact => isolateText(fact, language))
        // A middle dot looks like the Arabic-Indic zero.
        .join(isRightToLeft(language) ? ' | ' : ' · '),
    formatCity: city =>
      t('city.withCountry', {
        city: city.name,
        country: t(`countries.${city.country}`, city.country),
      }),
    formatName: ({ firstName: name, age }) =>
      age ? t('member.nameAndAge', { name, age }) : (name ?? t('member.left')),
    formatChoice: (field, code, gender) => t(`choices.${field}.${code}`, { context: gender }),
    formatDistance: ({ value, units }) =>
      value === 0 ? t(`distance.under.${units}`, { value: 1 }) : t(`distance.${units}`, { value }),
    formatError: ({ code, details }) =>
      t([`errors.${code}`, 'errors.unknown'], {
        time: details?.retryAt && formatters.formatDateTime(details.retryAt),
      }),
  };
}

/** Returns `t` and the formatters of the current language. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createLocale(t, i18n.language), [t, i18n.language]);
}
