import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components';
import { numberImages } from '../../media/number-images';
import { SPACING } from '../../theme';
import { useAddFiles } from '../media/useAddFiles';
import type { OpenPicker } from '../media/usePickFiles';

const MAX_PHOTOS_PER_PICK = 30;

export function AddPhotosBar({ tripId }: { tripId: string }): ReactElement {
  const { addFiles, isAdding } = useAddFiles({ tripId, eventId: null });

  function addPhotos(openPicker: OpenPicker): void {
    addFiles(async (pickers) => numberImages(await openPicker(pickers), 'Photo'));
  }

  return (
    <Row shouldWrap>
      <Button
        label="Add photos"
        icon={Plus}
        size="large"
        style={styles.button}
        isBusy={isAdding}
        onPress={() => addPhotos((pickers) => pickers.pickPhotos(MAX_PHOTOS_PER_PICK))}
      />
      <Button
        label="Camera"
        icon={Camera}
        size="large"
        variant="outline"
        style={styles.button}
        isDisabled={isAdding}
        onPress={() => addPhotos((pickers) => pickers.takePhoto())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
