import type { ColorName } from '../theme';

interface ButtonColors {
  foreground: ColorName;
  background: ColorName;
  border: ColorName;
}

export const BUTTON_COLORS = {
  primary: { foreground: 'textOnAccent', background: 'accent', border: 'transparent' },
  tonal: { foreground: 'accent', background: 'accentBackground', border: 'transparent' },
  outline: { foreground: 'textPrimary', background: 'surface', border: 'border' },
  surface: { foreground: 'textPrimary', background: 'surface', border: 'transparent' },
  inverse: { foreground: 'surface', background: 'textPrimary', border: 'transparent' },
  destructive: { foreground: 'error', background: 'errorBackground', border: 'transparent' },
  text: { foreground: 'accent', background: 'transparent', border: 'transparent' },
  plain: { foreground: 'textSecondary', background: 'transparent', border: 'transparent' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;
