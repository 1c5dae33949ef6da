import { useEffect, useState } from 'react';
import { useApiQuery, useServices } from '../../../hooks';
import { ignoreError } from '../../../services/ignoreError';
import { useChatState } from '../../chats';
import { InterestAction } from '../../interests';
import { ProfileView } from '../../members';
import { SafetyMenu } from '../../safety';
import { useActiveProfile } from '../../session';

export function ProfileDetail({ route }) {
  const { memberId, chatId } = route.params;
  const { api } = useServices();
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
  const member = query.data;

  useEffect(() => {
    api.post(`${path}/visit`).catch(ignoreError);
  }, [api, path]);

  return (
    <>
      <ProfileView
        query={query}
        viewer={profile}
        footer={member && <InterestAction member={member} />}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && member && (
        <SafetyMenu
          member={member}
          chatId={member.chatId ?? undefined}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
