import { getSubjectContext } from '@rifqa/rules';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks';

export const getProfilePath = profileId => `/profiles/${profileId}`;

export const useAccount = () => useStore(useServices().session.store, state => state.account);

/** Returns the profile that the app acts for, with its API `path` and its i18next `context`. */
export function useActiveProfile() {
  const { profiles } = useAccount();
  const activeId = useStore(useServices().preferences, state => state.activeProfileId);
  const profile = profiles.find(({ id }) => id === activeId) ?? profiles[0];
  return useMemo(
    () =>
      profile && {
        ...profile,
        path: getProfilePath(profile.id),
        context: getSubjectContext(profile),
      },
    [profile],
  );
}
