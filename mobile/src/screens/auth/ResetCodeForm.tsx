import { resetCodeRequestSchema } from '@daybyday/core';
import type { ReactElement } from 'react';
import { requestResetCode } from '../../api/auth';
import {
  Button,
  EMAIL_INPUT_PROPS,
  FormTextField,
  Text,
  useFormSubmit,
  useZodForm,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';

export interface ResetCodeFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetCodeForm({ initialEmail, onCodeSent }: ResetCodeFormProps): ReactElement {
  const { apiClient } = useAppServices();
  const form = useZodForm(resetCodeRequestSchema, { email: initialEmail });
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (request) => {
    await requestResetCode(apiClient, request);
    onCodeSent(request.email);
  });
  return (
    <>
      <Text color="textSecondary">We'll email you a code to choose a new password.</Text>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
        {...EMAIL_INPUT_PROPS}
      />
      {errorBanner}
      <Button label="Send code" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
