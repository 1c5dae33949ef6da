import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { usePlatform } from '../../platform/PlatformContext';
import { colors, gradients } from '../../theme';

const STAR_PATH =
  'M16 16h32v32H16zM32 9.4 54.6 32 32 54.6 9.4 32zM32 0v9.4M32 54.6V64M0 32h9.4M54.6 32H64';

/** `name` is a theme gradient. */
export function Gradient({ name, ...props }) {
  const { views } = usePlatform();
  return <views.Gradient {...gradients[name]} {...props} />;
}

/** A gradient under the brand's lattice of eight-point stars. */
export function LatticeGradient({ children, ...props }) {
  const patternId = useId();
  return (
    <Gradient {...props}>
      <Svg aria-hidden style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={64} height={64} patternUnits="userSpaceOnUse">
            <Path d={STAR_PATH} fill="none" stroke={colors.onColor} strokeOpacity={0.11} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {children}
    </Gradient>
  );
}
