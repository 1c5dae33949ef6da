import { ListRow } from '../../../components';
import { useLocale, useSheet } from '../../../hooks';
import { SafetyMenu } from '../../safety';
import { useActiveProfile } from '../../session';
import { ChatView } from '../components/ChatView';
import { Composer } from '../components/Composer';
import { EndChatSheet } from '../components/EndChatSheet';
import { RevealButton } from '../components/RevealButton';
import { useChatState } from '../useChats';

export function Chat({ navigation, route }) {
  const { chatId } = route.params;
  const { t } = useLocale();
  const profile = useActiveProfile();
  const chat = useChatState(profile.id, state => state.chats[chatId]);
  const sheet = useSheet();

  function openProfile() {
    sheet.close();
    navigation.navigate('ProfileDetail', { memberId: chat.partner.id, chatId });
  }

  const renderFooter = () => (
    <>
      {profile.photosBlurred && <RevealButton chat={chat} />}
      <Composer chat={chat} />
    </>
  );

  return (
    <>
      <ChatView
        scope={profile.id}
        chatId={chatId}
        renderFooter={renderFooter}
        onOpenProfile={openProfile}
        onOpenMenu={() => sheet.open('menu')}
      />
      {sheet.name === 'menu' && (
        <SafetyMenu member={chat.partner} chatId={chatId} onClose={sheet.close}>
          {chat.partner.isAvailable && (
            <ListRow icon="person-outline" label={t('chat.viewProfile')} onPress={openProfile} />
          )}
          {chat.state === 'active' && (
            <ListRow
              icon="lock-closed-outline"
              label={t('chat.end')}
              onPress={() => sheet.open('end')}
            />
          )}
        </SafetyMenu>
      )}
      {sheet.name === 'end' && (
        <EndChatSheet scope={profile.id} chat={chat} onClose={sheet.close} />
      )}
    </>
  );
}
