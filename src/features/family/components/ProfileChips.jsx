import { Avatar, Chip, CountBadge, Wrap } from '../../../components';
import { useLocale } from '../../../hooks';
import { useProfileSwitch } from '../useProfileSwitch';

export function ProfileChips() {
  const { t } = useLocale();
  const { profiles, canAddProfile, addProfile, switchProfile } = useProfileSwitch();
  return (
    <Wrap>
      {profiles.map(({ id, firstName, photo, isActive, unreadCount }) => (
        <Chip
          key={id}
          role="radio"
          aria-checked={isActive}
          isSelected={isActive}
          icon={<Avatar photo={photo} size={32} />}
          label={firstName}
          style={{ paddingStart: 6 }}
          onPress={() => switchProfile(id)}
        >
          {!isActive && <CountBadge count={unreadCount} />}
        </Chip>
      ))}
      {canAddProfile && (
        <Chip
          icon="add"
          aria-label={t('family.addProfile')}
          label={t('family.add')}
          onPress={addProfile}
        />
      )}
    </Wrap>
  );
}
