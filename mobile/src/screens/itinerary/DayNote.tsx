import type { PlanDay } from '@daybyday/core';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { RADII, SPACING, useTheme } from '../../theme';

export interface DayNoteProps {
  day: PlanDay;
  onPress: () => void;
}

/** The first lines of a day's note. */
export function DayNote({ day, onPress }: DayNoteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`Note for Day ${day.index + 1}: ${day.note}`}
      style={[styles.note, { backgroundColor: colors.background }]}
      onPress={onPress}
    >
      <Icon icon={StickyNote} color="textSecondary" size={18} />
      <Text variant="caption" color="textPrimary" numberOfLines={4} style={styles.text}>
        {day.note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginVertical: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.sm,
  },
  text: { flex: 1 },
});
