import { useMutation } from '@tanstack/react-query';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../Button';
import { ErrorBar } from '../ErrorBar';
import { Text } from '../Text';
import { Sheet } from './Sheet';

/** Closes once `onConfirm` resolves, and shows the error if it rejects. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDanger,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useLocale();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  const footer = (
    <>
      {error && <ErrorBar error={error} onRetry={mutate} />}
      <Button
        variant={isDanger ? 'danger' : 'gradient'}
        label={confirmLabel}
        isLoading={isPending}
        onPress={mutate}
      />
      <Button isCompact variant="plain" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
