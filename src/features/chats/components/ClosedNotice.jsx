import styled from 'styled-components/native';
import { Center, Footer, Icon, Row, Text } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, spacing } from '../../../theme';

const Frame = styled(Center)`
  padding: ${spacing.md}px;
  border-radius: ${radii.card}px;
  background-color: ${colors.page};
`;

export function describeEnding(t, chat, wardName) {
  const { partner, endedBy, endedByProfileId, isEndedByReader } = chat;
  if (isEndedByReader) return t('chat.endedByYou');
  if (endedBy === 'wali') return t('chat.endedByWali');
  const endingMember =
    endedByProfileId === partner.id ? partner : { firstName: wardName, gender: 'female' };
  if (!endedByProfileId || !endingMember.firstName) return t('chat.ended');
  return t('chat.endedBy', { name: endingMember.firstName, context: endingMember.gender });
}

/** Replaces the composer in a chat that is ended or frozen. */
export function ClosedNotice({ chat, wardName }) {
  const { t, formatChoice } = useLocale();
  return (
    <Footer>
      <Frame role="status">
        <Row $gap={6}>
          <Icon name="lock-closed" size={16} color="textSecondary" />
          <Text weight="bold" align="center">
            {chat.state === 'ended' ? describeEnding(t, chat, wardName) : t('errors.chat_frozen')}
          </Text>
        </Row>
        <Text variant="small" color="textSecondary" align="center">
          {chat.closingNote ? formatChoice('closingNote', chat.closingNote) : t('chat.readOnly')}
        </Text>
      </Frame>
    </Footer>
  );
}
