import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../hooks';
import { invalidatePath } from '../../services/queryCache';
import { useActiveProfile } from '../session';
import { updateMember } from './memberCache';

/** Returns a function that shows a like or its removal at once, and undoes it if it is not saved. */
export function useSetLike() {
  const { api, queryClient } = useServices();
  const { path: profilePath } = useActiveProfile();
  // The scope sends requests in turn, so that the last of several quick taps decides.
  const { mutateAsync: sendRequest } = useMutation({
    mutationFn: request => api.request(request),
    scope: { id: 'likes' },
  });

  return async ({ memberId, isLiked }) => {
    const url = `${profilePath}/members/${memberId}/like`;
    const showLike = value =>
      updateMember(queryClient, { profilePath, memberId, changes: { isLiked: value } });

    showLike(isLiked);
    try {
      await sendRequest({ method: isLiked ? 'put' : 'delete', url });
    } catch (error) {
      showLike(!isLiked);
      throw error;
    }

    // A fetch that completed before the request can have restored the previous `isLiked`.
    const hasLaterTap =
      queryClient.isMutating({ predicate: ({ state }) => state.variables?.url === url }) > 0;
    if (!hasLaterTap) showLike(isLiked);
    invalidatePath(queryClient, `${profilePath}/explore/liked`);
  };
}
