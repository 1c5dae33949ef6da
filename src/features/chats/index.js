export { ChatRow } from './components/ChatRow';
export { ChatView } from './components/ChatView';
export { ChatsPlaceholder } from './components/ChatsPlaceholder';
export { EndChatSheet } from './components/EndChatSheet';
export { createChats } from './store/chats';
export { createVoicePlayer } from './store/voicePlayer';
export { useChatList, useChatState, useUnreadCounts } from './useChats';
