import { useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components';
import { useServices } from '../../../hooks';
import { useChatState } from '../useChats';
import { useIsOnScreen } from '../useIsOnScreen';
import { ChatHeader } from './ChatHeader';
import { ClosedNotice } from './ClosedNotice';
import { MissingChat } from './MissingChat';
import { Thread } from './Thread';

/** A chat as a member or, with `wardName`, a wali sees it. `renderFooter` serves an open chat. */
export function ChatView({ scope, chatId, wardName, renderFooter, ...headerProps }) {
  const { chats, voicePlayer } = useServices();
  const insets = useSafeAreaInsets();
  const chat = useChatState(scope, state => state.chats[chatId]);
  const isOnScreen = useIsOnScreen();
  const hasUnread = chat?.unreadCount > 0;
  // The mark covers only the messages that have arrived, so it follows a catch-up page by page.
  const newestSentAt = useChatState(scope, state => state.threads[chatId]?.at(-1).sentAt);

  useEffect(() => {
    if (isOnScreen && hasUnread) chats.getSync(scope).markRead(chatId);
  }, [chats, scope, chatId, isOnScreen, hasUnread, newestSentAt]);

  useEffect(() => {
    if (!isOnScreen) return undefined;
    return () => {
      voicePlayer.stopPlayback();
    };
  }, [voicePlayer, isOnScreen]);

  if (!chat) return <MissingChat scope={scope} chatId={chatId} />;

  const isClosed = chat.state === 'ended' || (chat.isFrozen && !wardName);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen>
        <ChatHeader chat={chat} {...headerProps} />
        <Thread scope={scope} chat={chat} wardName={wardName} />
        {isClosed ? <ClosedNotice chat={chat} wardName={wardName} /> : renderFooter()}
      </Screen>
    </KeyboardAvoidingView>
  );
}
