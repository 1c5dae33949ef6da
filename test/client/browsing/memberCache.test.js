import { InfiniteQueryObserver } from '@tanstack/react-query';
import { beforeEach, expect, test } from 'vitest';
import {
  findCachedCard,
  removeMembers,
  updateMember,
} from '../../../src/features/members/memberCache.js';
import { createQueryClient, toQueryKey } from '../../../src/services/queryCache.js';

const profilePath = '/profiles/own';
const LIKE = { profilePath, memberId: 'first', changes: { isLiked: true } };
let queryClient;

const getKey = path => toQueryKey(profilePath + path);
const listItems = path => queryClient.getQueryData(getKey(path)).pages.flatMap(page => page.items);
const setList = (path, items) =>
  queryClient.setQueryData(getKey(path), { pages: [{ items }], pageParams: [null] });

const fetchNextPage = items =>
  new InfiniteQueryObserver(queryClient, {
    queryKey: getKey('/discover'),
    queryFn: async () => ({ items }),
    getNextPageParam: () => 'cursor',
  }).fetchNextPage();

beforeEach(() => {
  queryClient = createQueryClient();
  setList('/discover', [{ id: 'first' }]);
  return () => queryClient.clear();
});

test('an update reaches the card and the profile', () => {
  queryClient.setQueryData(getKey('/members/first'), { id: 'first' });
  updateMember(queryClient, LIKE);
  expect(listItems('/discover')).toEqual([{ id: 'first', isLiked: true }]);
  expect(queryClient.getQueryData(getKey('/members/first')).isLiked).toBe(true);
});

test('an update survives a page that was loading', async () => {
  const request = fetchNextPage([{ id: 'second' }]);
  updateMember(queryClient, LIKE);
  await request;
  expect(listItems('/discover')).toEqual([{ id: 'first', isLiked: true }, { id: 'second' }]);
});

test('a page that was loading does not bring a removed member back', async () => {
  const request = fetchNextPage([{ id: 'second' }]);
  removeMembers(queryClient, ['first']);
  await request;
  expect(listItems('/discover')).toEqual([{ id: 'second' }]);
});

test('a removal drops the member’s entries and profile, and outdates the counts', () => {
  setList('/explore/likes', [{ member: { id: 'first' } }]);
  queryClient.setQueryData(getKey('/explore'), { likes: { totalCount: 1 } });
  queryClient.setQueryData(getKey('/members/first'), { id: 'first' });

  removeMembers(queryClient, ['first']);

  expect(listItems('/explore/likes')).toEqual([]);
  expect(queryClient.getQueryData(getKey('/members/first'))).toBeUndefined();
  expect(queryClient.getQueryState(getKey('/explore')).isInvalidated).toBe(true);
});

test('a cached card is found in the viewer’s lists only', () => {
  setList('/interests/received', [{ id: 'interest', member: { id: 'second' } }]);
  const memberId = 'second';
  expect(findCachedCard(queryClient, { profilePath, memberId })).toEqual({ id: memberId });
  expect(
    findCachedCard(queryClient, { profilePath: '/profiles/sibling', memberId }),
  ).toBeUndefined();
});
