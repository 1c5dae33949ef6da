import { DAY_MS, MINUTE_MS } from '@rifqa/rules';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { ignoreError } from './ignoreError';
import { isTransient } from './refusals';

const MAX_AGE_MS = 14 * DAY_MS;
const MAX_PERSISTED_QUERIES = 80;
const MAX_PERSISTED_PAGES = 3;

/** The path under which every query lies. */
export const ROOT_PATH = '';

// The key of a query is its API path split at each slash, followed by any parameters.
export const toQueryKey = path => path.split('/').slice(1);

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // A failure shows at once, with a retry button, and a reconnection fetches again by itself.
      queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS, gcTime: DAY_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

const takePages = (data, pageCount) =>
  data.pages?.length > pageCount
    ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
    : data;

export const invalidatePath = (queryClient, path) =>
  queryClient.invalidateQueries({ queryKey: toQueryKey(path) });

/**
 * Applies `updateData` to every cached query under `path`. A fetch in progress would overwrite the
 * change with older data, so `updateData` runs again on its result and must be idempotent.
 */
export function updateQueries(queryClient, path, updateData) {
  function applyUpdate({ queryKey, state: { data, dataUpdatedAt } }) {
    const nextData = data && updateData(data);
    if (nextData !== data) {
      queryClient.setQueryData(queryKey, nextData, { updatedAt: dataUpdatedAt });
    }
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey: toQueryKey(path) })) {
    if (query.state.fetchStatus === 'fetching') {
      query.promise.then(() => applyUpdate(query), ignoreError);
    }
    applyUpdate(query);
  }
}

/** Replaces each item that `isMatch`, in every list under `path`, with `getReplacements(item)`. */
export const replaceListItems = (queryClient, path, { isMatch, getReplacements }) =>
  updateQueries(queryClient, path, data => {
    if (!data.pages?.some(page => page.items.some(isMatch))) return data;
    const replaceItem = item => (isMatch(item) ? getReplacements(item) : [item]);
    const pages = data.pages.map(page => ({ ...page, items: page.items.flatMap(replaceItem) }));
    return { ...data, pages };
  });

/** Shortens the lists under `path`, so that fetching them again takes few requests. */
export const truncateLists = (queryClient, path) =>
  updateQueries(queryClient, path, data => takePages(data, MAX_PERSISTED_PAGES));

/** For a change that makes every list wrong, however far it was scrolled. */
export function reloadAll(queryClient) {
  truncateLists(queryClient, ROOT_PATH);
  return queryClient.invalidateQueries();
}

/** Data survives a failed connection, but not a refusal such as that of a profile that has gone. */
const shouldPersist = ({ gcTime, state: { data, error } }) =>
  data !== undefined && gcTime > 0 && (!error || isTransient(error));

function trimSnapshot(snapshot) {
  const queries = [...snapshot.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERIES)
    .map(query => {
      const data = takePages(query.state.data, MAX_PERSISTED_PAGES);
      return { ...query, state: { ...query.state, data, status: 'success', error: null } };
    });
  return { ...snapshot, clientState: { mutations: [], queries } };
}

/** Restores the saved queries and keeps saving them. Returns the function that stops saving. */
export async function persistQueries(queryClient, cache) {
  const options = {
    queryClient,
    maxAge: MAX_AGE_MS,
    persister: createAsyncStoragePersister({
      storage: cache,
      key: 'queries',
      serialize: trimSnapshot,
      deserialize: snapshot => snapshot,
    }),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersist },
  };
  // The library removes a snapshot that it cannot read.
  await persistQueryClientRestore(options).catch(ignoreError);
  return persistQueryClientSubscribe(options);
}
