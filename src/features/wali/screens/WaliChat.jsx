import { WALI_SCOPE } from '@rifqa/rules';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Button, Footer, ListRow, Sheet, Text } from '../../../components';
import { useLocale, useSheet } from '../../../hooks';
import { colors } from '../../../theme';
import { ChatView, EndChatSheet, useChatState } from '../../chats';
import { ReportSheet } from '../../safety';
import { useAccount } from '../../session';
import { LargeText } from '../components/LargeText';

const BorderedFooter = styled(Footer)`
  border-top-width: 1px;
  border-top-color: ${colors.hairline};
`;

export function WaliChat({ navigation, route }) {
  const { chatId } = route.params;
  const { t } = useLocale();
  const { wards } = useAccount();
  const chat = useChatState(WALI_SCOPE, state => state.chats[chatId]);
  const ward = wards.find(({ profileId }) => profileId === chat?.profileId);
  const wardName = ward?.firstName;
  const sheet = useSheet();
  const openSheetName = chat && sheet.name;

  function openProfile() {
    sheet.close();
    navigation.navigate('SuitorProfile', { chatId });
  }

  const renderFooter = () => (
    <BorderedFooter>
      <Text variant="caption" color="textSecondary" align="center">
        {t('chat.readOnly')}
      </Text>
      <Button
        variant="soft"
        icon="lock-closed-outline"
        label={t('chat.end')}
        onPress={() => sheet.open('end')}
      />
    </BorderedFooter>
  );

  return (
    <LargeText>
      <ChatView
        scope={WALI_SCOPE}
        chatId={chatId}
        wardName={wardName}
        ward={ward}
        renderFooter={renderFooter}
        onOpenProfile={openProfile}
        onOpenMenu={() => sheet.open('menu')}
      />
      {openSheetName === 'menu' && (
        <Sheet title={chat.partner.firstName ?? t('member.left')} onClose={sheet.close}>
          <View>
            {chat.partner.isAvailable && (
              <ListRow icon="person-outline" label={t('chat.viewProfile')} onPress={openProfile} />
            )}
            <ListRow
              icon="flag-outline"
              label={t('report.action')}
              onPress={() => sheet.open('report')}
            />
          </View>
        </Sheet>
      )}
      {openSheetName === 'report' && (
        <ReportSheet
          member={chat.partner}
          path={`/wali/chats/${chatId}/report`}
          chatId={chatId}
          onClose={sheet.close}
        />
      )}
      {openSheetName === 'end' && (
        <EndChatSheet scope={WALI_SCOPE} chat={chat} wardName={wardName} onClose={sheet.close} />
      )}
    </LargeText>
  );
}
