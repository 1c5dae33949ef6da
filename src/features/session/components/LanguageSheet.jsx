import { LANGUAGE_NAMES, LANGUAGES } from '@rifqa/rules';
import { OptionSheet } from '../../../components';
import { useLocale, useServices } from '../../../hooks';

export function useLanguageOptions() {
  const { t, language } = useLocale();
  return LANGUAGES.map(value => ({
    value,
    label: LANGUAGE_NAMES[value],
    language: value,
    description: value === language ? undefined : t(`languages.${value}`),
  }));
}

export function LanguageSheet({ onClose }) {
  const { t, language } = useLocale();
  const { selectLanguage } = useServices();
  const options = useLanguageOptions();
  return (
    <OptionSheet
      title={t('settings.language')}
      options={options}
      value={language}
      onChange={selectLanguage}
      onClose={onClose}
    />
  );
}
