import { userUpdateSchema } from '@daybyday/core';
import type { ReactElement } from 'react';
import { BottomSheet, Button, FormTextField, useFormSubmit, useZodForm } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { useUser } from '../../hooks/session-hooks';

export interface NameSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NameSheet({ isOpen, onClose }: NameSheetProps): ReactElement {
  const { session } = useAppServices();
  const form = useZodForm(userUpdateSchema, { displayName: useUser().displayName });
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (values) => {
    await session.updateUser(values);
    onClose();
  });
  return (
    <BottomSheet isOpen={isOpen} title="Change your name" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Companions see it on your comments and expenses."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {errorBanner}
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </BottomSheet>
  );
}
