import { WALI_SCOPE } from '@rifqa/rules';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BackButton,
  Card,
  Center,
  Column,
  EmptyState,
  Flex,
  Heading,
  Hero,
  Icon,
  ListSection,
  Mark,
  Row,
  SettingsButton,
  Text,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { ChatRow, ChatsPlaceholder, useChatList } from '../../chats';
import { useAccount } from '../../session';
import { LargeText } from '../components/LargeText';

function WardChats({ ward, chats, onOpenChat }) {
  const { t } = useLocale();
  const activeChats = chats.filter(chat => chat.state === 'active');
  const title = t('waliView.chatsOf', { name: ward.firstName });
  return (
    <Column role="group" aria-label={title}>
      <Row>
        <Flex>
          <Heading variant="label">{title}</Heading>
        </Flex>
        {activeChats.length > 0 && (
          <Text variant="small" color="textSecondary">
            {t('waliView.activeCount', { count: activeChats.length })}
          </Text>
        )}
      </Row>
      {chats.length > 0 ? (
        <ListSection>
          {[...activeChats, ...chats.filter(chat => chat.state === 'ended')].map(chat => (
            <ChatRow
              key={chat.id}
              chat={chat}
              wardName={ward.firstName}
              onPress={() => onOpenChat(chat.id)}
            />
          ))}
        </ListSection>
      ) : (
        <Card>
          <Center $gap={spacing.xs}>
            <Mark size={52} color="softRose" />
            <Text weight="bold">{t('chats.emptyTitle')}</Text>
            <Text variant="small" color="textSecondary" align="center">
              {t('waliView.emptyMessage')}
            </Text>
          </Center>
        </Card>
      )}
    </Column>
  );
}

export function WaliHome({ navigation }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { wards, role } = useAccount();
  const chats = useChatList(WALI_SCOPE);

  function renderWards() {
    if (wards.length === 0) {
      return (
        <EmptyState
          icon="shield-outline"
          title={t('waliView.noWardsTitle')}
          message={t('waliView.noWardsMessage')}
        />
      );
    }
    if (!chats) return <ChatsPlaceholder />;
    return wards.map(ward => (
      <WardChats
        key={ward.profileId}
        ward={ward}
        chats={chats.filter(chat => chat.profileId === ward.profileId)}
        onOpenChat={chatId => navigation.navigate('WaliChat', { chatId })}
      />
    ));
  }

  return (
    <LargeText>
      <Flex style={{ backgroundColor: colors.page }}>
        <Hero>
          <Row>
            {role === 'member' && <BackButton variant="scrim" size={44} />}
            <Icon name="shield-checkmark" size={20} color="onColor" />
            <Flex>
              <Text variant="small" weight="bold" color="onColor">
                {t('waliView.title')}
              </Text>
            </Flex>
            {role === 'wali' && <SettingsButton variant="plain" color="onColor" />}
          </Row>
          {wards.length > 0 && (
            <>
              <Heading variant="heading" color="onColor" maxFontSizeMultiplier={1.3}>
                {t('common.greeting', { name: wards[0].waliName })}
              </Heading>
              <Text variant="small" color="onColor" maxFontSizeMultiplier={1.3}>
                {t('waliView.introduction')}
              </Text>
            </>
          )}
        </Hero>
        <ScrollView
          contentContainerStyle={{
            gap: spacing.lg,
            padding: 20,
            paddingBottom: insets.bottom + 20,
          }}
        >
          {renderWards()}
        </ScrollView>
      </Flex>
    </LargeText>
  );
}
