import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SPACING, useTheme } from '../theme';
import { Stack, type StackProps } from './Stack';

export interface CardProps extends StackProps {
  /** `rows` suits `ListRow` children, which have vertical padding of their own. */
  padding?: 'regular' | 'rows' | 'none';
  /** Uses the accent background. */
  isTinted?: boolean;
  /** Draws an accent outline. */
  isHighlighted?: boolean;
}

export function Card({
  padding = 'regular',
  isTinted,
  isHighlighted,
  style,
  ...props
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: isTinted ? colors.accentBackground : colors.surface,
    boxShadow: isHighlighted ? undefined : SHADOWS.card,
    outlineColor: colors.accent,
  };
  return (
    <Stack
      style={[styles.card, styles[padding], isHighlighted && styles.outline, colorStyle, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg },
  outline: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'solid' },
  regular: { padding: SPACING.lg },
  rows: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  none: { overflow: 'hidden' },
});
