import { WALI_SCOPE } from '@rifqa/rules';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../../../services/ignoreError';
import { loadCachedScopes, persistScopes } from './chatCache';
import { createChatMedia } from './chatMedia';
import { createDrafts } from './drafts';
import { createOutbox } from './outbox';
import { keepChats } from './scopeState';
import { createScopeSync } from './scopeSync';

/**
 * The chats of one account, outside React. `store` holds `{chats, threads}` for each scope: each of
 * the account's profiles, and its wali view. `events` emits `incoming` for each live message.
 */
export async function createChats({ account, api, connection, uploads, files, cache, local }) {
  const events = mitt();
  const onIncoming = payload => events.emit('incoming', payload);
  const listScopes = ({ profiles, wards }) => [
    ...profiles.filter(profile => !profile.isTakenDown).map(profile => profile.id),
    ...(wards.length > 0 ? [WALI_SCOPE] : []),
  ];
  const cachedScopes = await loadCachedScopes(cache, listScopes(account));
  const store = createStore(() => cachedScopes);
  const stopPersisting = persistScopes(cache, store);
  const syncsByScope = new Map();
  let wardIds = [];

  const media = await createChatMedia({ api, files, local, chatStore: store });
  const outbox = await createOutbox({ connection, uploads, local, onSent: storeSentMessage });
  const drafts = await createDrafts({ local, uploads, outbox });

  async function storeSentMessage(message, { file }) {
    if (file) await media.keepSentFile(message, file).catch(ignoreError);
    return syncsByScope.get(message.senderProfileId)?.addMessage(message);
  }

  function addScope(scope) {
    const readerId = scope === WALI_SCOPE ? account.id : scope;
    const sync = createScopeSync({ scope, readerId, store, api, connection, onIncoming });
    syncsByScope.set(scope, sync);
    if (connection.isReady()) sync.catchUp();
  }

  function removeScope(scope) {
    syncsByScope.get(scope).stop();
    syncsByScope.delete(scope);
    store.setState(({ [scope]: removed, ...remaining }) => remaining, true);
  }

  /** Removes a former ward's chats immediately, even while offline. */
  function setWards(wards) {
    const previousIds = wardIds;
    wardIds = wards.map(ward => ward.profileId);
    if (wardIds.join() === previousIds.join()) return;
    const state = store.getState()[WALI_SCOPE];
    if (state) {
      store.setState({ [WALI_SCOPE]: keepChats(state, chat => wardIds.includes(chat.profileId)) });
    }
    if (connection.isReady()) syncsByScope.get(WALI_SCOPE)?.catchUp();
  }

  /** Adds and removes scopes to match the profiles and wards of `currentAccount`. */
  function setAccount(currentAccount) {
    const scopes = listScopes(currentAccount);
    [...syncsByScope.keys()].filter(scope => !scopes.includes(scope)).forEach(removeScope);
    setWards(currentAccount.wards);
    scopes.filter(scope => !syncsByScope.has(scope)).forEach(addScope);

    const isInLostScope = ({ profileId }) => !scopes.includes(profileId);
    const isInEndedChat = ({ profileId, chatId }) =>
      store.getState()[profileId]?.chats[chatId]?.state === 'ended';
    outbox.discardEntries(isInLostScope);
    drafts.discardDrafts(draft => isInLostScope(draft) || isInEndedChat(draft));
  }

  setAccount(account);
  connection.events.on('ready', () => syncsByScope.forEach(sync => sync.catchUp()));
  connection.events.on('*', (event, data) =>
    syncsByScope.forEach(sync => sync.handleEvent(event, data)),
  );

  return {
    store,
    events,
    media,
    drafts,
    outbox,
    setAccount,
    getSync: scope => syncsByScope.get(scope),
    stop() {
      stopPersisting();
      for (const service of [media, drafts, outbox, ...syncsByScope.values()]) service.stop();
    },
  };
}
