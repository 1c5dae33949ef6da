import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, EmptyState, IconButton, ScrollScreen, TabHeader } from '../../../components';
import { useLocale } from '../../../hooks';
import { ProfileSwitchButton } from '../../family';
import { DeleteProfileSheet } from '../components/DeleteProfileSheet';

/** Replaces every tab of a profile that its subject or a moderator took down. */
export function TakenDown({ profile }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const header = (
    <TabHeader title={profile.firstName}>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <ProfileSwitchButton />
    </TabHeader>
  );

  return (
    <ScrollScreen header={header}>
      <EmptyState
        icon="eye-off-outline"
        title={t('family.takenDownTitle')}
        message={t('family.takenDownMessage', { name: profile.firstName, context: profile.gender })}
      >
        <Button variant="soft" label={t('profile.delete')} onPress={() => setIsDeleting(true)} />
      </EmptyState>
      {isDeleting && <DeleteProfileSheet profile={profile} onClose={() => setIsDeleting(false)} />}
    </ScrollScreen>
  );
}
