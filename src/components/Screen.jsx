import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colors, spacing } from '../theme';
import { Column, Flex, Row } from './layout';
import { BackButton } from './NavigationButtons';
import { OfflineBar } from './OfflineBar';
import { Heading, Text } from './Text';

/** A page below the status bar, with the offline bar. `background` names a theme colour. */
export function Screen({ background = 'surface', children }) {
  const insets = useSafeAreaInsets();
  return (
    <Flex style={{ paddingTop: insets.top, backgroundColor: colors[background] }}>
      <OfflineBar />
      {children}
    </Flex>
  );
}

/** For a screen whose top is dark. */
export const LightStatusBar = () => useIsFocused() && <StatusBar barStyle="light-content" />;

const HeaderRow = styled(Row)`
  gap: 12px;
  padding: 12px ${({ $inset }) => $inset}px ${spacing.sm}px;
`;

export const ScreenHeader = ({ title, leading, onBack, children }) => (
  <HeaderRow $inset={title ? spacing.md : spacing.lg}>
    {leading || <BackButton onPress={onBack} />}
    {title && (
      <Flex>
        <Heading variant="heading">{title}</Heading>
      </Flex>
    )}
    {children}
  </HeaderRow>
);

export const TabHeader = ({ title, subtitle, children }) => (
  <HeaderRow $inset={20}>
    <Flex>
      <Heading variant="title">{title}</Heading>
      {subtitle && (
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Flex>
    {children}
  </HeaderRow>
);

export const TitleBlock = ({ title, subtitle }) => (
  <Column>
    <Heading variant="display">{title}</Heading>
    <Text color="textSecondary">{subtitle}</Text>
  </Column>
);

const FooterFrame = styled(Column)`
  padding: 12px ${spacing.lg}px 0;
`;

/** Holds the main actions above the home indicator. */
export function Footer({ style, ...props }) {
  const insets = useSafeAreaInsets();
  return <FooterFrame style={[{ paddingBottom: insets.bottom + 12 }, style]} {...props} />;
}
