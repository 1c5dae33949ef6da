import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useLocale } from '../i18n/useLocale';
import { colors, radii, spacing } from '../theme';

const SkeletonBlock = styled.View`
  height: ${({ $height }) => $height}px;
  border-radius: ${radii.card}px;
  background-color: ${colors.border};
`;

export function Skeleton({ height, count = 3 }) {
  const { t } = useLocale();
  const opacity = useSharedValue(0.9);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, opacityStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} $height={height} />
      ))}
    </Animated.View>
  );
}
