export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 12, md: 16, lg: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const ANIMATION_DURATION_MS = 200;

export const SHADOWS = {
  card: '0 1px 3px rgba(10, 16, 13, 0.07)',
  floating: '0 8px 24px rgba(10, 16, 13, 0.2)',
} as const;
