import { createNavigationContainerRef } from '@react-navigation/native';
import { createLanguagePreference, createSession } from '../features/session';
import { createI18n } from '../i18n/createI18n';
import { createApi } from '../services/api';
import { createConnectivity } from '../services/connectivity';
import { ignoreError } from '../services/ignoreError';
import { createInitialUrlReader } from '../services/initialUrl';
import { createQueryClient } from '../services/queryCache';

/** The services that last as long as the app runs, whoever is signed in. */
export function createAppServices(platform) {
  const { config, network, storage } = platform;
  const { i18n, setLanguage, restoreLanguage } = createI18n(platform);
  const queryClient = createQueryClient();
  const connectivity = createConnectivity({
    network,
    probeServer: () => api.get('/health').catch(ignoreError),
  });

  const api = createApi({
    serverUrl: config.serverUrl,
    httpAdapter: network.httpAdapter,
    getToken: () => session.store.getState().token,
    onResponse: () => connectivity.reportReachability(true),
    onRefusal(refusal) {
      if (refusal.code === 'offline') connectivity.reportReachability(false);
      session.handleRefusal(refusal);
    },
  });
  const session = createSession({ api, platform });
  const { selectLanguage } = createLanguagePreference({ api, session, storage, i18n, setLanguage });

  return {
    platform,
    i18n,
    api,
    session,
    connectivity,
    queryClient,
    selectLanguage,
    restoreLanguage,
    takeInitialUrl: createInitialUrlReader(),
    navigationRef: createNavigationContainerRef(),
    refreshQueries: () => queryClient.invalidateQueries(),
  };
}
