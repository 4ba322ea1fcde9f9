import { buildUpdateOps, dayFieldsSchema, type PlanDay } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import {
  BottomSheet,
  Button,
  Card,
  FormTextField,
  Text,
  useConfirmedClose,
  useFormSubmit,
  useZodForm,
} from '../../components';
import { useFormatters } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useCommitForm } from '../../hooks/edit-hooks';
import { useTripState } from '../../hooks/open-trip-hooks';

export interface DayNoteSheetProps {
  tripId: string;
  day: PlanDay;
  onClose: () => void;
}

const noteFormSchema = dayFieldsSchema.pick({ note: true });

/** Edits a day's note, or shows all of it to a viewer. */
export function DayNoteSheet({ tripId, day, onClose }: DayNoteSheetProps): ReactElement {
  const canEdit = useCanEdit(tripId);
  const commitChangeSet = useCommitForm(tripId);
  const { formatDayTitle } = useFormatters();
  // `day` is as old as the menu that opened this sheet.
  const [initialNote] = useState(useTripState(tripId).day.get(day.id)?.note ?? '');
  const form = useZodForm(noteFormSchema, { note: initialNote });
  const requestClose = useConfirmedClose(form.formState.isDirty, onClose);
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async ({ note }) => {
    // An unchanged note must not overwrite one that a companion wrote in the meantime.
    if (note !== initialNote) {
      await commitChangeSet({
        description: { code: 'day_note_changed', dayNumber: day.index + 1, isRemoved: !note },
        buildOps: (state) => buildUpdateOps(state, 'day', day.id, { note }),
      });
    }
    onClose();
  });

  return (
    <BottomSheet isOpen title={formatDayTitle(day)} onClose={requestClose}>
      {canEdit || form.formState.isDirty ? (
        <>
          <FormTextField
            control={form.control}
            name="note"
            label="Note for the day"
            placeholder="What to bring, who to call, a plan for rain"
            multiline
            autoFocus={!day.note}
          />
          {errorBanner}
          <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
        </>
      ) : (
        <Card>
          <Text selectable>{day.note}</Text>
        </Card>
      )}
    </BottomSheet>
  );
}
