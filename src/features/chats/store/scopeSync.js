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
  patchChat,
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
  let isCatchUpQueued = false;
  let isStopped = false;

  const getState = () => store.getState()[scope] ?? EMPTY_SCOPE;

  function updateState(change, ...args) {
    if (!isStopped) store.setState({ [scope]: change(getState(), ...args) });
  }

  /** Resolves to whether `task` succeeded. */
  const enqueueTask = task =>
    queue.add(async () => {
      if (isStopped) return false;
      try {
        await task();
        return true;
      } catch {
        // The state is now behind. Reconnecting catches up, with the connection's backoff.
        if (!isStopped && !isCatchUpQueued) connection.restart();
        return false;
      }
    });

  function sendReadMark(chatId, readAt) {
    updateState(applyReadMark, { chatId, readerId, readAt }, readerId);
    connection.request('chat.read', { chatId, profileId, readAt }).catch(ignoreError);
  }

  async function fetchMessages(chatId, params) {
    const { items, hasMore } = await api.get(`${chatsPath}/${chatId}/messages`, { params });
    updateState(mergeMessages, chatId, items);
    return hasMore;
  }

  async function storeChat(chat) {
    const getReadAt = () => getState().chats[chat.id]?.readAt;
    const getNewest = () => getState().threads[chat.id].at(-1);
    const isReadMarkUnsent = getReadAt() > (chat.readAt ?? '');
    const readAt = isReadMarkUnsent ? getReadAt() : chat.readAt;
    updateState(putChat, { ...chat, readAt }, MAX_CATCH_UP_MESSAGES);

    let isBehind = getNewest().sequence < chat.lastMessage.sequence;
    while (isBehind && !isStopped) {
      isBehind = await fetchMessages(chat.id, { after: getNewest().sentAt });
    }
    if (isReadMarkUnsent) sendReadMark(chat.id, getReadAt());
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
    updateState(keepChats, chat => chatIds.has(chat.id));
    await Promise.all(chats.map(storeChat));
  }

  function catchUp() {
    if (isCatchUpQueued) return;
    isCatchUpQueued = true;
    enqueueTask(() => {
      isCatchUpQueued = false;
      return fetchAllChats();
    });
  }

  async function fetchChat(chatId) {
    try {
      await storeChat(await api.get(`${chatsPath}/${chatId}`));
    } catch (error) {
      if (error.code !== 'chat_unavailable') throw error;
      updateState(keepChats, chat => chat.id !== chatId);
    }
  }

  async function applyMessage(message) {
    const chat = getState().chats[message.chatId];
    if (!chat) return;
    const sequenceDelta = message.sequence - chat.lastMessage.sequence;
    if (sequenceDelta === 1) updateState(advanceChat, message, readerId);
    else if (sequenceDelta > 1) await fetchChat(chat.id);
  }

  async function receiveMessage(message) {
    await applyMessage(message);
    const chat = getState().chats[message.chatId];
    if (chat && isFromOther(message, readerId)) onIncoming({ scope, chat, message });
  }

  const refreshChat = data => data.scope === scope && fetchChat(data.chatId);
  const tasksByEvent = {
    'message.new': receiveMessage,
    'chat.updated': refreshChat,
    'chat.ended': refreshChat,
    'chat.read': mark =>
      getState().chats[mark.chatId] && updateState(applyReadMark, mark, readerId),
  };

  return {
    catchUp,
    markRead: chatId => sendReadMark(chatId, getState().threads[chatId].at(-1).sentAt),
    handleEvent: (event, data) =>
      tasksByEvent[event] && enqueueTask(() => tasksByEvent[event](data)),
    patchChat: (chatId, changes) =>
      getState().chats[chatId] && updateState(patchChat, chatId, changes),
    reloadChat: chatId => enqueueTask(() => fetchChat(chatId)),
    loadOlder: chatId => fetchMessages(chatId, { before: getState().threads[chatId][0].sentAt }),

    /** Adds an acknowledged message. Resolves to false if its thread is still behind it. */
    async addMessage(message) {
      await enqueueTask(() => applyMessage(message));
      const thread = getState().threads[message.chatId];
      return !thread || thread.at(-1).sequence >= message.sequence;
    },

    stop() {
      isStopped = true;
    },
  };
}
