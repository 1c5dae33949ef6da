import styled from 'styled-components/native';
import { colors, radii } from '../../../theme';

const TAIL_RADIUS = 5;

export const Bubble = styled.View.attrs(({ $isOwn }) => ({
  style: $isOwn ? { borderBottomEndRadius: TAIL_RADIUS } : { borderBottomStartRadius: TAIL_RADIUS },
}))`
  max-width: 84%;
  padding: 11px 14px;
  border-radius: ${radii.card}px;
  background-color: ${({ $isOwn }) => ($isOwn ? colors.deepRose : colors.fill)};
`;
