export { colors, gradients, shadows } from './colors';
export { radii, spacing, SPRING, TOUCH_TARGET } from './metrics';
export { createTypography, TEXT_VARIANTS } from './typography';
