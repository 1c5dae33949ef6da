import styled from 'styled-components/native';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Flex, Row } from './layout';
import { Text } from './Text';
import { TONES } from './tones';

const Frame = styled(Row)`
  gap: 12px;
  padding: 12px ${spacing.md}px;
  border-radius: ${radii.button}px;
  background-color: ${({ $fill }) => colors[$fill]};
`;

export function Notice({
  icon = 'information-circle-outline',
  tone = 'rose',
  message,
  children,
  ...props
}) {
  const { fill, color } = TONES[tone];
  return (
    <Frame $fill={fill} {...props}>
      <Icon name={icon} size={20} color={color} />
      <Flex>
        <Text variant="small" weight="semibold" color={color}>
          {message}
        </Text>
      </Flex>
      {children}
    </Frame>
  );
}
