import { useNavigationState, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useApiList, useApiQuery, useServices } from '../../hooks';
import { ignoreError } from '../../services/ignoreError';
import { toQueryKey } from '../../services/queryCache';

/** Reloads a list on each visit and then marks it seen, so that its "New" marks show once. */
export function useExploreList(explorePath, listName) {
  const { api, queryClient } = useServices();
  const listPath = `${explorePath}/${listName}`;
  const countsQuery = useApiQuery(explorePath);
  const list = useApiList(listPath);
  // Unlike focus, this holds while a profile is open, so the marks are still there on return.
  const { key } = useRoute();
  const isTabSelected = useNavigationState(state => state.routes[state.index].key === key);

  const reloadList = useCallback(
    () =>
      queryClient
        .invalidateQueries(
          { queryKey: toQueryKey(explorePath) },
          { throwOnError: true, cancelRefetch: false },
        )
        .then(() => api.post(`${listPath}/seen`))
        .catch(ignoreError),
    [api, queryClient, explorePath, listPath],
  );

  useEffect(() => {
    if (isTabSelected) reloadList();
  }, [isTabSelected, reloadList]);

  return { counts: countsQuery.data, list: { ...list, refresh: reloadList } };
}
