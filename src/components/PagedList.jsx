import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors, spacing } from '../theme';
import { ErrorBar } from './Notice';
import { LoadError, Skeleton } from './QueryView';

/** A list from `useApiList` with its loading, empty, error and end states. */
export function PagedList({ list, rowHeight, empty, end, inset = spacing.md, ...props }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { items, error, hasMore } = list;

  async function refreshList() {
    setIsRefreshing(true);
    await list.refresh();
    setIsRefreshing(false);
  }

  function renderEmpty() {
    if (items) return empty;
    return error ? (
      <LoadError error={error} onRetry={list.retry} />
    ) : (
      <Skeleton height={rowHeight} />
    );
  }

  function renderFooter() {
    if (!items?.length) return null;
    if (error) return <ErrorBar error={error} onRetry={list.retry} />;
    return hasMore ? <Skeleton height={rowHeight} count={1} /> : end;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      contentContainerStyle={{ padding: inset, paddingTop: spacing.sm }}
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
  );
}
