import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components';
import { useLocale } from '../../../hooks';

/** Leads from an empty state to Discover. */
export function BrowseButton() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Button
      variant="soft"
      label={t('discover.browse')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })}
    />
  );
}
