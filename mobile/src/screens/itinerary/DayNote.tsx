import type { PlanDay } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotePreview } from '../../components/NotePreview';
import { SPACING } from '../../theme';

export interface DayNoteProps {
  day: PlanDay;
  onPress: () => void;
}

export function DayNote({ day, onPress }: DayNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <NotePreview subject={`Day ${day.index + 1}`} note={day.note} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: SPACING.sm },
});
