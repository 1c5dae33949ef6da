import { LIMITS } from '@rifqa/rules';
import { ignoreError } from '../../../services/ignoreError';

const KEY_PREFIX = 'chats/';
const SAVE_DELAY_MS = 300;
const CACHED_MESSAGE_COUNT = 4 * LIMITS.messagePageSize;

const getListKey = scope => KEY_PREFIX + scope;
const getThreadKey = (scope, chatId) => `${getListKey(scope)}/${chatId}`;

async function loadScope(cache, scope) {
  const chats = await cache.getItem(getListKey(scope));
  if (!chats || !Object.values(chats).every(chat => chat?.partner && chat.lastMessage)) return null;
  const threads = await Promise.all(
    Object.values(chats).map(async chat => {
      const messages = await cache.getItem(getThreadKey(scope, chat.id));
      return [chat.id, messages?.[0]?.sequence ? messages : [chat.lastMessage]];
    }),
  );
  return [scope, { chats, threads: Object.fromEntries(threads) }];
}

/**
 * A scope whose cache is missing or damaged is left out, and loads from the server. Whatever is not
 * loaded is removed, such as a scope that the account lost while the app was closed.
 */
export async function loadCachedScopes(cache, scopes) {
  const results = await Promise.allSettled(scopes.map(scope => loadScope(cache, scope)));
  const loadedScopes = results.filter(result => result.value).map(result => result.value);
  const loadedKeys = new Set(
    loadedScopes.flatMap(([scope, { threads }]) => [
      getListKey(scope),
      ...Object.keys(threads).map(chatId => getThreadKey(scope, chatId)),
    ]),
  );
  await cache
    .removeItems(key => key.startsWith(KEY_PREFIX) && !loadedKeys.has(key))
    .catch(ignoreError);
  return Object.fromEntries(loadedScopes);
}

/** Removes the item when there is no `value`. After a failed write, the next catch-up refills it. */
const writeItem = (cache, key, value) =>
  (value ? cache.setItem(key, value) : cache.removeItem(key)).catch(ignoreError);

function saveScope(cache, scope, saved, current) {
  if (current?.chats !== saved?.chats) writeItem(cache, getListKey(scope), current?.chats);
  for (const chatId of Object.keys({ ...saved?.threads, ...current?.threads })) {
    const messages = current?.threads[chatId];
    if (messages !== saved?.threads[chatId]) {
      writeItem(cache, getThreadKey(scope, chatId), messages?.slice(-CACHED_MESSAGE_COUNT));
    }
  }
}

/** Saves the lists and threads that change. Returns the function that stops saving. */
export function persistScopes(cache, store) {
  let savedScopes = store.getState();
  let saveTimer = null;

  function saveChanges() {
    const scopes = store.getState();
    for (const scope of Object.keys({ ...savedScopes, ...scopes })) {
      saveScope(cache, scope, savedScopes[scope], scopes[scope]);
    }
    savedScopes = scopes;
    saveTimer = null;
  }

  const unsubscribe = store.subscribe(() => {
    saveTimer ??= setTimeout(saveChanges, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}
