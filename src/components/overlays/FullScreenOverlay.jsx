import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useLocale } from '../../i18n/useLocale';
import { colors, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Flex, Row } from '../layout';
import { Footer } from '../Screen';
import { Heading } from '../Text';
import { Overlay } from './Overlay';

const Header = styled(Row)`
  padding: ${spacing.sm}px;
`;

const Content = styled(Flex)`
  overflow: hidden;
`;

/** A dark layer for a photo or the camera. */
export function FullScreenOverlay({ title, footer, onClose, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <Flex style={{ paddingTop: insets.top, backgroundColor: colors.black }}>
        <StatusBar barStyle="light-content" />
        <Header>
          <IconButton
            variant="plain"
            color="onColor"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
          <Heading color="onColor">{title}</Heading>
        </Header>
        <Content>{children}</Content>
        <Footer>{footer}</Footer>
      </Flex>
    </Overlay>
  );
}
