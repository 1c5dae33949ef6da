import { invalidatePath } from '../../services/queryCache';
import { updateMember } from '../members';
import { getProfilePath } from '../session';

/** Brings every view of one profile's interest with one member up to date. */
export function refreshInterests(queryClient, { profileId, memberId, interestStatus }) {
  const profilePath = getProfilePath(profileId);
  updateMember(queryClient, { profilePath, memberId, changes: { interestStatus } });
  const stalePaths = ['/interests', '/explore', `/members/${memberId}`];
  return Promise.all(stalePaths.map(path => invalidatePath(queryClient, profilePath + path)));
}
