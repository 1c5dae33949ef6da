import { LIMITS } from '@rifqa/rules';
import { EMPTY_SCOPE } from './scopeState';

const SAVE_DELAY_MS = 300;
const CACHED_MESSAGE_COUNT = 4 * LIMITS.messagePageSize;

const getListKey = scope => `chats/${scope}`;
const getThreadKey = (scope, chatId) => `chats/${scope}/${chatId}`;

async function loadScope(cache, scope) {
  const chats = await cache.getItem(getListKey(scope));
  const threads = await Promise.all(
    Object.values(chats).map(async chat => {
      const messages = await cache.getItem(getThreadKey(scope, chat.id));
      return [chat.id, messages?.[0]?.sequence ? messages : [chat.lastMessage]];
    }),
  );
  return [scope, { chats, threads: Object.fromEntries(threads) }];
}

/** A scope whose cache is missing or damaged is left out, and loads from the server. */
export async function loadCachedScopes(cache, scopes) {
  const results = await Promise.allSettled(scopes.map(scope => loadScope(cache, scope)));
  return Object.fromEntries(results.filter(result => result.value).map(result => result.value));
}

function saveScope(cache, scope, saved = EMPTY_SCOPE, current = EMPTY_SCOPE) {
  if (current.chats !== saved.chats) cache.setItem(getListKey(scope), current.chats);
  for (const chatId of Object.keys({ ...saved.threads, ...current.threads })) {
    const messages = current.threads[chatId];
    if (!messages) cache.removeItem(getThreadKey(scope, chatId));
    else if (messages !== saved.threads[chatId]) {
      cache.setItem(getThreadKey(scope, chatId), messages.slice(-CACHED_MESSAGE_COUNT));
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
