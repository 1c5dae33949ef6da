import styled from 'styled-components/native';
import { colors, radii, shadows, spacing } from '../theme';
import { Icon, IconTile } from './Icon';
import { Column, Flex } from './layout';
import { Text } from './Text';
import { TouchableRow } from './Touchable';

const Frame = styled(TouchableRow)`
  min-height: 64px;
  padding: 15px ${spacing.md}px;
  border-radius: ${radii.card}px;
  border-width: 1px;
  border-color: ${({ $isSelected }) => ($isSelected ? colors.deepRose : colors.border)};
  background-color: ${({ $isSelected }) => ($isSelected ? colors.deepRose : colors.surface)};
`;

/** One large answer to a question. It fills rose when chosen. */
export const OptionRow = ({
  icon,
  label,
  description,
  isSelected,
  unselectedIcon = 'chevron-forward',
  onPress,
}) => (
  <Frame
    role="radio"
    aria-checked={isSelected}
    $isSelected={isSelected}
    style={isSelected ? shadows.rose : null}
    onPress={onPress}
  >
    {icon && <IconTile name={icon} size={46} />}
    <Flex>
      <Text variant="label" color={isSelected ? 'onColor' : 'text'}>
        {label}
      </Text>
      {description && (
        <Text variant="small" color={isSelected ? 'onColor' : 'textMuted'}>
          {description}
        </Text>
      )}
    </Flex>
    <Icon
      name={isSelected ? 'checkmark' : unselectedIcon}
      size={20}
      color={isSelected ? 'onColor' : 'inactive'}
    />
  </Frame>
);

export const OptionRowGroup = ({ label, options, value, onChange }) => (
  <Column role="radiogroup" aria-label={label}>
    <Text weight="bold">{label}</Text>
    {options.map(option => (
      <OptionRow
        key={option.value}
        label={option.label}
        unselectedIcon="ellipse-outline"
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Column>
);
