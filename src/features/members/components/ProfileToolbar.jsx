import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {
  BackButton,
  Flex,
  Gradient,
  IconButton,
  LightStatusBar,
  OfflineBar,
  Row,
  Text,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, shadows, spacing, SPRING, TOUCH_TARGET } from '../../../theme';

export const HEADER_HEIGHT = TOUCH_TARGET + 2 * spacing.sm;

const UPWARD = { start: { x: 0.5, y: 1 }, end: { x: 0.5, y: 0 } };
const LAYER_STYLE = [StyleSheet.absoluteFill, { pointerEvents: 'none' }];
const SCRIM_STYLE = [LAYER_STYLE, { opacity: 0.45 }];
const SURFACE_STYLE = [LAYER_STYLE, shadows.card, { backgroundColor: colors.surface }];

const Frame = styled.View`
  pointer-events: box-none;
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
`;

const Controls = styled(Row)`
  pointer-events: box-none;
  justify-content: space-between;
  min-height: ${HEADER_HEIGHT}px;
  padding: 0 ${spacing.md}px;
`;

/** Floats over the photo, and becomes a bar with the name once the photo has scrolled away. */
export function ProfileToolbar({ member, isOverPhoto, onOpenMenu }) {
  const { t, formatName } = useLocale();
  const insets = useSafeAreaInsets();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isOverPhoto ? 0 : 1, SPRING),
  }));
  const buttonProps = { variant: isOverPhoto ? 'scrim' : 'plain', size: TOUCH_TARGET };

  return (
    <Frame style={{ paddingTop: insets.top }}>
      {isOverPhoto && <LightStatusBar />}
      {/* Keeps the status bar legible on a pale photo. */}
      <Gradient name="photoFade" {...UPWARD} locations={[0, 0.7, 1]} style={SCRIM_STYLE} />
      <Animated.View style={[SURFACE_STYLE, opacityStyle]} />
      <OfflineBar />
      <Controls>
        <BackButton {...buttonProps} />
        {!isOverPhoto && (
          <Flex>
            <Text variant="label" numberOfLines={1}>
              {formatName(member)}
            </Text>
          </Flex>
        )}
        {onOpenMenu && (
          <IconButton
            {...buttonProps}
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={onOpenMenu}
          />
        )}
      </Controls>
    </Frame>
  );
}
