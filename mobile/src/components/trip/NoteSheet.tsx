import { createTextSchema, MAX_NOTE_LENGTH } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import type { CommitRequest } from '../../database/trip-store';
import { useCommitForm } from '../../hooks/edit-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormTextField } from '../form/FormField';
import { useConfirmedClose } from '../form/useDiscardPrompt';
import { useFormSubmit } from '../form/useFormSubmit';
import { useZodForm } from '../form/useZodForm';
import { Text } from '../Text';

export interface NoteSheetProps {
  tripId: string;
  title: string;
  label: string;
  placeholder: string;
  note: string;
  buildRequest: (note: string) => CommitRequest;
  onClose: () => void;
}

const noteFormSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });

/** Edits a note, or shows all of it to a viewer. */
export function NoteSheet({
  tripId,
  title,
  label,
  placeholder,
  note,
  buildRequest,
  onClose,
}: NoteSheetProps): ReactElement {
  const canEdit = useCanEdit(tripId);
  const commitChangeSet = useCommitForm(tripId);
  const [initialNote] = useState(note);
  const form = useZodForm(noteFormSchema, { note: initialNote });
  const requestClose = useConfirmedClose(form.formState.isDirty, onClose);
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (values) => {
    // An unchanged note must not overwrite one that a companion wrote in the meantime.
    if (values.note !== initialNote) {
      await commitChangeSet(buildRequest(values.note));
    }
    onClose();
  });

  return (
    <BottomSheet isOpen title={title} onClose={requestClose}>
      {canEdit || form.formState.isDirty ? (
        <>
          <FormTextField
            control={form.control}
            name="note"
            label={label}
            placeholder={placeholder}
            multiline
            autoFocus={!initialNote}
          />
          {errorBanner}
          <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
        </>
      ) : (
        <Card>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </BottomSheet>
  );
}
