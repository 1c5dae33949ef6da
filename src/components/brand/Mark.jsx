import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

const ARCHES_PATH =
  'M7 57V33C7 20 17 16 24 8c7 8 17 12 17 25v24M23 57V33c0-13 10-17 17-25 7 8 17 12 17 25v24';

export const Mark = ({ size, color = 'onColor' }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
    <Path
      d={ARCHES_PATH}
      fill="none"
      stroke={colors[color]}
      strokeWidth={3.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
