import { Refusal, SECOND_MS } from '@rifqa/rules';
import { beforeEach, expect, test, vi } from 'vitest';
import { createQueryClient, persistQueries, reloadAll } from '../../../src/services/queryCache.js';

const queryKey = ['profiles', 'own', 'discover'];
const LONG_LIST = { pages: Array(10).fill({ items: [] }), pageParams: Array(10).fill(null) };
let queryClient;
let cache;

const failFetch = code =>
  expect(
    queryClient.query({ queryKey, staleTime: 0, queryFn: () => Promise.reject(new Refusal(code)) }),
  ).rejects.toMatchObject({ code });

async function getDataAfterRestart() {
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);
  const restartedClient = createQueryClient();
  await persistQueries(restartedClient, cache);
  return restartedClient.getQueryData(queryKey);
}

beforeEach(async () => {
  vi.useFakeTimers();
  const values = new Map();
  cache = { getItem: key => values.get(key), setItem: (key, value) => values.set(key, value) };
  queryClient = createQueryClient();
  await persistQueries(queryClient, cache);
  queryClient.setQueryData(queryKey, LONG_LIST);
  return () => vi.useRealTimers();
});

test('a restart keeps the first three pages of a list', async () => {
  expect((await getDataAfterRestart()).pages).toHaveLength(3);
});

test('a restart keeps data whose last fetch failed offline', async () => {
  await failFetch('offline');
  expect(await getDataAfterRestart()).toBeDefined();
});

test('a restart drops data that the server has since refused', async () => {
  await failFetch('profile_unavailable');
  expect(await getDataAfterRestart()).toBeUndefined();
});

test('reloadAll shortens a long list and invalidates it', async () => {
  await reloadAll(queryClient);
  expect(queryClient.getQueryData(queryKey).pages).toHaveLength(3);
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
