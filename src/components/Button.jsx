import { ActivityIndicator, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { colors, radii, shadows, spacing, TOUCH_TARGET } from '../theme';
import { Gradient } from './brand/Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { TouchableRow } from './Touchable';

const VARIANTS = {
  solid: { fill: 'deepRose', color: 'onColor' },
  gradient: { fill: 'deepRose', color: 'onColor', shadow: shadows.rose, gradient: 'action' },
  disabled: { fill: 'fill', color: 'textMuted' },
  soft: { fill: 'tint', color: 'deepRose' },
  plain: { fill: 'transparent', color: 'deepRose' },
  danger: { fill: 'danger', color: 'onColor' },
  white: { fill: 'surface', color: 'deepRose' },
  outline: { fill: 'transparent', color: 'onColor', border: 'onColor' },
};

const Frame = styled(TouchableRow)`
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: ${({ $isCompact }) => ($isCompact ? TOUCH_TARGET + 2 : 56)}px;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radii.button}px;
  border-width: ${({ $border }) => ($border ? 1 : 0)}px;
  border-color: ${({ $border = 'transparent' }) => colors[$border]};
  background-color: ${({ $fill }) => colors[$fill]};
`;

const GRADIENT_STYLE = [StyleSheet.absoluteFill, { borderRadius: radii.button }];

export function Button({
  label,
  icon,
  variant = 'solid',
  isCompact,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const { fill, color, border, shadow, gradient } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Frame
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      $fill={fill}
      $border={border}
      $isCompact={isCompact}
      style={[shadow, style]}
      {...props}
    >
      {gradient && <Gradient name={gradient} style={GRADIENT_STYLE} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant={isCompact ? 'body' : 'label'} weight="bold" color={color} align="center">
        {label}
      </Text>
    </Frame>
  );
}
