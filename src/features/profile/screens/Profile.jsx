import { ScrollView } from 'react-native';
import { IconButton, Screen, TabHeader } from '../../../components';
import { useLocale } from '../../../hooks';
import { spacing } from '../../../theme';
import { ProfileChips } from '../../family';
import { PremiumBanner } from '../../premium';
import { useActiveProfile } from '../../session';
import { OwnCard } from '../components/OwnCard';
import { ProfileRows } from '../components/ProfileRows';

export function Profile({ navigation }) {
  const { t } = useLocale();
  const profile = useActiveProfile();
  return (
    <Screen background="page">
      <TabHeader title={t('tabs.Profile')}>
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScrollView contentContainerStyle={{ gap: 14, padding: 20, paddingTop: spacing.xs }}>
        <ProfileChips />
        <OwnCard profile={profile} />
        <PremiumBanner />
        <ProfileRows />
      </ScrollView>
    </Screen>
  );
}
