import { buildUpdateOps, photoFieldsSchema } from '@daybyday/core';
import type { ReactElement } from 'react';
import {
  BottomSheet,
  Button,
  FormTextField,
  useConfirmedClose,
  useFormSubmit,
  useZodForm,
} from '../../components';
import { useCommitForm } from '../../hooks/edit-hooks';
import type { MediaItem } from '../../media/media-items';

interface CaptionSheetProps {
  photo: MediaItem;
  onClose: () => void;
}

export function CaptionSheet({ photo, onClose }: CaptionSheetProps): ReactElement {
  const commitChangeSet = useCommitForm(photo.tripId);
  const form = useZodForm(photoFieldsSchema, { caption: photo.caption });
  const { isDirty } = form.formState;
  const requestClose = useConfirmedClose(isDirty, onClose);
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async ({ caption }) => {
    // An unchanged caption must not overwrite one that a companion wrote in the meantime.
    if (isDirty) {
      await commitChangeSet({
        description: { code: 'caption_changed', isRemoved: !caption },
        buildOps: (state) => buildUpdateOps(state, 'photo', photo.id, { caption }),
      });
    }
    onClose();
  });

  return (
    <BottomSheet isOpen title="Edit caption" onClose={requestClose}>
      <FormTextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="Where it was, or what made it special"
        multiline
        autoFocus
      />
      {errorBanner}
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </BottomSheet>
  );
}
