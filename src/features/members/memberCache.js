import { toQueryKey, updateLists } from '../../services/queryCache';

/** Changes one member in the viewer's cached Discover results and Profile Detail. */
export function updateMember(queryClient, { profilePath, memberId, changes }) {
  updateLists(queryClient, `${profilePath}/discover`, members =>
    members.map(member => (member.id === memberId ? { ...member, ...changes } : member)),
  );
  queryClient.setQueriesData(
    { queryKey: toQueryKey(`${profilePath}/members/${memberId}`) },
    member => member && { ...member, ...changes },
  );
}

/** Drops members who were deleted, suspended or blocked from every cached list and profile. */
export function removeMembers(queryClient, memberIds) {
  const isRemoved = item => memberIds.includes(item.member?.id ?? item.id);
  const listQueries = queryClient
    .getQueryCache()
    .findAll({
      predicate: query =>
        Boolean(query.state.data?.pages?.some(page => page.items.some(isRemoved))),
    });

  for (const { queryKey } of listQueries) {
    updateLists(queryClient, `/${queryKey.join('/')}`, items =>
      items.filter(item => !isRemoved(item)),
    );
  }
  queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey[2] === 'members' && memberIds.includes(queryKey[3]),
  });
  if (listQueries.length > 0) {
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.at(-1) === 'explore' });
  }
}
