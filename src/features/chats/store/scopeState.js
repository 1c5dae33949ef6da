// Pure changes to one scope's `{chats, threads}`. A thread is the latest messages of a chat, with
// no gap in their `sequence`.

export const EMPTY_SCOPE = { chats: {}, threads: {} };

export const isFromOther = (message, readerId) =>
  Boolean(message.senderProfileId) && message.senderProfileId !== readerId;

/** `readAt` is null until the reader first opens the chat. */
export const isUnread = (message, readerId, readAt) =>
  isFromOther(message, readerId) && !(readAt >= message.sentAt);

/** True when `thread` holds every message that was sent after `readAt`. */
export const reachesReadMark = ([oldest], readAt) =>
  oldest.sequence === 1 || readAt >= oldest.sentAt;

const setThread = (state, chatId, messages) => ({
  ...state,
  threads: { ...state.threads, [chatId]: messages },
});

export const patchChat = (state, chatId, changes) => ({
  ...state,
  chats: { ...state.chats, [chatId]: { ...state.chats[chatId], ...changes } },
});

/** Stores `chat`. Its thread restarts from the last message unless it is within `maxGap` of it. */
export function putChat(state, chat, maxGap) {
  const thread = state.threads[chat.id];
  // The server erases the media previews of a member who leaves, so the copies here go too.
  const hasJustLeft = chat.partner.hasLeft && !state.chats[chat.id]?.partner.hasLeft;
  const canCatchUp =
    thread && !hasJustLeft && chat.lastMessage.sequence - thread.at(-1).sequence <= maxGap;
  return setThread(
    patchChat(state, chat.id, chat),
    chat.id,
    canCatchUp ? thread : [chat.lastMessage],
  );
}

export function keepChats(state, isKept) {
  const filterById = byId =>
    Object.fromEntries(Object.entries(byId).filter(([chatId]) => isKept(state.chats[chatId])));
  return { chats: filterById(state.chats), threads: filterById(state.threads) };
}

/** Adds consecutive `messages` at either end of a thread. Repeats, and any past a gap, are ignored. */
export function mergeMessages(state, chatId, messages) {
  const thread = state.threads[chatId];
  if (!thread) return state;
  const [first, last] = [thread[0].sequence, thread.at(-1).sequence];
  const older = messages.filter(message => message.sequence < first);
  const newer = messages.filter(message => message.sequence > last);
  if (older.at(-1)?.sequence === first - 1) return setThread(state, chatId, [...older, ...thread]);
  if (newer[0]?.sequence === last + 1) return setThread(state, chatId, [...thread, ...newer]);
  return state;
}

/** Applies the message that directly follows the chat's `lastMessage`. */
export function advanceChat(state, message, readerId) {
  const { id, readAt, unreadCount } = state.chats[message.chatId];
  const addedCount = Number(isUnread(message, readerId, readAt));
  const changes = { lastMessage: message, unreadCount: unreadCount + addedCount };
  return mergeMessages(patchChat(state, id, changes), id, [message]);
}

export function applyReadMark(state, { chatId, readerId: markerId, readAt }, readerId) {
  const chat = state.chats[chatId];
  if (markerId === chat.partner.id) return patchChat(state, chatId, { partnerReadAt: readAt });
  if (markerId !== readerId || readAt < chat.readAt) return state;

  const thread = state.threads[chatId];
  const isCurrent = thread.at(-1).sequence >= chat.lastMessage.sequence;
  const unreadCount =
    isCurrent && reachesReadMark(thread, readAt)
      ? thread.filter(message => isUnread(message, readerId, readAt)).length
      : chat.unreadCount;
  return patchChat(state, chatId, { readAt, unreadCount });
}
