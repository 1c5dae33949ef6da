import { Screen, ScreenHeader } from '../../../components';
import { useApiList, useLocale } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { EntryGrid } from '../components/EntryGrid';

export function LikedProfiles() {
  const { t } = useLocale();
  const profile = useActiveProfile();
  const list = useApiList(`${profile.path}/explore/liked`);
  return (
    <Screen>
      <ScreenHeader title={t('explore.likedProfiles')} />
      <EntryGrid listName="liked" list={list} />
    </Screen>
  );
}
