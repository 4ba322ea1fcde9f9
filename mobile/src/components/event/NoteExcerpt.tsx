import type { ReactElement } from 'react';
import { Text } from '../Text';

/** The first two lines of an event's note that are not blank. */
export function NoteExcerpt({ note }: { note: string }): ReactElement {
  return (
    <Text variant="caption" numberOfLines={2}>
      {note.replace(/\n\s+/g, '\n')}
    </Text>
  );
}
