import { memo } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Center, Column, Divider, Row, Tag, Text } from '../../../components';
import { useLocale } from '../../../hooks';
import { spacing } from '../../../theme';
import { getMessageKey } from '../store/messageKey';
import { DeliveryStatus } from './DeliveryStatus';
import { PhotoBubble } from './PhotoBubble';
import { TextBubble } from './TextBubble';
import { VoiceBubble } from './VoiceBubble';

const BUBBLES = { text: TextBubble, photo: PhotoBubble, voice: VoiceBubble };

const MessageColumn = styled(Column)`
  gap: 3px;
  align-items: ${({ $isOwn }) => ($isOwn ? 'flex-end' : 'flex-start')};
  padding-top: 6px;
`;

const SeparatorRow = styled(Row)`
  padding: 12px 0 ${spacing.xs}px;
`;

const SeparatorLine = styled(Divider)`
  flex: 1;
`;

const NoticeFrame = styled(Center)`
  padding: ${spacing.sm}px 0;
`;

const Separator = ({ label, color }) => (
  <SeparatorRow>
    <SeparatorLine />
    <Text variant="caption" weight="semibold" color={color}>
      {label}
    </Text>
    <SeparatorLine />
  </SeparatorRow>
);

function Message({ message, partner, wardName, isRead, onViewPhoto }) {
  const { t } = useLocale();
  const isOwn = message.senderProfileId !== partner.id;
  const isErased = !isOwn && partner.hasLeft && message.type !== 'text';
  const Bubble = BUBBLES[message.type];

  return (
    <MessageColumn testID="message" $isOwn={isOwn}>
      {wardName && (
        <Text variant="caption" weight="bold" color="textSecondary">
          {isOwn ? wardName : (partner.firstName ?? t('member.left'))}
        </Text>
      )}
      {isErased ? (
        <Tag isLarge tone="neutral" icon="trash-outline" label={t('chat.mediaErased')} />
      ) : (
        // The key stops a recycled row from showing the photo that it last opened.
        <Bubble
          key={getMessageKey(message)}
          message={message}
          isOwn={isOwn}
          onViewPhoto={onViewPhoto}
        />
      )}
      <DeliveryStatus message={message} showsMarks={isOwn && !wardName} isRead={isRead} />
    </MessageColumn>
  );
}

function MessageWithSeparators({ startsDay, startsUnread, ...props }) {
  const { t, formatDay, formatFacts } = useLocale();
  const { type, notice, sentAt } = props.message;
  const label = formatFacts([startsDay && formatDay(sentAt), startsUnread && t('chat.unread')]);
  return (
    <View>
      {Boolean(label) && (
        <Separator label={label} color={startsUnread ? 'deepRose' : 'textMuted'} />
      )}
      {type === 'notice' ? (
        <NoticeFrame>
          <Tag tone="neutral" label={t(`chat.notices.${notice}`)} />
        </NoticeFrame>
      ) : (
        <Message {...props} />
      )}
    </View>
  );
}

export const MessageRow = memo(MessageWithSeparators);
