import styled, { css } from 'styled-components/native';
import { colors, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Column, Wrap } from './layout';
import { Text } from './Text';
import { toggleValue } from './toggleValue';
import { Touchable } from './Touchable';

const chipStyle = css`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  padding: 6px ${spacing.md}px;
  border-radius: 22px;
  border-width: 1px;
  border-color: ${({ $isSelected }) => ($isSelected ? colors.rose : colors.border)};
  background-color: ${({ $isSelected }) => ($isSelected ? colors.tint : colors.surface)};
`;

const StaticFrame = styled.View`
  ${chipStyle}
  min-height: 38px;
`;

const TouchableFrame = styled(Touchable)`
  ${chipStyle}
  min-height: ${TOUCH_TARGET}px;
`;

export function Chip({ icon, label, isSelected, children, ...props }) {
  const Frame = props.onPress ? TouchableFrame : StaticFrame;
  return (
    <Frame $isSelected={isSelected} {...props}>
      {typeof icon === 'string' ? <Icon name={icon} size={18} /> : icon}
      <Text
        variant="small"
        weight={isSelected ? 'bold' : 'semibold'}
        color={isSelected ? 'deepRose' : 'textSecondary'}
      >
        {label}
      </Text>
      {children}
    </Frame>
  );
}

/** Chips for `{value, label}` options. `value` is an array when several can be chosen. */
export function ChipGroup({ label, options, value, onChange }) {
  const isMultiple = Array.isArray(value);
  return (
    <Column role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      <Text weight="bold">{label}</Text>
      <Wrap>
        {options.map(option => {
          const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
          return (
            <Chip
              key={option.value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
            />
          );
        })}
      </Wrap>
    </Column>
  );
}
