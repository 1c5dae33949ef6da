import styled from 'styled-components/native';
import { colors } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { TONES } from './tones';

const Frame = styled(Row)`
  flex-shrink: 1;
  gap: 5px;
  padding: ${({ $isLarge }) => ($isLarge ? 6 : 4)}px 10px;
  border-radius: 10px;
  background-color: ${({ $fill }) => colors[$fill]};
`;

export function Tag({ icon, label, tone = 'rose', isLarge }) {
  const { fill, color } = TONES[tone];
  return (
    <Frame $fill={fill} $isLarge={isLarge}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant={isLarge ? 'small' : 'caption'} weight="bold" color={color}>
        {label}
      </Text>
    </Frame>
  );
}
