import { Pressable } from 'react-native';
import styled from 'styled-components/native';

const PRESSED_STYLE = { opacity: 0.72, transform: [{ scale: 0.985 }] };

/** The base of every control: it has a role and shows that it is pressed. */
export const Touchable = ({ style, onPress, ...props }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    onPress={onPress && (() => onPress())}
    {...props}
  />
);

export const TouchableRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;
