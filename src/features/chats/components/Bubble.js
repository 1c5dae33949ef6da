import styled from 'styled-components/native';
import { colors, radii } from '../../../theme';

const TAIL_RADIUS = 5;

export const Bubble = styled.View`
  max-width: 84%;
  padding: 11px 14px;
  border-top-start-radius: ${radii.card}px;
  border-top-end-radius: ${radii.card}px;
  border-bottom-start-radius: ${({ $isOwn }) => ($isOwn ? radii.card : TAIL_RADIUS)}px;
  border-bottom-end-radius: ${({ $isOwn }) => ($isOwn ? TAIL_RADIUS : radii.card)}px;
  background-color: ${({ $isOwn }) => ($isOwn ? colors.deepRose : colors.fill)};
`;
