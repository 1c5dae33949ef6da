import { useEffect, useState } from 'react';
import { EmptyState, ScrollScreen } from '../../../components';
import { useIsOnline, useLocale, useServices } from '../../../hooks';
import { ChatsPlaceholder } from './ChatsPlaceholder';

/** A chat that is not on this phone: it has only just begun, or the reader has lost it. */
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
