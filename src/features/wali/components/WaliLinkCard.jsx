import { useState } from 'react';
import { Button, Card, ConfirmSheet, ListRow, Tag } from '../../../components';
import { useLocale } from '../../../hooks';
import { CancelInvitationButton, ResendInvitationButton } from '../../session';

const TONES_BY_STATUS = { active: 'verified', invited: 'paid' };

export function WaliLinkCard({ link, onInvite, onEnd }) {
  const { t } = useLocale();
  const [isRevoking, setIsRevoking] = useState(false);
  const status = link.isExpired ? 'expired' : (link.endReason ?? link.state);

  return (
    <Card>
      <ListRow
        icon="shield-checkmark-outline"
        label={link.name}
        description={link.email}
        accessory={
          <Tag tone={TONES_BY_STATUS[status] ?? 'neutral'} label={t(`wali.status.${status}`)} />
        }
      />
      {link.state === 'active' ? (
        <Button
          isCompact
          variant="soft"
          label={t('wali.revoke')}
          onPress={() => setIsRevoking(true)}
        />
      ) : (
        <ResendInvitationButton isCompact onResend={() => onInvite(link)} />
      )}
      {link.state === 'invited' && <CancelInvitationButton onCancel={() => onEnd(link)} />}
      {isRevoking && (
        <ConfirmSheet
          isDanger
          title={t('wali.revokeTitle', { name: link.name })}
          message={t('wali.revokeMessage')}
          confirmLabel={t('wali.revoke')}
          onConfirm={() => onEnd(link)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Card>
  );
}
