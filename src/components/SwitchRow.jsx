import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { colors, radii, SPRING } from '../theme';
import { getDirectionSign } from './direction';
import { ListRow } from './ListRow';

const THUMB_ON_OFFSET = 20;
const THUMB_STYLE = { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface };

const Track = styled.View`
  width: 48px;
  padding: 3px;
  border-radius: ${radii.pill}px;
  background-color: ${({ $isOn }) => ($isOn ? colors.rose : colors.inactive)};
`;

export function SwitchRow({ isOn, onChange, ...props }) {
  const offset = isOn ? THUMB_ON_OFFSET * getDirectionSign() : 0;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offset, SPRING) }],
  }));
  const track = (
    <Track $isOn={isOn}>
      <Animated.View style={[THUMB_STYLE, positionStyle]} />
    </Track>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={track}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
