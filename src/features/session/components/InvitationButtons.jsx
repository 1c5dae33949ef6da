import { Button } from '../../../components';
import { useAction, useLocale } from '../../../hooks';

export function ResendInvitationButton({ isCompact, onResend }) {
  const { t } = useLocale();
  const resend = useAction(onResend);
  return (
    <Button
      isCompact={isCompact}
      variant="soft"
      label={t('invitation.resend')}
      isLoading={resend.isPending}
      onPress={resend.run}
    />
  );
}

export function CancelInvitationButton({ onCancel }) {
  const { t } = useLocale();
  const cancel = useAction(onCancel);
  return (
    <Button
      isCompact
      variant="plain"
      label={t('invitation.cancel')}
      isLoading={cancel.isPending}
      onPress={cancel.run}
    />
  );
}
