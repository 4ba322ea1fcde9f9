import { emailConfirmationSchema } from '@daybyday/core';
import type { ReactElement } from 'react';
import {
  Button,
  CODE_INPUT_PROPS,
  FormTextField,
  Text,
  useFormSubmit,
  useShowToast,
  useZodForm,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { formatEmail } from '../../format';
import { ResendCodeButton } from './ResendCodeButton';

interface EmailCodeFormProps {
  /** The address that the code was sent to. */
  email: string;
  resendCode: () => Promise<void>;
  onConfirm: () => void;
  onChangeAddress: () => void;
}

export function EmailCodeForm({
  email,
  resendCode,
  onConfirm,
  onChangeAddress,
}: EmailCodeFormProps): ReactElement {
  const { session } = useAppServices();
  const showToast = useShowToast();
  const form = useZodForm(emailConfirmationSchema, { code: '' });
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (request) => {
    await session.confirmEmail(request);
    showToast({ message: 'Address confirmed' });
    onConfirm();
  });
  return (
    <>
      <Text color="textSecondary">
        Enter the code we sent to{'\n'}
        <Text variant="bodyStrong">{formatEmail(email)}</Text>
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint="If it hasn't arrived, check your spam folder."
        autoComplete="one-time-code"
        {...CODE_INPUT_PROPS}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {errorBanner}
      <Button label="Confirm" size="large" isBusy={isSubmitting} onPress={submitForm} />
      <ResendCodeButton resendCode={resendCode} />
      <Button label="Use another address" variant="text" onPress={onChangeAddress} />
    </>
  );
}
