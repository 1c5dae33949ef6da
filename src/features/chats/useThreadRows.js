import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks';
import { getStartOfDay } from '../../i18n/useLocale';
import { isFromOther } from './store/scopeState';
import { getMessageKey } from './store/voicePlayer';
import { useChatState } from './useChats';

/** Returns the rows of a thread: its messages, then its outbox entries. */
export function useThreadRows(scope, chat) {
  const messages = useChatState(scope, state => state.threads[chat.id]);
  const entries = useStore(useServices().chats.outbox.store, state => state.entries);
  // The unread marker stays where it was when the chat opened.
  const [{ readAt, unreadCount }] = useState(chat);

  return useMemo(() => {
    const deliveredKeys = new Set(messages.map(getMessageKey));
    const pendingEntries = entries.filter(
      entry =>
        entry.chatId === chat.id &&
        entry.profileId === scope &&
        !deliveredKeys.has(getMessageKey(entry)),
    );
    const firstUnread =
      unreadCount > 0 &&
      messages.find(message => isFromOther(message, scope) && !(readAt >= message.sentAt));

    return [
      ...messages.map((message, index) => ({
        message,
        startsDay:
          index === 0
            ? message.sequence === 1
            : getStartOfDay(message.sentAt) !== getStartOfDay(messages[index - 1].sentAt),
        startsUnread: message === firstUnread,
      })),
      ...pendingEntries.map(entry => ({ message: entry })),
    ];
  }, [messages, entries, scope, chat.id, readAt, unreadCount]);
}
