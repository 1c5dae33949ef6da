import { useState } from 'react';
import styled from 'styled-components/native';
import { Column, Icon, ListRow, Notice, SwitchRow, Tag } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors } from '../../../theme';
import { UpgradeSheet } from '../../premium';
import { useAccount } from '../../session';
import { countActiveFilters } from '../activeFilters';
import { SearchableFilter } from './ChoiceFilters';
import { FilterPanel } from './FilterPanel';

const LockedFilterPanel = styled(FilterPanel)`
  border-width: 1px;
  border-color: ${colors.paidBorder};
  background-color: ${colors.paidTint};
`;

export function PaidFilters({ filters, onChange }) {
  const { t } = useLocale();
  const { isPremium } = useAccount();
  const [isUpgrading, setIsUpgrading] = useState(false);

  if (isPremium) {
    return (
      <Column>
        <SearchableFilter
          name="ethnicities"
          field="ethnicity"
          filters={filters}
          onChange={onChange}
        />
        <FilterPanel>
          <SwitchRow
            label={t('filters.verifiedOnly')}
            isOn={filters.verifiedOnly}
            onChange={verifiedOnly => onChange({ verifiedOnly })}
          />
        </FilterPanel>
      </Column>
    );
  }

  const hasLapsedFilters = countActiveFilters(filters, true) > countActiveFilters(filters, false);
  return (
    <Column>
      {[t('fields.ethnicity'), t('filters.verifiedOnly')].map(label => (
        <LockedFilterPanel key={label}>
          <ListRow
            icon={<Icon name="lock-closed" size={18} color="paid" />}
            label={label}
            accessory={<Tag tone="paidSolid" label={t('premium.badge')} />}
            onPress={() => setIsUpgrading(true)}
          />
        </LockedFilterPanel>
      ))}
      {hasLapsedFilters && <Notice tone="paid" message={t('filters.lapsed')} />}
      {isUpgrading && (
        <UpgradeSheet
          title={t('filters.upgradeTitle')}
          message={t('filters.upgradeMessage')}
          onClose={() => setIsUpgrading(false)}
        />
      )}
    </Column>
  );
}
