import { ListRow, ListSection, SwitchRow } from '../../../components';
import { useAction, useLocale, usePlatform, useServices, useSheet } from '../../../hooks';
import { PermissionSheet } from '../../media';
import { useActiveProfile } from '../../session';
import { readDevicePosition } from '../position';
import { DeleteProfileSheet } from './DeleteProfileSheet';
import { VisibilitySwitch } from './VisibilitySwitch';

export function VisibilityRows() {
  const { t } = useLocale();
  const platform = usePlatform();
  const { api, session } = useServices();
  const profile = useActiveProfile();
  const sheet = useSheet();

  const setDeviceLocation = useAction(async isOn => {
    const position = isOn ? await readDevicePosition(platform) : null;
    if (isOn && !position) return sheet.open('permission');
    await api.put(`${profile.path}/position`, { position });
    return session.refreshAccount();
  });
  const usesDeviceLocation = setDeviceLocation.isPending
    ? setDeviceLocation.input
    : profile.locationSource === 'device';

  return (
    <>
      <ListSection>
        <SwitchRow
          icon="location-outline"
          label={t('profile.followPhone')}
          description={t('profile.followPhoneHint', { city: profile.city.name })}
          isOn={usesDeviceLocation}
          onChange={setDeviceLocation.run}
        />
        <VisibilitySwitch
          flag="isPaused"
          icon="pause-outline"
          label={t('profile.pause')}
          description={t('profile.pauseHint')}
        />
        <ListRow
          isDanger
          icon="trash-outline"
          label={t('profile.delete')}
          onPress={() => sheet.open('delete')}
        />
      </ListSection>
      {sheet.name === 'permission' && (
        <PermissionSheet permission="location" onClose={sheet.close} />
      )}
      {sheet.name === 'delete' && <DeleteProfileSheet profile={profile} onClose={sheet.close} />}
    </>
  );
}
