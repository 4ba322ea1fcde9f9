import {
  attachInputError,
  buildAddTravellerOps,
  buildTravellerOps,
  findTravellerNameError,
  namedTravellerFieldsSchema,
  type Participant,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { BottomSheet, Button, FormTextField, useFormSubmit, useZodForm } from '../../components';
import { useCommitForm } from '../../hooks/edit-hooks';
import { useParticipants } from '../../hooks/useParticipants';

interface TravellerNameFormProps {
  tripId: string;
  /** The traveller to rename. Omit it to add one. */
  traveller?: Participant;
  onClose: () => void;
}

export interface TravellerNameSheetProps extends TravellerNameFormProps {
  isOpen: boolean;
}

function TravellerNameForm({ tripId, traveller, onClose }: TravellerNameFormProps): ReactElement {
  const commitChangeSet = useCommitForm(tripId);
  const { participantState } = useParticipants(tripId);
  const nameSchema = namedTravellerFieldsSchema.shape.name.unwrap().superRefine((name, context) => {
    const error = findTravellerNameError(participantState, name, traveller?.id);
    if (error) {
      context.addIssue({ code: 'custom', ...attachInputError(error) });
    }
  });
  const form = useZodForm(z.object({ name: nameSchema }), { name: traveller?.name ?? '' });
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async ({ name }) => {
    await commitChangeSet({
      description: { code: traveller ? 'edited' : 'added', name },
      buildOps: (state) =>
        traveller
          ? buildTravellerOps(state, traveller.id, { name })
          : buildAddTravellerOps(state, name),
    });
    onClose();
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="They can share expenses without the app, and take this name over if they join."
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {errorBanner}
      <Button
        label={traveller ? 'Save' : 'Add'}
        size="large"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

export function TravellerNameSheet({
  isOpen,
  ...formProps
}: TravellerNameSheetProps): ReactElement {
  const title = formProps.traveller ? 'Rename' : 'Add by name';
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <TravellerNameForm {...formProps} />
    </BottomSheet>
  );
}
