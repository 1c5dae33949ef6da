import styled from 'styled-components/native';
import { UserText } from '../../../components';
import { colors, radii } from '../../../theme';

const Quote = styled.View`
  padding: 12px 14px;
  border-radius: ${radii.button}px;
  background-color: ${colors.page};
`;

export const InterestMessage = ({ text }) => (
  <Quote>
    <UserText>{text}</UserText>
  </Quote>
);
