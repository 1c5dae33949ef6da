import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colors, spacing } from '../theme';
import { ErrorBar } from './ErrorBar';
import { LoadError } from './QueryView';
import { Skeleton } from './Skeleton';

const EmptyFrame = styled.View`
  padding-top: ${spacing.xxl}px;
`;

const ErrorFrame = styled.View`
  padding: ${spacing.xs}px ${spacing.md}px;
`;

/** A tab bar keeps a list clear of the home indicator. Without one, the list's padding must. */
function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** A list from `useApiList` with its loading, empty, error and end states. */
export function PagedList({ list, rowHeight, empty, end, inset = spacing.md, ...props }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = inset + useBottomInset();
  const { items, error, hasMore, isNextPageError } = list;
  // The offline bar already explains that failure.
  const hasRefreshError = items && error && !isNextPageError && error.code !== 'offline';

  async function refreshList() {
    setIsRefreshing(true);
    await list.refresh();
    setIsRefreshing(false);
  }

  function renderEmpty() {
    if (!items && !error) return <Skeleton height={rowHeight} />;
    return (
      <EmptyFrame>{items ? empty : <LoadError error={error} onRetry={list.refresh} />}</EmptyFrame>
    );
  }

  function renderFooter() {
    if (!items?.length) return null;
    if (error && isNextPageError) return <ErrorBar error={error} onRetry={list.loadMore} />;
    return hasMore ? <Skeleton height={rowHeight} count={1} /> : end;
  }

  return (
    <>
      {hasRefreshError && (
        <ErrorFrame>
          <ErrorBar error={error} onRetry={refreshList} />
        </ErrorFrame>
      )}
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        contentContainerStyle={{ padding: inset, paddingTop: spacing.sm, paddingBottom }}
        // New items arrive at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={renderFooter()}
        onEndReached={list.loadMore}
        onEndReachedThreshold={3}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.rose}
            colors={[colors.rose]}
          />
        }
        {...props}
      />
    </>
  );
}
