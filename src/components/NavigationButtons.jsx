import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../i18n/useLocale';
import { IconButton } from './IconButton';

export function BackButton({ onPress, ...props }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
      {...props}
    />
  );
}

export function SettingsButton(props) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
      {...props}
    />
  );
}
