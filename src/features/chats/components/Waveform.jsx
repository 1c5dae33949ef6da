import { LIMITS } from '@rifqa/rules';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { colors, TOUCH_TARGET } from '../../../theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

const BarRow = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  height: ${TOUCH_TARGET}px;
`;

/** The first `progress` of the bars take `color`, and the rest `remainingColor`. */
export const Waveform = ({ bars, progress = 1, color, remainingColor }) => (
  <BarRow>
    {bars.map((bar, index) => (
      <View
        key={index}
        style={{
          width: `${60 / bars.length}%`,
          height: Math.max(MIN_BAR_HEIGHT, (bar / LIMITS.waveformPeak) * MAX_BAR_HEIGHT),
          borderRadius: 2,
          backgroundColor: colors[index < progress * bars.length ? color : remainingColor],
        }}
      />
    ))}
  </BarRow>
);
