import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import styled from 'styled-components/native';
import { colors } from '../../theme';
import { Icon } from '../Icon';
import { AbsoluteFill } from '../layout';

const SHORT_SCREEN_HEIGHT = 700;
const ARCH_PATH = 'M56 140V74c0-30 26-40 44-60 18 20 44 30 44 60v66';
const STAR_PATH = 'M-5-5H5V5H-5zM0-7 7 0 0 7-7 0z';
const STAR_TRANSFORMS = [
  'translate(30 52)',
  'translate(168 36) scale(0.7)',
  'translate(178 96) scale(1.1)',
];

const IconPosition = styled(AbsoluteFill)`
  top: 20%;
`;

/** An icon inside the brand's arch. It shrinks on a short screen, to leave room for the words. */
export function ArchIllustration({ icon }) {
  const scale = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 0.65 : 1;
  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={148 * scale} viewBox="0 0 200 148">
        <Circle cx={100} cy={78} r={68} fill={colors.tint} />
        <Path
          d={ARCH_PATH}
          fill={colors.surface}
          stroke={colors.softRose}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Path d="M34 140h132" stroke={colors.softRose} strokeWidth={2.5} strokeLinecap="round" />
        {STAR_TRANSFORMS.map(transform => (
          <Path key={transform} d={STAR_PATH} transform={transform} fill={colors.flame} />
        ))}
      </Svg>
      <IconPosition>
        <Icon name={icon} size={44 * scale} color="rose" />
      </IconPosition>
    </View>
  );
}
