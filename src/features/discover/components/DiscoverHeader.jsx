import { calculateDistanceKm } from '@rifqa/rules';
import styled from 'styled-components/native';
import { CountBadge, Flex, Heading, IconButton, Row, Text } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { ProfileSwitchButton } from '../../family';
import { useAccount, useActiveProfile } from '../../session';
import { countActiveFilters, toDistance } from '../activeFilters';

// Further from the profile's city than this, the search does not start there.
const CITY_RADIUS_KM = 40;

const HeaderRow = styled(Row)`
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.xs}px;
`;

export function DiscoverHeader({ filters, onOpenFilters }) {
  const { t, formatDistance, formatFacts } = useLocale();
  const { units, isPremium } = useAccount();
  const { context, firstName, city, position } = useActiveProfile();
  const count = filters ? countActiveFilters(filters, isPremium) : 0;

  function describeArea() {
    const distance = filters.maxKm && formatDistance(toDistance(filters.maxKm, units));
    if (calculateDistanceKm(position, city) > CITY_RADIUS_KM) {
      return distance ? t('filters.within', { distance }) : t('filters.anywhere');
    }
    const values = { distance, city: city.name };
    return distance ? t('discover.within', values) : t('discover.anywhere', values);
  }

  return (
    <HeaderRow>
      <ProfileSwitchButton />
      <Flex>
        <Heading variant="heading" align="center">
          {t('tabs.Discover')}
        </Heading>
        <Text variant="caption" color="textMuted" align="center" numberOfLines={2}>
          {formatFacts([
            context && t('family.forName', { name: firstName }),
            filters ? describeArea() : city.name,
          ])}
        </Text>
      </Flex>
      <IconButton
        icon="options-outline"
        label={count > 0 ? t('filters.active', { count }) : t('filters.title')}
        style={count > 0 ? { borderColor: colors.rose } : null}
        onPress={onOpenFilters}
      >
        <CountBadge isCorner count={count} />
      </IconButton>
    </HeaderRow>
  );
}
