import styled from 'styled-components/native';
import { useLocale } from '../i18n/useLocale';
import { colors, radii, shadows, spacing, TOUCH_TARGET } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: ${spacing.xs}px ${spacing.md}px ${spacing.sm}px;
  padding: 3px;
  border-radius: 14px;
  background-color: ${colors.hairline};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  justify-content: center;
  min-height: ${TOUCH_TARGET}px;
  padding: 0 6px;
  border-radius: ${radii.control}px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.surface : colors.transparent)};
`;

/** Tabs within a screen, for `{value, label, count}` options. */
export function SegmentedControl({ options, value, onChange }) {
  const { formatFacts, formatNumber } = useLocale();
  return (
    <Track role="tablist">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            $isSelected={isSelected}
            style={isSelected ? shadows.card : null}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="small"
              align="center"
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'deepRose' : 'textSecondary'}
            >
              {formatFacts([option.label, option.count && formatNumber(option.count)])}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}
