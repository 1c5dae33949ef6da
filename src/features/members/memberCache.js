import { replaceListItems, ROOT_PATH, toQueryKey, updateQueries } from '../../services/queryCache';

/** An item of Discover is a card. One of Explore or Interests holds a card. */
const getCard = item => item.member ?? item;

/** Returns the member's card from any of the viewer's cached lists. */
export function findCachedCard(queryClient, { profilePath, memberId }) {
  const listCards = listPath =>
    queryClient
      .getQueriesData({ queryKey: toQueryKey(profilePath + listPath) })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap(page => page.items.map(getCard));
  // Discover comes first, because only its cards hold the like and the interest's status.
  return ['/discover', '/explore', '/interests']
    .flatMap(listCards)
    .find(card => card.id === memberId);
}

/** Changes one member in the viewer's cached Discover results and Profile Detail. */
export function updateMember(queryClient, { profilePath, memberId, changes }) {
  const applyChanges = member => ({ ...member, ...changes });
  replaceListItems(queryClient, `${profilePath}/discover`, {
    isMatch: card => card.id === memberId,
    getReplacements: card => [applyChanges(card)],
  });
  updateQueries(queryClient, `${profilePath}/members/${memberId}`, applyChanges);
}

/** Fetches again each cached list and profile that shows the member. */
export function reloadMember(queryClient, memberId) {
  const listCards = data => data.pages?.flatMap(page => page.items.map(getCard)) ?? [data];
  queryClient.invalidateQueries({
    predicate: ({ state: { data } }) =>
      Boolean(data) && listCards(data).some(card => card.id === memberId),
  });
}

/** Drops the members from every cached list, and from the counts of Explore. */
export function removeCards(queryClient, memberIds) {
  const isMatch = item => memberIds.includes(getCard(item).id);
  // Removals are broadcast to all clients, so only one that lists the member refetches counts.
  const isListed = queryClient
    .getQueriesData({})
    .some(([, data]) => data?.pages?.some(page => page.items.some(isMatch)));

  replaceListItems(queryClient, ROOT_PATH, { isMatch, getReplacements: () => [] });
  if (isListed) {
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes('explore') });
  }
}

/** Drops members who were deleted, suspended or blocked from every cached list and profile. */
export function removeMembers(queryClient, memberIds) {
  removeCards(queryClient, memberIds);
  queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey[2] === 'members' && memberIds.includes(queryKey[3]),
  });
}
