import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, useTheme, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `textSecondary` by default for `caption` and `meta`, otherwise `textPrimary`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'meta'];
const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'monoLarge'];

/** Text that is already large grows less, as it does in the system's own type scale. */
const MAX_LARGE_TEXT_SCALE = 1.4;
export const MAX_TEXT_SCALE = 2;

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? MAX_LARGE_TEXT_SCALE : MAX_TEXT_SCALE
      }
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
