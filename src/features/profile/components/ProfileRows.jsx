import { useNavigation } from '@react-navigation/native';
import { ListRow, ListSection } from '../../../components';
import { useLocale } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { VisibilitySwitch } from './VisibilitySwitch';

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
