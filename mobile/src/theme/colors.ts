export const LIGHT_COLORS = {
  background: '#eff3f1',
  surface: '#ffffff',
  border: '#dfe6e2',
  /** Outlines a checkbox or a switch that is off; at least 3:1 against `surface`. */
  controlOutline: '#7d8983',
  textPrimary: '#16201b',
  textSecondary: '#57635d',
  accent: '#08785a',
  accentBackground: '#e2f3ec',
  textOnAccent: '#ffffff',
  warning: '#8a5200',
  warningBackground: '#fdf0d9',
  warningFill: '#dd9426',
  error: '#b3261e',
  errorBackground: '#fce9e7',
  backdrop: 'rgba(10, 16, 13, 0.45)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#121618',
  surface: '#1c2225',
  border: '#2d3539',
  controlOutline: '#75817c',
  textPrimary: '#edf1ef',
  textSecondary: '#a6b1ac',
  accent: '#4fd1a1',
  accentBackground: '#15372b',
  textOnAccent: '#06281d',
  warning: '#f2b95f',
  warningBackground: '#3a2c12',
  warningFill: '#a9741f',
  error: '#ffa49c',
  errorBackground: '#421d1a',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  transparent: 'transparent',
};

export type Tone = 'accent' | 'neutral' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentBackground' },
  neutral: { foreground: 'textSecondary', background: 'border' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  error: { foreground: 'error', background: 'errorBackground' },
};

/** Consecutive entries are far apart in hue, and white text on each has a contrast of 4.5:1. */
const DAY_COLORS = [
  '#0b8061',
  '#b84f08',
  '#2f66d4',
  '#c2307e',
  '#587a0c',
  '#7f47d1',
  '#cf2f2f',
  '#0c7a92',
];

/** Returns the colour of a day's pins and route in both themes. It is not a text colour. */
export function getDayColor(dayIndex: number): string {
  return DAY_COLORS[dayIndex % DAY_COLORS.length];
}
