import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import styled from 'styled-components/native';
import { EmptyState, Heading, Screen, SearchInput, TabHeader, Text } from '../../../components';
import { useLocale } from '../../../hooks';
import { matchesSearch } from '../../../i18n/matchesSearch';
import { spacing } from '../../../theme';
import { ProfileSwitchButton } from '../../family';
import { BrowseButton } from '../../members';
import { useActiveProfile } from '../../session';
import { ChatRow } from '../components/ChatRow';
import { ChatsPlaceholder } from '../components/ChatsPlaceholder';
import { useChatList } from '../useChats';

const SearchArea = styled.View`
  padding: ${spacing.xs}px ${spacing.md}px;
`;

const EndedHeading = styled(Heading)`
  padding-top: ${spacing.md}px;
`;

export function Chats({ navigation }) {
  const { t } = useLocale();
  const profile = useActiveProfile();
  const chats = useChatList(profile.id);
  const [searchText, setSearchText] = useState('');
  const matches = (chats ?? []).filter(
    ({ partner, lastMessage }) =>
      !searchText ||
      matchesSearch(`${partner.firstName ?? ''} ${lastMessage.text ?? ''}`, searchText),
  );
  const endedChats = matches.filter(chat => chat.state === 'ended');

  function renderEmpty() {
    if (!chats) return <ChatsPlaceholder />;
    if (chats.length > 0) return <Text color="textSecondary">{t('common.noMatches')}</Text>;
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('chats.emptyTitle')}
        message={t('chats.emptyMessage')}
      >
        <BrowseButton />
      </EmptyState>
    );
  }

  const renderChat = ({ item: chat }) => (
    <>
      {chat === endedChats[0] && (
        <EndedHeading variant="small" color="textMuted">
          {t('chats.ended')}
        </EndedHeading>
      )}
      <ChatRow chat={chat} onPress={() => navigation.navigate('Chat', { chatId: chat.id })} />
    </>
  );

  return (
    <Screen>
      <TabHeader
        title={t('tabs.Chats')}
        subtitle={profile.context && t('family.forName', { name: profile.firstName })}
      >
        <ProfileSwitchButton />
      </TabHeader>
      {chats?.length > 0 && (
        <SearchArea>
          <SearchInput label={t('common.search')} onSearch={setSearchText} />
        </SearchArea>
      )}
      <FlashList
        data={[...matches.filter(chat => chat.state === 'active'), ...endedChats]}
        keyExtractor={chat => chat.id}
        renderItem={renderChat}
        ListEmptyComponent={renderEmpty()}
        contentContainerStyle={{
          paddingHorizontal: 20,
          paddingVertical: chats?.length === 0 ? spacing.xxl : spacing.sm,
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}
