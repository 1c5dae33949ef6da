import { useState } from 'react';
import styled from 'styled-components/native';
import { Chip, ConfirmSheet, Wrap } from '../../../components';
import { useAction, useLocale, useServices } from '../../../hooks';
import { spacing } from '../../../theme';
import { useActiveProfile } from '../../session';

const Frame = styled(Wrap)`
  padding: 0 ${spacing.md}px ${spacing.sm}px;
`;

/** Revealing asks first. Hiding again is immediate. */
export function RevealButton({ chat }) {
  const { t } = useLocale();
  const { api, chats } = useServices();
  const profile = useActiveProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const values = { name: chat.partner.firstName, context: profile.context };

  async function setReveal(isRevealed) {
    await api.put(`${profile.path}/chats/${chat.id}/reveal`, { isRevealed });
    chats.getSync(profile.id).patchChat(chat.id, { revealTo: isRevealed ? [chat.partner.id] : [] });
  }

  const hide = useAction(() => setReveal(false));
  return (
    <Frame>
      {chat.revealTo.length > 0 ? (
        <Chip icon="eye-off-outline" label={t('reveal.hide', values)} onPress={hide.run} />
      ) : (
        <Chip
          isSelected
          icon="eye-outline"
          label={t('reveal.action', values)}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('reveal.action', values)}
          message={t('reveal.message', values)}
          confirmLabel={t('reveal.confirm')}
          onConfirm={() => setReveal(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Frame>
  );
}
