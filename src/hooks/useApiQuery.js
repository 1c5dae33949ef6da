import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { takePages, toQueryKey } from '../services/queryCache';
import { useServices } from '../services/ServicesContext';

export function useApiQuery(path, { params, ...options } = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: params ? [...toQueryKey(path), params] : toQueryKey(path),
    queryFn: () => api.get(path, { params }),
    ...options,
  });
}

/** Reads a paged list. Adds `items`, and `refresh`, which reloads from the first page. */
export function useApiList(path, options) {
  const { api, queryClient } = useServices();
  const queryKey = toQueryKey(path);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get(path, { params: { cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);

  function refresh() {
    queryClient.setQueryData(queryKey, data => takePages(data, 1));
    return query.refetch();
  }

  async function loadMore() {
    if (!query.hasNextPage) return;
    const { error } = await query.fetchNextPage({ cancelRefetch: false });
    // The server refuses a cursor from before a change of position or filters.
    if (error?.code === 'cursor_invalid') await refresh();
  }

  return {
    items,
    error: query.error,
    hasMore: query.hasNextPage,
    refresh,
    loadMore,
    retry: query.isFetchNextPageError ? loadMore : refresh,
  };
}
