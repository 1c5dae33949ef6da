import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../hooks';
import { selectDraft } from './store/drafts';
import { EMPTY_SCOPE } from './store/scopeState';

export const useChatState = (scope, selectValue) =>
  useStore(useServices().chats.store, scopes => selectValue(scopes[scope] ?? EMPTY_SCOPE));

export const useDraft = chat =>
  useStore(useServices().chats.drafts.store, state => selectDraft(state, chat));

export const useOutboxEntries = (scope, chatId) =>
  useStore(
    useServices().chats.outbox.store,
    useShallow(({ entries }) =>
      entries.filter(entry => entry.profileId === scope && entry.chatId === chatId),
    ),
  );

/** Returns the scope's chats, most recent first, or undefined before they have loaded. */
export function useChatList(scope) {
  const chatsById = useStore(useServices().chats.store, scopes => scopes[scope]?.chats);
  return useMemo(
    () =>
      chatsById &&
      Object.values(chatsById).sort(
        (first, second) => new Date(second.lastMessage.sentAt) - new Date(first.lastMessage.sentAt),
      ),
    [chatsById],
  );
}

const countUnread = ({ chats }) =>
  Object.values(chats).reduce((sum, chat) => sum + chat.unreadCount, 0);

/** Returns the number of unread messages, by scope. */
export const useUnreadCounts = () =>
  useStore(
    useServices().chats.store,
    useShallow(scopes =>
      Object.fromEntries(
        Object.entries(scopes).map(([scope, state]) => [scope, countUnread(state)]),
      ),
    ),
  );
