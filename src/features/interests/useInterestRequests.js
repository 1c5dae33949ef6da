import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks';
import { useActiveProfile } from '../session';
import { refreshInterests } from './interestCache';

/** The requests that change the active profile's interest with `member`. */
export function useInterestRequests(member) {
  const { api, queryClient } = useServices();
  const navigation = useNavigation();
  const profile = useActiveProfile();

  async function postChange(path, { body, interestStatus = null } = {}) {
    const { chatId } = await api.post(`${profile.path}/interests${path}`, body);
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
