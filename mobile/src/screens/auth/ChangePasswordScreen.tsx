import { passwordChangeSchema } from '@daybyday/core';
import type { ReactElement } from 'react';
import { changePassword } from '../../api/users';
import {
  Button,
  FormTextField,
  getNextFieldProps,
  Screen,
  Text,
  useDiscardPrompt,
  useFormSubmit,
  useShowToast,
  useZodForm,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import type { RouteProps } from '../../routes/routes';
import { usePasswordInputProps } from './usePasswordInputProps';

export function ChangePasswordScreen({ navigation }: RouteProps<'ChangePassword'>): ReactElement {
  const { apiClient } = useAppServices();
  const showToast = useShowToast();
  const currentPasswordProps = usePasswordInputProps({ isNew: false });
  const newPasswordProps = usePasswordInputProps({ isNew: true });
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (request) => {
    await changePassword(apiClient, request);
    showToast({ message: 'Password changed' });
    allowLeaving();
    navigation.goBack();
  });
  return (
    <Screen title="Change password">
      <Text color="textSecondary">
        You stay signed in here, and are signed out everywhere else.
      </Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...currentPasswordProps}
        {...getNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...newPasswordProps}
        onSubmitEditing={() => submitForm()}
      />
      {errorBanner}
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </Screen>
  );
}
