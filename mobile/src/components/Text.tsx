import { createContext, useContext, type ReactElement } from 'react';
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

/** A pinned bar cannot scroll away, so its text grows less and leaves the screen to the content. */
export const MAX_PINNED_TEXT_SCALE = 1.3;

/** The most that the system's text size enlarges a `Text` below the provider. */
export const MaxTextScaleContext = createContext(MAX_TEXT_SCALE);

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxScale = useContext(MaxTextScaleContext);
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? Math.min(maxScale, MAX_LARGE_TEXT_SCALE) : maxScale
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
