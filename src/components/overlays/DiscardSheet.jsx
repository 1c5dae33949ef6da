import { useLocale } from '../../i18n/useLocale';
import { ConfirmSheet } from './ConfirmSheet';

/** Confirms closing a form that has unsaved changes. */
export function DiscardSheet({ onConfirm, onClose }) {
  const { t } = useLocale();
  return (
    <ConfirmSheet
      isDanger
      title={t('profile.discardTitle')}
      message={t('profile.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
