import { DAY_MS, MINUTE_MS } from '@rifqa/rules';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { ignoreError } from './ignoreError';

const MAX_AGE_MS = 14 * DAY_MS;
const MAX_PERSISTED_QUERIES = 80;
const MAX_PERSISTED_PAGES = 3;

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

export const takePages = (data, pageCount) =>
  data?.pages
    ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
    : data;

export const invalidatePath = (queryClient, path) =>
  queryClient.invalidateQueries({ queryKey: toQueryKey(path) });

/** A list that was scrolled far is left alone: each of its pages would be fetched again in turn. */
export const invalidateAll = queryClient =>
  queryClient.invalidateQueries({
    predicate: query => !(query.state.data?.pages?.length > MAX_PERSISTED_PAGES),
  });

/** Applies `updateItems` to each page of every cached list under `path`. */
export const updateLists = (queryClient, path, updateItems) =>
  queryClient.setQueriesData(
    { queryKey: toQueryKey(path) },
    data =>
      data?.pages && {
        ...data,
        pages: data.pages.map(page => ({ ...page, items: updateItems(page.items) })),
      },
  );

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
    // The default would drop the last results as soon as an offline fetch fails.
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined && query.gcTime > 0,
    },
  };
  // The library removes a snapshot that it cannot read.
  await persistQueryClientRestore(options).catch(ignoreError);
  return persistQueryClientSubscribe(options);
}
