import { getSubjectContext } from '@rifqa/rules';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useAction, usePlatform, useServices } from '../../hooks';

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

/** Returns the account as it will be once the running change is saved, and the function to save one. */
export function usePreferenceAction() {
  const { api, session } = useServices();
  const account = useAccount();
  const { run, isPending, input } = useAction(async changes => {
    await api.patch('/account', changes);
    await session.refreshAccount();
  });
  return [{ ...account, ...(isPending && input) }, run];
}

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenPage() {
  const { config } = usePlatform();
  return useAction(path => Linking.openURL(config.serverUrl + path)).run;
}
