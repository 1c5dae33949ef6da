import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import styled from 'styled-components/native';
import { colors, radii } from '../theme';
import { getDirectionSign } from './direction';
import { Center } from './layout';

const DIRECTIONAL_NAMES = /back|forward|send|log-out|undo/;

/** Screen readers skip an icon unless it has a `label`. */
export function Icon({ name, size = 22, color = 'deepRose', label }) {
  const accessibility = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  const style = DIRECTIONAL_NAMES.test(name) && { transform: [{ scaleX: getDirectionSign() }] };
  return (
    <Ionicons {...accessibility} name={name} size={size} color={colors[color]} style={style} />
  );
}

const Tile = styled(Center)`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.tint};
`;

export const IconTile = ({ name, size = 36, color }) => (
  <Tile $size={size}>
    <Icon name={name} size={size * 0.55} color={color} />
  </Tile>
);
