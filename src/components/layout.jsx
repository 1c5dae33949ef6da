import styled from 'styled-components/native';
import { colors, radii, shadows, spacing } from '../theme';

export const Column = styled.View`
  gap: ${({ $gap = spacing.sm }) => $gap}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

export const Wrap = styled(Row)`
  flex-wrap: wrap;
`;

export const Center = styled(Column)`
  align-items: center;
  justify-content: center;
`;

/** Takes the remaining space of a row or column. */
export const Flex = styled.View`
  flex: 1;
`;

/** Covers its parent and centres its children. */
export const AbsoluteFill = styled(Center)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

const CardFrame = styled.View`
  gap: 12px;
  padding: ${spacing.md}px;
  border-radius: ${radii.card}px;
  background-color: ${colors.surface};
`;

export const Card = ({ style, ...props }) => <CardFrame style={[shadows.card, style]} {...props} />;

export const Divider = styled.View`
  height: 1px;
  background-color: ${colors.hairline};
`;
