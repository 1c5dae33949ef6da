import styled from 'styled-components/native';
import { colors, radii } from '../theme';
import { Gradient } from './brand/Gradient';

const Track = styled.View`
  height: 7px;
  overflow: hidden;
  border-radius: ${radii.pill}px;
  background-color: ${colors.hairline};
`;

export function ProgressBar({ fraction, label }) {
  const percent = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Gradient
        name="action"
        style={{ width: `${percent}%`, height: '100%', borderRadius: radii.pill }}
      />
    </Track>
  );
}
