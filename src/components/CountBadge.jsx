import { LIMITS } from '@rifqa/rules';
import styled from 'styled-components/native';
import { useLocale } from '../i18n/useLocale';
import { colors, radii } from '../theme';
import { Center } from './layout';
import { Text } from './Text';

const CORNER_POSITION = { position: 'absolute', top: -6, end: -6 };

const BadgeFrame = styled(Center)`
  min-width: 22px;
  min-height: 22px;
  padding: 0 6px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.deepRose};
`;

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
