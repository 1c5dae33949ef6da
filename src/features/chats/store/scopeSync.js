import { LIMITS, WALI_SCOPE } from '@rifqa/rules';
import PQueue from 'p-queue';
import { ignoreError } from '../../../services/ignoreError';
import {
  advanceChat,
  applyReadMark,
  EMPTY_SCOPE,
  isFromOther,
  keepChats,
  mergeMessages,
  putChat,
} from './scopeState';

const MAX_CATCH_UP_MESSAGES = 10 * LIMITS.messagePageSize;

export const getChatsPath = scope =>
  scope === WALI_SCOPE ? '/wali/chats' : `/profiles/${scope}/chats`;

/**
 * Keeps one scope of `store` equal to the server. Catch-ups and live events run one at a time, so an
 * event that arrives during a catch-up is applied after it.
 */
export function createScopeSync({ scope, readerId, store, api, connection, onIncoming }) {
  const chatsPath = getChatsPath(scope);
  const profileId = scope === WALI_SCOPE ? undefined : scope;
  const queue = new PQueue({ concurrency: 1 });
  let isStopped = false;

  const getState = () => store.getState()[scope] ?? EMPTY_SCOPE;

  function updateState(change, ...args) {
    if (!isStopped) store.setState({ [scope]: change(getState(), ...args) });
  }

  /** A task that fails leaves the state behind, so the connection restarts to catch up. */
  const enqueueTask = task => queue.add(task).catch(() => isStopped || connection.restart());

  function markRead(chatId) {
    const readAt = getState().chats[chatId].lastMessage.sentAt;
    updateState(applyReadMark, { chatId, readerId, readAt }, readerId);
    connection.request('chat.read', { chatId, profileId, readAt }).catch(ignoreError);
  }

  async function fetchMessages(chatId, params) {
    const { items, hasMore } = await api.get(`${chatsPath}/${chatId}/messages`, { params });
    updateState(mergeMessages, chatId, items);
    return hasMore;
  }

  async function storeChat(chat) {
    const wasReadOffline =
      chat.unreadCount > 0 && getState().chats[chat.id]?.readAt >= chat.lastMessage.sentAt;
    updateState(putChat, chat, MAX_CATCH_UP_MESSAGES);
    if (wasReadOffline) markRead(chat.id);

    const getNewest = () => getState().threads[chat.id].at(-1);
    let isBehind = getNewest().sequence < chat.lastMessage.sequence;
    while (isBehind) isBehind = await fetchMessages(chat.id, { after: getNewest().sentAt });
  }

  async function fetchAllChats() {
    const chats = [];
    let cursor = null;
    do {
      const page = await api.get(chatsPath, { params: { cursor } });
      chats.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);

    const chatIds = new Set(chats.map(chat => chat.id));
    updateState(keepChats, chatId => chatIds.has(chatId));
    await Promise.all(chats.map(storeChat));
  }

  async function fetchChat(chatId) {
    try {
      await storeChat(await api.get(`${chatsPath}/${chatId}`));
    } catch (error) {
      if (error.code !== 'chat_unavailable') throw error;
      updateState(keepChats, otherId => otherId !== chatId);
    }
  }

  async function applyMessage(message) {
    const chat = getState().chats[message.chatId];
    if (!chat) return;
    const step = message.sequence - chat.lastMessage.sequence;
    if (step === 1) updateState(advanceChat, message, readerId);
    else if (step > 1) await fetchChat(chat.id);
  }

  async function receiveMessage(message) {
    await applyMessage(message);
    const chat = getState().chats[message.chatId];
    if (chat && isFromOther(message, readerId)) onIncoming({ scope, chat, message });
  }

  const refreshChat = data => data.scope === scope && fetchChat(data.chatId);
  const tasksByEvent = {
    ready: fetchAllChats,
    'message.new': receiveMessage,
    'chat.updated': refreshChat,
    'chat.ended': refreshChat,
    'chat.read': mark =>
      getState().chats[mark.chatId] && updateState(applyReadMark, mark, readerId),
  };

  return {
    markRead,
    handleEvent: (event, data) =>
      tasksByEvent[event] && enqueueTask(() => tasksByEvent[event](data)),
    catchUp: () => connection.isReady() && enqueueTask(fetchAllChats),
    reloadChat: chatId => enqueueTask(() => fetchChat(chatId)),
    addMessage: message => enqueueTask(() => applyMessage(message)),
    loadOlder: chatId => fetchMessages(chatId, { before: getState().threads[chatId][0].sentAt }),
    stop() {
      isStopped = true;
    },
  };
}
