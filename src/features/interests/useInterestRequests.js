import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks';
import { ignoreError } from '../../services/ignoreError';
import { replaceListItems } from '../../services/queryCache';
import { useActiveProfile } from '../session';
import { refreshInterests } from './interestCache';

/** Each of these refusals means that the cached interest is stale. */
const STALE_INTEREST_CODES = ['interest_closed', 'interest_exists'];

/** The requests that change the active profile's interest with `member`. */
export function useInterestRequests(member) {
  const { api, queryClient, session, refreshQueries } = useServices();
  const navigation = useNavigation();
  const profile = useActiveProfile();

  // The server announces each change too, but the socket may be down.
  const refreshBadge = () => session.refreshAccount().catch(ignoreError);

  function handleRefusal(error, targetState) {
    // An earlier attempt succeeded, and its response was lost.
    if (targetState && error.details.state === targetState) return error.details;
    if (STALE_INTEREST_CODES.includes(error.code)) {
      refreshBadge();
      refreshQueries();
    }
    throw error;
  }

  async function postChange(path, { body, targetState, interestStatus = null }) {
    const { chatId } = await api
      .post(`${profile.path}/interests${path}`, body)
      .catch(error => handleRefusal(error, targetState));
    refreshBadge();
    refreshInterests(queryClient, {
      profileId: profile.id,
      memberId: member.id,
      interestStatus: chatId ? 'accepted' : interestStatus,
    });
    if (chatId) navigation.navigate('InterestAccepted', { member, chatId });
    return { chatId };
  }

  // The card changes at once, so that its buttons cannot be pressed again while the list reloads.
  const createResolver = (action, state) => async interestId => {
    const { chatId } = await postChange(`/${interestId}/${action}`, { targetState: state });
    replaceListItems(queryClient, `${profile.path}/interests`, {
      isMatch: interest => interest.id === interestId,
      getReplacements: interest => [{ ...interest, state, chatId }],
    });
  };

  return {
    sendInterest: message =>
      postChange('', { body: { toProfileId: member.id, message }, interestStatus: 'sent' }),
    acceptInterest: createResolver('accept', 'accepted'),
    declineInterest: createResolver('decline', 'declined'),
    withdrawInterest: createResolver('withdraw', 'withdrawn'),
  };
}
