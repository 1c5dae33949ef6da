import { CHOICES, SPOKEN_LANGUAGES } from '@rifqa/rules';
import { useMemo } from 'react';
import { useLocale } from '../../i18n/useLocale';

/** Returns the translated options of a profile field. A field outside CHOICES is a boolean. */
export function useChoiceOptions(name, gender) {
  const { t, language, formatChoice } = useLocale();
  return useMemo(() => {
    if (name !== 'languages') {
      const values = CHOICES[name] ?? [false, true];
      return values.map(value => ({ value, label: formatChoice(name, value, gender) }));
    }
    const collator = new Intl.Collator(language);
    return SPOKEN_LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) })).sort(
      (first, second) => collator.compare(first.label, second.label),
    );
  }, [name, gender, t, language, formatChoice]);
}
