import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks';
import { ignoreError } from '../../services/ignoreError';
import { useActiveProfile } from '../session';
import { refreshInterests } from './interestCache';

/** Each of these refusals means that the interest is not as the screen shows it. */
const OUTDATED_CODES = ['interest_closed', 'interest_exists'];

/** The requests that change the active profile's interest with `member`. */
export function useInterestRequests(member) {
  const { api, queryClient, session, refreshQueries } = useServices();
  const navigation = useNavigation();
  const profile = useActiveProfile();

  // The server announces each change too, but the socket may be down.
  const refreshBadge = () => session.refreshAccount().catch(ignoreError);

  function handleRefusal(error) {
    if (OUTDATED_CODES.includes(error.code)) {
      refreshBadge();
      refreshQueries();
    }
    throw error;
  }

  async function postChange(path, { body, interestStatus = null } = {}) {
    const { chatId } = await api
      .post(`${profile.path}/interests${path}`, body)
      .catch(handleRefusal);
    refreshBadge();
    refreshInterests(queryClient, {
      profileId: profile.id,
      memberId: member.id,
      interestStatus: chatId ? 'accepted' : interestStatus,
    });
    if (chatId) navigation.navigate('InterestAccepted', { member, chatId });
    return { chatId };
  }

  return {
    sendInterest: message =>
      postChange('', { body: { toProfileId: member.id, message }, interestStatus: 'sent' }),
    acceptInterest: interestId => postChange(`/${interestId}/accept`),
    declineInterest: interestId => postChange(`/${interestId}/decline`),
    withdrawInterest: interestId => postChange(`/${interestId}/withdraw`),
  };
}
