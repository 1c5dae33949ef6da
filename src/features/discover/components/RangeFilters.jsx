import { LIMITS } from '@rifqa/rules';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Column, Slider, SwitchRow, Text, Wrap } from '../../../components';
import { useLocale, usePlatform } from '../../../hooks';
import { colors, radii } from '../../../theme';
import { useAccount, useActiveProfile } from '../../session';
import { listDistanceStepsKm, toDistance } from '../activeFilters';
import { FilterPanel } from './FilterPanel';

const DEFAULT_STEP_INDEX = 7;
const MAP_STYLE = { height: 140, borderRadius: radii.button, overflow: 'hidden' };

const CaptionRow = styled(Wrap)`
  justify-content: space-between;
`;

const Caption = ({ label, valueText }) => (
  <CaptionRow>
    <Text weight="bold">{label}</Text>
    <Text variant="small" color="textSecondary">
      {valueText}
    </Text>
  </CaptionRow>
);

export function AgeFilter({ filters: { ageMin, ageMax }, onChange }) {
  const { t, formatNumber } = useLocale();
  const minText = formatNumber(ageMin);
  const maxText = formatNumber(ageMax) + (ageMax === LIMITS.filterAgeMax ? '+' : '');
  return (
    <View>
      <Caption label={t('filters.age')} valueText={`${minText} – ${maxText}`} />
      <Slider
        min={LIMITS.ageMin}
        max={LIMITS.filterAgeMax}
        thumbs={[
          { value: ageMin, label: t('filters.youngest'), valueText: minText },
          { value: ageMax, label: t('filters.oldest'), valueText: maxText },
        ]}
        onChange={(age, index) => onChange(index === 0 ? { ageMin: age } : { ageMax: age })}
      />
    </View>
  );
}

export function DistanceFilter({ filters: { maxKm }, onChange }) {
  const { t, formatDistance } = useLocale();
  const { RadiusMap } = usePlatform().views;
  const { units } = useAccount();
  const { position } = useActiveProfile();
  const stepsKm = listDistanceStepsKm(units);
  const isAnywhere = maxKm === null;
  const stepIndex = isAnywhere
    ? DEFAULT_STEP_INDEX
    : Math.max(
        0,
        stepsKm.findLastIndex(km => km <= maxKm),
      );
  const valueText = isAnywhere
    ? t('filters.anywhere')
    : t('filters.within', { distance: formatDistance(toDistance(maxKm, units)) });

  return (
    <Column>
      <View>
        <Caption label={t('filters.distance')} valueText={valueText} />
        <Slider
          min={0}
          max={stepsKm.length - 1}
          isMuted={isAnywhere}
          thumbs={[{ value: stepIndex, label: t('filters.distance'), valueText }]}
          onChange={index => onChange({ maxKm: stepsKm[index] })}
        />
      </View>
      <FilterPanel>
        <SwitchRow
          label={t('filters.anywhere')}
          isOn={isAnywhere}
          onChange={isOn => onChange({ maxKm: isOn ? null : stepsKm[stepIndex] })}
        />
      </FilterPanel>
      {RadiusMap && !isAnywhere && (
        <RadiusMap
          center={position}
          radiusKm={maxKm}
          strokeColor={colors.rose}
          fillColor={colors.roseWash}
          accessibilityLabel={t('filters.map')}
          style={MAP_STYLE}
        />
      )}
    </Column>
  );
}
