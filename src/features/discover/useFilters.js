import { useApiQuery, useServices } from '../../hooks';
import { toQueryKey } from '../../services/queryCache';

/** Returns the query of the profile's saved filters, and the function that replaces them. */
export function useFilters(profile) {
  const { api, queryClient } = useServices();
  const path = `${profile.path}/filters`;

  async function saveFilters(filters) {
    queryClient.setQueryData(toQueryKey(path), await api.put(path, filters));
    queryClient.resetQueries({ queryKey: toQueryKey(`${profile.path}/discover`) });
  }

  return { filtersQuery: useApiQuery(path), saveFilters };
}
