import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScrollScreen } from '../../../components';
import { useIsForeground, useServices } from '../../../hooks';
import { useChatState } from '../useChats';
import { ChatHeader } from './ChatHeader';
import { ChatsPlaceholder } from './ChatsPlaceholder';
import { ClosedNotice } from './ClosedNotice';
import { Thread } from './Thread';

/** A chat as a member or, with `wardName`, a wali sees it. `renderFooter` serves an open chat. */
export function ChatView({ scope, chatId, wardName, renderFooter, ...headerProps }) {
  const { chats, voicePlayer } = useServices();
  const insets = useSafeAreaInsets();
  const chat = useChatState(scope, state => state.chats[chatId]);
  const isFocused = useIsFocused();
  const isOnScreen = useIsForeground() && isFocused;
  const unreadCount = chat?.unreadCount;

  useEffect(() => {
    if (isOnScreen && unreadCount > 0) chats.getSync(scope).markRead(chatId);
  }, [chats, scope, chatId, isOnScreen, unreadCount]);

  useEffect(() => {
    if (!isOnScreen) return undefined;
    return () => {
      voicePlayer.stopPlayback();
    };
  }, [voicePlayer, isOnScreen]);

  if (!chat) {
    return (
      <ScrollScreen>
        <ChatsPlaceholder />
      </ScrollScreen>
    );
  }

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
