import { SECOND_MS } from '@rifqa/rules';
import styled from 'styled-components/native';
import { Avatar, CountBadge, Flex, Icon, Row, Text, Touchable } from '../../../components';
import { useLocale } from '../../../hooks';
import { MemberName } from '../../members';
import { describeEnding } from './ClosedNotice';

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
`;

const Time = styled(Text)`
  flex-grow: 1;
  flex-shrink: 0;
`;

function usePreview(chat, wardName) {
  const { t, formatDuration, formatFacts } = useLocale();
  const { type, text, notice, durationSec, mediaKey, senderProfileId } = chat.lastMessage;
  if (chat.state === 'ended')
    return { icon: 'lock-closed', text: describeEnding(t, chat, wardName) };
  if (type === 'notice') return { text: t(`chat.notices.${notice}`) };
  if (type === 'photo') return { icon: 'image', text: t('photos.photo') };
  if (type === 'voice') {
    return {
      icon: 'mic',
      text: formatFacts([t('voice.note'), mediaKey && formatDuration(durationSec * SECOND_MS)]),
    };
  }
  if (senderProfileId !== chat.profileId) return { text: formatFacts([text]) };
  return { text: t('chats.preview', { name: wardName ?? t('common.you'), text }) };
}

/** A row of the chats list. The wali view passes `wardName`. */
export function ChatRow({ chat, wardName, onPress }) {
  const { t, formatTimeOrDay } = useLocale();
  const preview = usePreview(chat, wardName);
  const isUnread = chat.unreadCount > 0;

  return (
    <Frame onPress={onPress}>
      <Avatar photo={chat.partner.photo} size={58} />
      <Flex>
        <Row $gap={6}>
          <MemberName member={chat.partner} />
          {chat.isSupervised && !wardName && (
            <Icon name="shield-checkmark" size={16} color="wali" label={t('chat.supervising')} />
          )}
          <Time variant="caption" color="textMuted" align="right">
            {formatTimeOrDay(chat.lastMessage.sentAt)}
          </Time>
        </Row>
        <Row $gap={5}>
          {preview.icon && <Icon name={preview.icon} size={15} color="textSecondary" />}
          <Flex>
            <Text
              variant="small"
              numberOfLines={1}
              weight={isUnread ? 'semibold' : 'regular'}
              color={isUnread ? 'text' : 'textSecondary'}
            >
              {preview.text}
            </Text>
          </Flex>
          <CountBadge count={chat.unreadCount} />
        </Row>
      </Flex>
    </Frame>
  );
}
