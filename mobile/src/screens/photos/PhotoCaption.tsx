import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Stack, Text, Touchable } from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import type { MediaItem } from '../../media/media-items';
import { CaptionSheet } from './CaptionSheet';

/** An editor taps the caption to change it. A long one scrolls. */
export function PhotoCaption({ photo }: { photo: MediaItem }): ReactElement {
  const canEdit = useCanEdit(photo.tripId) && photo.hasRecord;
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = (): void => setIsEditing(true);
  const text = <Text align="center">{photo.caption}</Text>;
  const editControl = photo.caption ? (
    <Touchable accessibilityHint="Edits the caption" style={styles.caption} onPress={startEditing}>
      {text}
    </Touchable>
  ) : (
    <Button label="Add a caption" icon={Pencil} variant="text" onPress={startEditing} />
  );
  return (
    <Stack isFlexible>
      <ScrollView alwaysBounceVertical={false} style={styles.scroller}>
        {canEdit ? editControl : text}
      </ScrollView>
      {isEditing && <CaptionSheet photo={photo} onClose={() => setIsEditing(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  scroller: { maxHeight: 110 },
  caption: { justifyContent: 'center' },
});
