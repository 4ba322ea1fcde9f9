import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface NotePreviewProps {
  /** What the note is about, for screen readers. */
  subject: string;
  note: string;
  onPress: () => void;
}

/** The first lines of a note, or an invitation to write one. */
export function NotePreview({ subject, note, onPress }: NotePreviewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={note ? `Note for ${subject}: ${note}` : `Add a note: ${subject}`}
      style={[styles.note, { backgroundColor: colors.background }]}
      onPress={onPress}
    >
      <Icon icon={StickyNote} color="textSecondary" size={18} />
      <Text
        variant="caption"
        color={note ? 'textPrimary' : 'textSecondary'}
        numberOfLines={4}
        style={styles.text}
      >
        {note || 'Add a note'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.sm,
  },
  text: { flex: 1 },
});
