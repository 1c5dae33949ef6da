import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@rifqa/rules';
import { useServices } from '../../hooks';
import { useUnreadCounts } from '../chats';
import { useAccount, useActiveProfile } from '../session';

/** Returns the account's profiles, each with `isActive` and its count of things to read. */
export function useProfileSwitch() {
  const navigation = useNavigation();
  const { preferences } = useServices();
  const { profiles } = useAccount();
  const activeProfile = useActiveProfile();
  const unreadCounts = useUnreadCounts();

  return {
    profiles: profiles.map(profile => ({
      ...profile,
      isActive: profile.id === activeProfile.id,
      unreadCount: profile.pendingInterestCount + (unreadCounts[profile.id] ?? 0),
    })),
    canAddProfile: profiles.length < LIMITS.profilesPerAccount,
    addProfile: () => navigation.navigate('Wizard'),
    switchProfile: profileId => preferences.setState({ activeProfileId: profileId }),
  };
}
