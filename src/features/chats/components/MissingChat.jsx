import { useEffect, useState } from 'react';
import { EmptyState, ScrollScreen } from '../../../components';
import { useIsOnline, useLocale, useServices } from '../../../hooks';
import { ChatsPlaceholder } from './ChatsPlaceholder';

/** Shown for a `chatId` that is not in the store: it is new, or access to it was revoked. */
export function MissingChat({ scope, chatId }) {
  const { t } = useLocale();
  const { chats } = useServices();
  const isOnline = useIsOnline();
  const [hasAnswer, setHasAnswer] = useState(false);
  const sync = chats.getSync(scope);

  useEffect(() => {
    if (isOnline) sync?.reloadChat(chatId).then(setHasAnswer);
  }, [sync, chatId, isOnline]);

  return (
    <ScrollScreen>
      {sync && !hasAnswer ? (
        <ChatsPlaceholder />
      ) : (
        <EmptyState icon="chatbubbles-outline" title={t('errors.chat_unavailable')} />
      )}
    </ScrollScreen>
  );
}
