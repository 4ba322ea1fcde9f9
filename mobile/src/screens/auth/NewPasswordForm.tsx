import { passwordResetSchema } from '@daybyday/core';
import type { ReactElement } from 'react';
import { requestResetCode } from '../../api/auth';
import {
  Button,
  CODE_INPUT_PROPS,
  FormTextField,
  getNextFieldProps,
  Text,
  useFormSubmit,
  useZodForm,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { ResendCodeButton } from './ResendCodeButton';
import { usePasswordInputProps } from './usePasswordInputProps';

export function NewPasswordForm({ email }: { email: string }): ReactElement {
  const { apiClient, session } = useAppServices();
  const passwordProps = usePasswordInputProps({ isNew: true });
  const form = useZodForm(passwordResetSchema, { email, code: '', password: '' });
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, (request) =>
    session.resetPassword(request),
  );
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
      <ResendCodeButton resendCode={() => requestResetCode(apiClient, { email })} />
    </>
  );
}
