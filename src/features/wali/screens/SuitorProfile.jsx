import { useApiQuery } from '../../../hooks';
import { ProfileView } from '../../members';
import { LargeText } from '../components/LargeText';

export function SuitorProfile({ route }) {
  const query = useApiQuery(`/wali/chats/${route.params.chatId}/suitor`, { gcTime: 0 });
  return (
    <LargeText>
      <ProfileView query={query} />
    </LargeText>
  );
}
