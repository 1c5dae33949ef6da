export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 40 };

export const radii = { control: 12, button: 16, card: 20, panel: 32, pill: 999 };

export const TOUCH_TARGET = 44;

// Reanimated skips a spring by default when the system asks for reduced motion.
export const SPRING = { duration: 260, dampingRatio: 0.9 };
