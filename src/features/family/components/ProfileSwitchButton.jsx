import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  CountBadge,
  Icon,
  ListRow,
  Notice,
  Row,
  Sheet,
  Touchable,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { describeRelation } from '../describeRelation';
import { useProfileSwitch } from '../useProfileSwitch';

export function ProfileSwitchButton() {
  const { t } = useLocale();
  const { profiles, canAddProfile, addProfile, switchProfile } = useProfileSwitch();
  const [isOpen, setIsOpen] = useState(false);
  const otherUnreadCount = profiles.reduce(
    (sum, profile) => sum + (profile.isActive ? 0 : profile.unreadCount),
    0,
  );

  const createClosingHandler = action => () => {
    setIsOpen(false);
    action();
  };

  const footer = canAddProfile ? (
    <Button
      variant="soft"
      icon="add"
      label={t('family.addProfile')}
      onPress={createClosingHandler(addProfile)}
    />
  ) : (
    <Notice tone="neutral" message={t('errors.profile_limit')} />
  );

  return (
    <>
      <Touchable aria-label={t('family.switch')} onPress={() => setIsOpen(true)}>
        <Avatar photo={profiles.find(profile => profile.isActive).photo} size={48} />
        <CountBadge isCorner count={otherUnreadCount} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('family.switch')} footer={footer} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('family.switch')}>
            {profiles.map(profile => (
              <ListRow
                key={profile.id}
                role="radio"
                aria-checked={profile.isActive}
                icon={<Avatar photo={profile.photo} size={52} />}
                label={profile.firstName}
                description={describeRelation(t, profile)}
                accessory={
                  <Row>
                    <CountBadge count={profile.unreadCount} />
                    {profile.isActive && <Icon name="checkmark-circle" size={24} color="rose" />}
                  </Row>
                }
                onPress={createClosingHandler(() => switchProfile(profile.id))}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
