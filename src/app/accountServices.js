import { SOCKET_PATH } from '@rifqa/rules';
import { createChats, createVoicePlayer } from '../features/chats';
import { createUploads } from '../features/media';
import { createPurchases } from '../features/premium';
import { createConnection } from '../services/connection';
import { persistQueries } from '../services/queryCache';
import {
  CACHE_PREFIX,
  createNamespace,
  loadPersistedStore,
  LOCAL_PREFIX,
} from '../services/storage';
import { startAlerts } from './alerts';
import { startLiveUpdates } from './liveUpdates';

/** Loads and starts the services of the signed-in account. `stop` ends them and their writes. */
export async function startAccountServices(appServices) {
  const { platform, api, session, queryClient } = appServices;
  const { config, network, storage, files, player, billing } = platform;
  const { token, account } = session.store.getState();
  const cache = createNamespace(storage, `${CACHE_PREFIX}${account.id}/`);
  const local = createNamespace(storage, `${LOCAL_PREFIX}${account.id}/`);

  const socketUrl = config.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  const connection = createConnection({ token, openSocket: () => network.openSocket(socketUrl) });
  const uploads = createUploads({ api, platform });
  const [chats, preferences, wizardDraft, stopPersisting] = await Promise.all([
    createChats({ account, api, connection, uploads, files, cache, local }),
    loadPersistedStore(local, 'preferences', {
      activeProfileId: null,
      hasSeenBlurNoticeByProfile: {},
    }),
    loadPersistedStore(local, 'wizard', {}),
    persistQueries(queryClient, cache),
  ]);

  const services = {
    ...appServices,
    connection,
    uploads,
    chats,
    preferences,
    wizardDraft,
    voicePlayer: createVoicePlayer({ player, getMediaUri: chats.media.getMediaUri }),
    purchases: createPurchases({ api, session, billing }),
  };
  const stopFunctions = [
    startAlerts(services),
    startLiveUpdates(services),
    connection.stop,
    chats.stop,
    stopPersisting,
    cache.close,
    local.close,
    () => queryClient.clear(),
  ];

  return { services, stop: () => stopFunctions.forEach(stop => stop()) };
}
