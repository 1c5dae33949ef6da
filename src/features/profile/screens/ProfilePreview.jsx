import { Notice } from '../../../components';
import { useApiQuery, useLocale } from '../../../hooks';
import { ProfileView } from '../../members';
import { useActiveProfile } from '../../session';

export function ProfilePreview() {
  const { t } = useLocale();
  const profile = useActiveProfile();
  const query = useApiQuery(`${profile.path}/preview`, { gcTime: 0 });
  return (
    <ProfileView
      query={query}
      footer={<Notice icon="eye-outline" message={t('profile.previewNote')} />}
    />
  );
}
