import { ActivityIndicator } from 'react-native';
import { useLocale } from '../i18n/useLocale';
import { colors } from '../theme';

export function Spinner({ color = 'rose' }) {
  const { t } = useLocale();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
