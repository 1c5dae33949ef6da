import { WALI_SCOPE } from '@rifqa/rules';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { loadPersistedStore } from '../../../services/storage';
import { loadCachedScopes, persistScopes } from './chatCache';
import { createOutbox } from './outbox';
import { createScopeSync } from './scopeSync';

/**
 * The chats of one account, outside React. `store` holds `{chats, threads}` for each scope: each of
 * the account's profiles, and its wali view. `events` emits `incoming` for each live message.
 */
export async function createChats({ account, api, connection, uploads, cache, local }) {
  const events = mitt();
  const onIncoming = arrival => events.emit('incoming', arrival);
  const listScopes = ({ profiles, wards }) => [
    ...profiles.filter(profile => !profile.isTakenDown).map(profile => profile.id),
    ...(wards.length > 0 ? [WALI_SCOPE] : []),
  ];
  const cachedScopes = await loadCachedScopes(cache, listScopes(account));
  const store = createStore(() => cachedScopes);
  const stopPersisting = persistScopes(cache, store);
  const syncsByScope = new Map();
  let wardIds = null;

  const drafts = await loadPersistedStore(local, 'drafts', {});
  const outbox = await createOutbox({
    connection,
    uploads,
    local,
    onSent: message => syncsByScope.get(message.senderProfileId)?.addMessage(message),
  });

  function addScope(scope) {
    const readerId = scope === WALI_SCOPE ? account.id : scope;
    const sync = createScopeSync({ scope, readerId, store, api, connection, onIncoming });
    syncsByScope.set(scope, sync);
    sync.catchUp();
  }

  function removeScope(scope) {
    syncsByScope.get(scope).stop();
    syncsByScope.delete(scope);
    const omitScope = ({ [scope]: removed, ...remaining }) => remaining;
    store.setState(omitScope, true);
    drafts.setState(omitScope, true);
  }

  /** Follows the account's profiles and wards as they come and go. */
  function setAccount(currentAccount) {
    const scopes = listScopes(currentAccount);
    const currentWardIds = currentAccount.wards.map(ward => ward.profileId).join();
    [...syncsByScope.keys()].filter(scope => !scopes.includes(scope)).forEach(removeScope);
    if (currentWardIds !== wardIds) syncsByScope.get(WALI_SCOPE)?.catchUp();
    wardIds = currentWardIds;
    scopes.filter(scope => !syncsByScope.has(scope)).forEach(addScope);
    outbox.discardEntries(entry => !scopes.includes(entry.profileId));
  }

  setAccount(account);
  connection.events.on('*', (event, data) => {
    for (const sync of syncsByScope.values()) sync.handleEvent(event, data);
  });

  return {
    store,
    events,
    drafts,
    outbox,
    setAccount,
    getSync: scope => syncsByScope.get(scope),
    stop() {
      stopPersisting();
      outbox.stop();
      for (const sync of syncsByScope.values()) sync.stop();
    },
  };
}
