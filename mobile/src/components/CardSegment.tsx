import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for a list in which each row is an item of its own. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const background = { backgroundColor: useTheme().colors.surface };
  return (
    <View style={[styles.segment, background, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg },
  first: { paddingTop: SPACING.sm, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  last: {
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
});
