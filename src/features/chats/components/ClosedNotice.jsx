import styled from 'styled-components/native';
import { Center, Footer, Icon, Row, Text } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, spacing } from '../../../theme';
import { describeEnding } from '../describeEnding';

const Frame = styled(Center)`
  padding: ${spacing.md}px;
  border-radius: ${radii.card}px;
  background-color: ${colors.page};
`;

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
