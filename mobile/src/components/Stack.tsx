import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../theme';

export interface StackProps extends ViewProps {
  ref?: Ref<ComponentRef<typeof View>>;
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

/** Lays its children out vertically. */
export function Stack({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export interface RowProps extends StackProps {
  shouldWrap?: boolean;
}

/** Lays its children out horizontally. */
export function Row({ shouldWrap, style, ...props }: RowProps): ReactElement {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[styles.row, shouldWrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
