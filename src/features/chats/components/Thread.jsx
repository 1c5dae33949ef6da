import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import { ErrorBar, Flex, PhotoViewer, Spinner } from '../../../components';
import { useIsOnline, useServices } from '../../../hooks';
import { spacing } from '../../../theme';
import { useThreadRows } from '../useThreadRows';
import { MessageList } from './MessageList';

// It floats above the list, so that showing it moves no message.
const HistoryStatus = styled.View`
  position: absolute;
  top: ${spacing.sm}px;
  right: ${spacing.md}px;
  left: ${spacing.md}px;
`;

export function Thread({ scope, chat, wardName }) {
  const { chats } = useServices();
  const isOnline = useIsOnline();
  const { rows, isPartial } = useThreadRows(scope, chat);
  // The viewer is not in the photo's row, which the list may recycle at any time.
  const [viewedUri, setViewedUri] = useState(null);
  const history = useMutation({ mutationFn: () => chats.getSync(scope).loadOlder(chat.id) });
  const loadOlder = history.mutate;
  const oldestSequence = rows[0].message.sequence;
  const canLoadOlder = oldestSequence > 1 && !isPartial && !history.isPending;

  useEffect(() => {
    if (isPartial && isOnline) loadOlder();
  }, [isPartial, isOnline, oldestSequence, loadOlder]);

  return (
    <Flex>
      {/* The key makes the list choose its opening position again once the history is there. */}
      <MessageList
        key={isPartial ? 'partial' : 'complete'}
        rows={rows}
        chat={chat}
        wardName={wardName}
        onReachOldest={() => canLoadOlder && loadOlder()}
        onViewPhoto={setViewedUri}
      />
      <HistoryStatus>
        {history.isPending && <Spinner />}
        {history.error && isOnline && <ErrorBar error={history.error} onRetry={loadOlder} />}
      </HistoryStatus>
      {viewedUri && (
        <PhotoViewer
          photos={[{ fullUrl: viewedUri, isPrivate: true }]}
          onClose={() => setViewedUri(null)}
        />
      )}
    </Flex>
  );
}
