import { LIMITS } from '@rifqa/rules';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import { ErrorBar, Fill, Flex, IconButton, Text } from '../../../components';
import { useIsOnline, useLocale, useServices } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { getMessageKey } from '../store/voicePlayer';
import { useThreadRows } from '../useThreadRows';
import { useIsPartnerTyping } from '../useTyping';
import { MessageRow } from './MessageRow';

const NEAR_END_DISTANCE = 240;
const ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
const CONTENT_STYLE = { paddingHorizontal: spacing.md };
const JUMP_POSITION = { position: 'absolute', end: spacing.md, bottom: spacing.lg };

const TypingSign = styled(Text)`
  min-height: 20px;
  padding: 0 20px;
`;

function MessageList({ rows, chat, wardName, onReachOldest }) {
  const { t } = useLocale();
  const listRef = useRef(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const scrollToNewest = () => listRef.current?.scrollToEnd({ animated: false });

  const { message: newest } = rows.at(-1);
  const newestEntryId = newest.status && newest.clientId;
  useEffect(() => {
    if (newestEntryId) listRef.current.scrollToEnd();
  }, [newestEntryId]);

  function trackScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
    setIsNearEnd(
      contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE,
    );
  }

  return (
    // The keyboard resizes the list, which would otherwise cover the newest messages.
    <Flex onLayout={() => isNearEnd && scrollToNewest()}>
      <FlashList
        ref={listRef}
        testID="thread"
        data={rows}
        keyExtractor={row => getMessageKey(row.message)}
        getItemType={row => row.message.type}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            partner={chat.partner}
            wardName={wardName}
            isRead={chat.partnerReadAt >= item.message.sentAt}
          />
        )}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={trackScroll}
        onStartReached={onReachOldest}
        onStartReachedThreshold={1}
      />
      {!isNearEnd && (
        <IconButton
          variant="raised"
          size={44}
          icon="chevron-down"
          label={t('chat.jumpToNewest')}
          style={JUMP_POSITION}
          onPress={scrollToNewest}
        />
      )}
    </Flex>
  );
}

export function Thread({ scope, chat, wardName }) {
  const { t } = useLocale();
  const { chats } = useServices();
  const isOnline = useIsOnline();
  const rows = useThreadRows(scope, chat);
  const isTyping = useIsPartnerTyping(chat);
  const history = useMutation({ mutationFn: () => chats.getSync(scope).loadOlder(chat.id) });
  const loadOlder = history.mutate;
  const hasOlder = rows[0].message.sequence > 1;
  const needsFirstPage = hasOlder && rows.length < LIMITS.messagePageSize && isOnline;

  useEffect(() => {
    if (needsFirstPage) loadOlder();
  }, [needsFirstPage, loadOlder]);

  return (
    <Flex>
      {history.error && isOnline && <ErrorBar error={history.error} onRetry={loadOlder} />}
      {needsFirstPage && !history.error ? (
        <Fill>
          <ActivityIndicator aria-label={t('common.loading')} color={colors.rose} />
        </Fill>
      ) : (
        <MessageList
          rows={rows}
          chat={chat}
          wardName={wardName}
          onReachOldest={() => hasOlder && !history.isPending && loadOlder()}
        />
      )}
      <TypingSign variant="caption" color="deepRose">
        {isTyping &&
          t('chat.typing', { name: chat.partner.firstName, context: chat.partner.gender })}
      </TypingSign>
    </Flex>
  );
}
