import { LIMITS } from '@rifqa/rules';
import { useMemo, useState } from 'react';
import { getStartOfDay } from '../../i18n/useLocale';
import { getMessageKey } from './store/messageKey';
import { isUnread, reachesReadMark } from './store/scopeState';
import { useChatState, useOutboxEntries } from './useChats';

const MAX_OPENING_MESSAGES = 4 * LIMITS.messagePageSize;

const startsDay = (message, previous) =>
  previous
    ? getStartOfDay(message.sentAt) !== getStartOfDay(previous.sentAt)
    : message.sequence === 1;

/**
 * Returns the `rows` of a thread: its messages, then its outbox entries. `isPartial` is true until
 * they hold a full page and the first unread message.
 */
export function useThreadRows(scope, chat) {
  const messages = useChatState(scope, state => state.threads[chat.id]);
  const entries = useOutboxEntries(scope, chat.id);
  // The unread marker stays where it was when the chat opened.
  const [{ readAt, unreadCount }] = useState(chat);

  return useMemo(() => {
    const deliveredKeys = new Set(messages.map(getMessageKey));
    const pendingEntries = entries.filter(entry => !deliveredKeys.has(getMessageKey(entry)));
    const firstUnread =
      unreadCount > 0 &&
      reachesReadMark(messages, readAt) &&
      messages.find(message => isUnread(message, scope, readAt));
    const requiredCount =
      unreadCount > 0 && !firstUnread ? MAX_OPENING_MESSAGES : LIMITS.messagePageSize;

    return {
      isPartial: messages[0].sequence > 1 && messages.length < requiredCount,
      rows: [
        ...messages.map((message, index) => ({
          message,
          startsDay: startsDay(message, messages[index - 1]),
          startsUnread: message === firstUnread,
        })),
        ...pendingEntries.map(entry => ({ message: entry })),
      ],
    };
  }, [messages, entries, scope, readAt, unreadCount]);
}
