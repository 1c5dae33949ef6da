import { Button, EmptyState, Sheet } from '../../../components';
import { useAction, useLocale, usePlatform } from '../../../hooks';

const ICONS = { camera: 'camera-outline', microphone: 'mic-outline', location: 'location-outline' };

/** Explains a refused permission and leads to the system settings. */
export function PermissionSheet({ permission, onClose }) {
  const { t } = useLocale();
  const { permissions } = usePlatform();
  const title = t(`permissions.${permission}`);
  const openSettings = useAction(async () => {
    onClose();
    await permissions.openSystemSettings();
  });
  const footer = (
    <>
      <Button label={t('permissions.openSettings')} onPress={openSettings.run} />
      <Button isCompact variant="plain" label={t('common.notNow')} onPress={onClose} />
    </>
  );

  return (
    <Sheet label={title} footer={footer} onClose={onClose}>
      <EmptyState
        icon={ICONS[permission]}
        title={title}
        message={t(`systemPermissions.${permission}`)}
      />
    </Sheet>
  );
}
