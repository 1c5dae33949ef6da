import { LIMITS } from '@rifqa/rules';
import styled from 'styled-components/native';
import { useLocale } from '../i18n/useLocale';
import { colors, radii } from '../theme';
import { Icon } from './Icon';
import { Center, Row } from './layout';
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

const BadgeFrame = styled(Center)`
  min-width: 22px;
  min-height: 22px;
  padding: 0 6px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.deepRose};
`;

const CORNER_POSITION = { position: 'absolute', top: -6, end: -6 };

export function CountBadge({ count, isCorner }) {
  const { t, formatNumber } = useLocale();
  if (!count) return null;
  return (
    <BadgeFrame
      accessible
      role="img"
      aria-label={t('common.newCount', { count })}
      style={isCorner ? CORNER_POSITION : null}
    >
      <Text variant="caption" weight="bold" color="onColor" maxFontSizeMultiplier={1.3}>
        {count < LIMITS.unreadCountMax
          ? formatNumber(count)
          : `${formatNumber(LIMITS.unreadCountMax - 1)}+`}
      </Text>
    </BadgeFrame>
  );
}
