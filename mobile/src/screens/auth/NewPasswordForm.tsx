import { passwordResetSchema } from '@daybyday/core';
import type { ReactElement } from 'react';
import { requestResetCode } from '../../api/auth';
import {
  Button,
  CODE_INPUT_PROPS,
  FormTextField,
  getNextFieldProps,
  Text,
  useBusyAction,
  useFormSubmit,
  useShowToast,
  useZodForm,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { usePasswordInputProps } from './usePasswordInputProps';

export function NewPasswordForm({ email }: { email: string }): ReactElement {
  const { apiClient, session } = useAppServices();
  const showToast = useShowToast();
  const passwordProps = usePasswordInputProps({ isNew: true });
  const form = useZodForm(passwordResetSchema, { email, code: '', password: '' });
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, (request) =>
    session.resetPassword(request),
  );
  const { runAction, isBusy: isResending } = useBusyAction();

  async function resendCode(): Promise<void> {
    await requestResetCode(apiClient, { email });
    showToast({ message: 'Check your email for a new code' });
  }

  return (
    <>
      <Text color="textSecondary">
        If <Text variant="bodyStrong">{email}</Text> has an account with a password, a code is on
        its way.
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        autoComplete="one-time-code"
        {...CODE_INPUT_PROPS}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="New password"
        {...passwordProps}
        onSubmitEditing={() => submitForm()}
      />
      {errorBanner}
      <Button label="Save and sign in" size="large" isBusy={isSubmitting} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="text"
        isBusy={isResending}
        onPress={() => runAction(resendCode)}
      />
    </>
  );
}
