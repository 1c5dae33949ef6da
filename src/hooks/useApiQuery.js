import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { ignoreError } from '../services/ignoreError';
import { toQueryKey, truncateLists } from '../services/queryCache';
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
  const queryOptions = {
    queryKey,
    queryFn: ({ pageParam }) => api.get(path, { params: { cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  };
  const query = useInfiniteQuery(queryOptions);
  const { data, hasNextPage, isFetching, isRefetching, isFetchNextPageError } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  useEffect(() => () => truncateLists(queryClient, path), [queryClient, path]);

  // The loaded pages stay until the first one has arrived. A failure becomes the query's `error`.
  async function refresh() {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.infiniteQuery({ ...queryOptions, pages: 1, staleTime: 0 }).catch(ignoreError);
  }

  async function loadMore() {
    if (!hasNextPage) return;
    // During a refetch, `fetchNextPage` would join it and add no page.
    if (isRefetching) await query.refetch({ cancelRefetch: false });
    const { error } = await query.fetchNextPage({ cancelRefetch: false });
    // The server refuses a cursor from before a change of position or filters.
    if (error?.code === 'cursor_invalid') await refresh();
  }

  // A reconnection refetches only the loaded pages, and the list does not report its end again.
  const needsNextPage = useRef(false);
  const { fetchNextPage, isSuccess } = query;
  useEffect(() => {
    if (isFetchNextPageError) {
      needsNextPage.current = true;
    } else if (needsNextPage.current && isSuccess && !isFetching) {
      needsNextPage.current = false;
      fetchNextPage();
    }
  }, [isFetchNextPageError, isSuccess, isFetching, fetchNextPage]);

  return {
    items,
    error: isFetching ? null : query.error,
    isNextPageError: isFetchNextPageError,
    hasMore: hasNextPage,
    refresh,
    loadMore,
  };
}
