import styled from 'styled-components/native';
import { colors, radii, shadows } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  square: { fill: 'surface', border: 'border', color: 'deepRose', radius: radii.button },
  plain: { fill: 'transparent', color: 'deepRose' },
  scrim: { fill: 'scrim', color: 'onColor' },
  solid: { fill: 'deepRose', color: 'onColor' },
  raised: { fill: 'surface', color: 'deepRose', shadow: shadows.raised },
};

const Frame = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-width: ${({ $variant }) => ($variant.border ? 1 : 0)}px;
  border-color: ${colors.border};
  border-radius: ${({ $variant }) => $variant.radius ?? radii.pill}px;
  background-color: ${({ $variant }) => colors[$variant.fill]};
`;

export function IconButton({
  icon,
  label,
  variant = 'square',
  size = 48,
  color,
  style,
  children,
  ...props
}) {
  const appearance = VARIANTS[variant];
  return (
    <Frame
      aria-label={label}
      $size={size}
      $variant={appearance}
      style={[appearance.shadow, style]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={color ?? appearance.color} />
      {children}
    </Frame>
  );
}
