import styled from 'styled-components/native';
import { colors, radii } from '../../../theme';

const TAIL_RADIUS = 5;

export const Bubble = styled.View`
  max-width: 84%;
  padding: 11px 14px;
  border-radius: ${radii.card}px;
  ${({ $isOwn }) => `border-bottom-${$isOwn ? 'end' : 'start'}-radius: ${TAIL_RADIUS}px;`}
  background-color: ${({ $isOwn }) => ($isOwn ? colors.deepRose : colors.fill)};
`;
