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
import { formatEmail } from '../../format';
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
        A code is on its way, if this address has an account with a password:{'\n'}
        <Text variant="bodyStrong">{formatEmail(email)}</Text>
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
