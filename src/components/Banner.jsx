import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { create } from 'zustand';
import { colors, radii, shadows, spacing } from '../theme';
import { IconTile } from './Icon';
import { Flex, Row } from './layout';
import { Text } from './Text';

const DURATION_MS = 5000;

const styles = StyleSheet.create({ host: { pointerEvents: 'box-none' } });

const useIsBannerShown = create(() => false);

const Frame = styled(Row)`
  gap: 12px;
  margin: 0 12px ${spacing.lg}px;
  padding: 12px;
  border-radius: ${radii.card}px;
  background-color: ${colors.surface};
`;

function Banner({ icon, title, description }) {
  const insets = useSafeAreaInsets();
  return (
    <Frame role="alert" style={[shadows.raised, { marginTop: insets.top + spacing.sm }]}>
      <IconTile name={icon} size={42} />
      <Flex>
        <Text weight="bold">{title}</Text>
        {description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Flex>
    </Frame>
  );
}

/** The library only moves a banner off the screen, where a screen reader would still find it. */
export function BannerHost() {
  const isHidden = !useIsBannerShown();
  return (
    <View aria-hidden={isHidden} inert={isHidden} style={[StyleSheet.absoluteFill, styles.host]}>
      <NotifierRoot />
    </View>
  );
}

export function showBanner({ icon = 'checkmark-circle-outline', title, description, onPress }) {
  AccessibilityInfo.announceForAccessibility(title);
  Notifier.showNotification({
    title,
    description,
    onPress,
    onShown: () => useIsBannerShown.setState(true),
    onHidden: () => useIsBannerShown.setState(false),
    duration: DURATION_MS,
    Component: Banner,
    componentProps: { icon },
  });
}
