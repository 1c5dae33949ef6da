import styled from 'styled-components/native';
import {
  Avatar,
  CountBadge,
  Flex,
  Icon,
  Row,
  Text,
  TouchableRow,
  UserText,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { MemberName } from '../../members';
import { useChatPreview } from '../useChatPreview';

const Frame = styled(TouchableRow)`
  padding: 12px 0;
`;

const Time = styled(Text)`
  flex-grow: 1;
  flex-shrink: 0;
`;

/** A row of the chats list. The wali view passes `wardName`. */
export function ChatRow({ chat, wardName, onPress }) {
  const { t, formatTimeOrDay } = useLocale();
  const preview = useChatPreview(chat, wardName);
  const isUnread = chat.unreadCount > 0;
  const color = preview.color ?? (isUnread ? 'text' : 'textSecondary');
  const lineProps = {
    color,
    variant: 'small',
    weight: isUnread ? 'semibold' : 'regular',
    numberOfLines: 1,
    align: 'left',
  };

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
          {preview.icon && <Icon name={preview.icon} size={15} color={color} />}
          {preview.sender && <Text {...lineProps}>{preview.sender}</Text>}
          <Flex>
            <UserText {...lineProps}>{preview.text}</UserText>
          </Flex>
          <CountBadge count={chat.unreadCount} />
        </Row>
      </Flex>
    </Frame>
  );
}
