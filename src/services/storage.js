import { createStore } from 'zustand/vanilla';
import { ignoreError } from './ignoreError';

// The prefix is the version of the phone's storage format.
export const LANGUAGE_KEY = 'v1/language';
/** Copies of the server's data, which can be dropped at any time. */
export const CACHE_PREFIX = 'v1/cache/';
/** Data that exists only on this phone: outboxes, drafts and preferences. */
export const LOCAL_PREFIX = 'v1/local/';

export async function removeKeys(storage, isMatch) {
  await storage.removeMany((await storage.getAllKeys()).filter(isMatch));
}

/** JSON values under one key prefix. After `close`, a late write cannot undo a wipe. */
export function createNamespace(storage, prefix) {
  let isClosed = false;
  return {
    /** Returns null for a missing or damaged value. */
    getItem: key =>
      storage
        .getItem(prefix + key)
        .then(JSON.parse)
        .catch(() => null),

    async setItem(key, value) {
      if (!isClosed) await storage.setItem(prefix + key, JSON.stringify(value));
    },

    removeItem: key => storage.removeItem(prefix + key),

    removeItems: isMatch =>
      removeKeys(storage, key => key.startsWith(prefix) && isMatch(key.slice(prefix.length))),

    close() {
      isClosed = true;
    },
  };
}

/** Returns a store that starts from its saved state and saves each change. */
export async function loadPersistedStore(namespace, key, initialState) {
  const savedState = await namespace.getItem(key);
  const store = createStore(() => ({ ...initialState, ...savedState }));
  // Each write holds the whole state, so the next one makes up for one that fails.
  store.subscribe(state => namespace.setItem(key, state).catch(ignoreError));
  return store;
}
