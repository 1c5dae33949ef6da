import { isBlank, SECOND_MS } from '@rifqa/rules';
import styled from 'styled-components/native';
import {
  Avatar,
  CountBadge,
  Flex,
  Icon,
  Row,
  Text,
  Touchable,
  UserText,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { MemberName } from '../../members';
import { useDraft, useOutboxEntries } from '../useChats';
import { describeEnding } from './ClosedNotice';

const ICONS_BY_MESSAGE_TYPE = { photo: 'image', voice: 'mic' };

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
  const unsentEntry = useOutboxEntries(chat.profileId, chat.id).at(-1);
  const draft = useDraft(chat);

  function describeContent({ type, text, notice, durationSec }) {
    if (type === 'notice') return t(`chat.notices.${notice}`);
    if (type === 'photo') return t('photos.photo');
    if (type === 'text') return text;
    return formatFacts([t('voice.note'), durationSec && formatDuration(durationSec * SECOND_MS)]);
  }

  if (unsentEntry && !wardName) {
    const text = describeContent(unsentEntry);
    return unsentEntry.status === 'failed'
      ? { icon: 'alert-circle', color: 'danger', text: formatFacts([t('chat.notSent'), text]) }
      : { icon: 'time-outline', text: formatFacts([t('chat.waiting'), text]) };
  }
  if (chat.state === 'ended') {
    return { icon: 'lock-closed', text: describeEnding(t, chat, wardName) };
  }
  if ((draft.voiceNote || !isBlank(draft.text)) && !wardName) {
    const text = draft.voiceNote
      ? describeContent({ ...draft.voiceNote, type: 'voice' })
      : draft.text;
    return { icon: 'create-outline', color: 'deepRose', text };
  }

  const { type, senderProfileId } = chat.lastMessage;
  const text = describeContent(chat.lastMessage);
  return type === 'text' && senderProfileId === chat.profileId
    ? { sender: t('chats.sender', { name: wardName ?? t('common.you') }), text }
    : { icon: ICONS_BY_MESSAGE_TYPE[type], text };
}

/** A row of the chats list. The wali view passes `wardName`. */
export function ChatRow({ chat, wardName, onPress }) {
  const { t, formatTimeOrDay } = useLocale();
  const preview = usePreview(chat, wardName);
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
