import { useState } from 'react';
import { Button, EmptyState, ScrollScreen, SettingsButton, TabHeader } from '../../../components';
import { useLocale } from '../../../hooks';
import { ProfileSwitchButton } from '../../family';
import { DeleteProfileSheet } from '../components/DeleteProfileSheet';

/** Replaces every tab of a profile that its subject or a moderator took down. */
export function TakenDown({ profile }) {
  const { t } = useLocale();
  const [isDeleting, setIsDeleting] = useState(false);
  const header = (
    <TabHeader title={profile.firstName}>
      <SettingsButton />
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
