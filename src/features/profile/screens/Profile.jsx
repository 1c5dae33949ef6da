import { ScrollView } from 'react-native';
import { Screen, SettingsButton, TabHeader } from '../../../components';
import { useLocale } from '../../../hooks';
import { spacing } from '../../../theme';
import { ProfileChips } from '../../family';
import { PremiumBanner } from '../../premium';
import { useActiveProfile } from '../../session';
import { OwnCard } from '../components/OwnCard';
import { ProfileRows } from '../components/ProfileRows';

export function Profile() {
  const { t } = useLocale();
  const profile = useActiveProfile();
  return (
    <Screen background="page">
      <TabHeader title={t('tabs.Profile')}>
        <SettingsButton />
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
