import { useLocale } from '../i18n/useLocale';
import { isTransient } from '../services/refusals';
import { Button } from './Button';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

export function ErrorBar({ error, onRetry }) {
  const { t, formatError } = useLocale();
  const message = formatError(error);
  useAnnouncement(message);
  return (
    <Notice role="alert" icon="alert-circle-outline" message={message}>
      {isTransient(error) && (
        <Button isCompact variant="white" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
