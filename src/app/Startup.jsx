import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { Splash } from '../features/auth/screens/Splash';
import { useServices } from '../hooks';
import { watchForeground } from '../hooks/useIsForeground';
import { RootNavigator } from '../navigation/RootNavigator';
import { ignoreError } from '../services/ignoreError';
import { ServicesContext } from '../services/ServicesContext';
import { startAccountServices } from './accountServices';

function AccountProvider({ children }) {
  const appServices = useServices();
  const { showBoundary } = useErrorBoundary();
  const [accountServices, setAccountServices] = useState(null);

  useEffect(() => {
    const startup = startAccountServices(appServices);
    startup.then(({ services }) => setAccountServices(services), showBoundary);
    return () => {
      startup.then(({ stop }) => stop(), ignoreError);
    };
  }, [appServices, showBoundary]);

  return accountServices ? (
    <ServicesContext value={accountServices}>{children}</ServicesContext>
  ) : (
    <Splash />
  );
}

/** Shows the splash until the language, the session and the account's caches are loaded. */
export function Startup() {
  const { session, connectivity, restoreLanguage } = useServices();
  const { token, account } = useStore(session.store);
  const {
    mutate: restoreApp,
    isSuccess,
    error,
  } = useMutation({
    async mutationFn() {
      await restoreLanguage();
      await session.restoreSession();
    },
  });

  useEffect(() => restoreApp(), [restoreApp]);
  useEffect(() => connectivity.startWatching(), [connectivity]);
  useEffect(
    () => watchForeground(() => token && session.refreshAccount().catch(ignoreError)),
    [session, token],
  );

  if (!isSuccess) return <Splash error={error} onRetry={restoreApp} />;
  if (!account?.emailVerified || account.suspensionReason) return <RootNavigator />;
  return (
    <AccountProvider key={token}>
      <RootNavigator />
    </AccountProvider>
  );
}
