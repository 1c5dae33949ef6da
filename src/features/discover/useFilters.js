import { useApiQuery, useServices } from '../../hooks';
import { toQueryKey } from '../../services/queryCache';

/** Returns the query of the profile's saved filters, and the functions that change them. */
export function useFilters(profile) {
  const { api, queryClient } = useServices();
  const path = `${profile.path}/filters`;
  const results = { queryKey: toQueryKey(`${profile.path}/discover`) };
  const filtersQuery = useApiQuery(path);

  const putFilters = async filters =>
    queryClient.setQueryData(toQueryKey(path), await api.put(path, filters));

  async function saveFilters(filters) {
    await putFilters(filters);
    queryClient.resetQueries(results);
  }

  /** The added results follow those already seen, so the list keeps its scroll position. */
  async function widenDistance(maxKm) {
    await putFilters({ ...filtersQuery.data, maxKm });
    await queryClient.invalidateQueries(results);
  }

  return { filtersQuery, saveFilters, widenDistance };
}
