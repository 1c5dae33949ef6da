import { useEffect, useState } from 'react';
import { useApiQuery, useServices } from '../../../hooks';
import { ignoreError } from '../../../services/ignoreError';
import { useChatState } from '../../chats';
import { InterestAction } from '../../interests';
import { BrowseButton, findCachedCard, ProfileView, removeCards } from '../../members';
import { SafetyMenu } from '../../safety';
import { useActiveProfile } from '../../session';

export function ProfileDetail({ navigation, route }) {
  const { memberId, chatId } = route.params;
  const { api, queryClient } = useServices();
  const profile = useActiveProfile();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const path = `${profile.path}/members/${memberId}`;

  // A reveal holds only in its chat, and its result is dropped as soon as it is off the screen.
  const isRevealed = useChatState(profile.id, state =>
    state.chats[chatId]?.revealTo.includes(profile.id),
  );
  const query = useApiQuery(path, {
    staleTime: 0,
    ...(isRevealed && { params: { chatId }, gcTime: 0 }),
  });
  const member = query.data ?? findCachedCard(queryClient, { profilePath: profile.path, memberId });
  const isUnavailable = query.error?.code === 'profile_unavailable';

  // No event announces a pause, and a removal can be missed while offline.
  useEffect(() => {
    if (isUnavailable) removeCards(queryClient, [memberId]);
  }, [isUnavailable, queryClient, memberId]);

  useEffect(() => {
    api.post(`${path}/visit`).catch(ignoreError);
  }, [api, path]);

  return (
    <>
      <ProfileView
        query={query}
        viewer={profile}
        card={member}
        footer={member && 'interestStatus' in member && <InterestAction member={member} />}
        unavailableAction={<BrowseButton />}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && member && (
        <SafetyMenu
          member={member}
          chatId={member.chatId ?? undefined}
          onBlock={() => navigation.isFocused() && navigation.goBack()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
