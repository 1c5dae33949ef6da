import { useNavigation } from '@react-navigation/native';
import { ListRow, ListSection, SwitchRow } from '../../../components';
import { useAction, useLocale, usePlatform, useServices, useSheet } from '../../../hooks';
import { PermissionSheet } from '../../media';
import { useActiveProfile } from '../../session';
import { readDevicePosition } from '../position';
import { DeleteProfileSheet } from './DeleteProfileSheet';

/** A switch for one of the profile's visibility flags. It moves at once and reverts on failure. */
function VisibilitySwitch({ flag, ...props }) {
  const { api, session } = useServices();
  const profile = useActiveProfile();
  const { run, isPending, input } = useAction(async isOn => {
    await api.patch(`${profile.path}/visibility`, { [flag]: isOn });
    await session.refreshAccount();
  });
  return <SwitchRow isOn={isPending ? input : profile[flag]} onChange={run} {...props} />;
}

export function ProfileRows({ title }) {
  const { t, formatList } = useLocale();
  const navigation = useNavigation();
  const {
    firstName: name,
    context,
    gender,
    waliNames,
    verification,
    isConfirmed,
  } = useActiveProfile();
  const createScreenOpener = screenName => () => navigation.navigate(screenName);

  return (
    <ListSection title={title}>
      <ListRow
        icon="create-outline"
        label={t('profile.edit')}
        onPress={createScreenOpener('EditProfile')}
      />
      <ListRow
        icon="eye-outline"
        label={t('profile.preview')}
        onPress={createScreenOpener('ProfilePreview')}
      />
      {gender === 'female' && (
        <VisibilitySwitch
          flag="photosBlurred"
          icon="eye-off-outline"
          label={t('photos.blur', { context })}
        />
      )}
      {gender === 'female' && (
        <ListRow
          icon="shield-checkmark-outline"
          label={t('wali.title')}
          value={formatList(waliNames)}
          onPress={createScreenOpener('WaliManagement')}
        />
      )}
      <ListRow
        icon="scan-outline"
        label={t('verification.title')}
        value={t(`verification.status.${verification}`)}
        onPress={createScreenOpener('Verification')}
      />
      {context && !isConfirmed && (
        <ListRow
          icon="checkmark-done-outline"
          label={t('family.askToConfirm', { name, context })}
          onPress={createScreenOpener('Consent')}
        />
      )}
      {context && (
        <ListRow
          icon="swap-horizontal-outline"
          label={t('family.handOver', { name, context })}
          onPress={createScreenOpener('Handover')}
        />
      )}
    </ListSection>
  );
}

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
