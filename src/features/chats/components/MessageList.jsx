import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Flex, IconButton } from '../../../components';
import { useLocale } from '../../../hooks';
import { spacing } from '../../../theme';
import { getMessageKey } from '../store/messageKey';
import { MessageRow } from './MessageRow';

const NEAR_END_DISTANCE = 120;
const ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
const CONTENT_STYLE = { paddingHorizontal: spacing.md, paddingBottom: spacing.sm };
const JUMP_POSITION = { position: 'absolute', end: spacing.md, bottom: spacing.lg };

/** Opens at the unread marker, or else at the newest message. */
export function MessageList({ rows, chat, wardName, onReachOldest, onViewPhoto }) {
  const { t } = useLocale();
  const isAnimated = !useReducedMotion();
  const listRef = useRef(null);
  const heightRef = useRef(0);
  const topSequenceRef = useRef(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [unreadIndex] = useState(() => rows.findIndex(row => row.startsUnread));
  const scrollToNewest = () => listRef.current.scrollToEnd({ animated: false });

  const { message: newest } = rows.at(-1);
  const sendingId = ['uploading', 'waiting'].includes(newest.status) && newest.clientId;
  useEffect(() => {
    if (sendingId) listRef.current.scrollToEnd({ animated: isAnimated });
  }, [sendingId, isAnimated]);

  // The list's own anchoring drifts when a page lands right above the viewport, where its rows are
  // measured at once. The reader is then waiting at the top, so no fling is interrupted.
  const oldestSequence = rows[0].message.sequence;
  useEffect(() => {
    if (topSequenceRef.current > oldestSequence) {
      listRef.current.scrollToIndex({ index: topSequenceRef.current - oldestSequence });
    }
  }, [oldestSequence]);

  // A list that opens at its first row reports no scroll.
  function trackInitialPosition() {
    if (unreadIndex !== 0) return;
    const list = listRef.current;
    setIsNearEnd(
      list.getChildContainerDimensions().height - list.getWindowSize().height < NEAR_END_DISTANCE,
    );
  }

  function trackScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
    topSequenceRef.current = contentOffset.y <= 0 ? oldestSequence : null;
    setIsNearEnd(
      contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE,
    );
  }

  // The keyboard shrinks the list, which would otherwise hide the newest messages.
  function trackHeight({ nativeEvent: { layout } }) {
    if (isNearEnd && layout.height < heightRef.current) scrollToNewest();
    heightRef.current = layout.height;
  }

  return (
    <Flex onLayout={trackHeight}>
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
            onViewPhoto={onViewPhoto}
          />
        )}
        contentContainerStyle={CONTENT_STYLE}
        initialScrollIndex={unreadIndex >= 0 ? unreadIndex : undefined}
        maintainVisibleContentPosition={{ ...ANCHORING, animateAutoScrollToBottom: isAnimated }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onLoad={trackInitialPosition}
        onScroll={trackScroll}
        onStartReached={onReachOldest}
        onStartReachedThreshold={3}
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
