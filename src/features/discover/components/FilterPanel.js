import styled from 'styled-components/native';
import { colors, radii } from '../../../theme';

export const FilterPanel = styled.View`
  padding: 0 14px;
  border-radius: ${radii.control}px;
  background-color: ${colors.page};
`;
