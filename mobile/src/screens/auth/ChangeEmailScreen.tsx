import { emailChangeSchema, type EmailChangeRequest } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { requestEmailChange } from '../../api/users';
import {
  Button,
  EMAIL_INPUT_PROPS,
  FormTextField,
  getNextFieldProps,
  Screen,
  Text,
  useDiscardPrompt,
  useFormSubmit,
  useZodForm,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { formatEmail } from '../../format';
import { useUser } from '../../hooks/session-hooks';
import type { RouteProps } from '../../routes/routes';
import { EmailCodeForm } from './EmailCodeForm';
import { usePasswordInputProps } from './usePasswordInputProps';

export function ChangeEmailScreen({ navigation }: RouteProps<'ChangeEmail'>): ReactElement {
  const { apiClient } = useAppServices();
  const user = useUser();
  const [sentRequest, setSentRequest] = useState<EmailChangeRequest | null>(null);
  const passwordProps = usePasswordInputProps({ isNew: false });
  const form = useZodForm(emailChangeSchema, { email: '', password: '' });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (request) => {
    await requestEmailChange(apiClient, request);
    setSentRequest(request);
  });

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  if (sentRequest) {
    return (
      <Screen title="Change address">
        <EmailCodeForm
          email={sentRequest.email}
          resendCode={() => requestEmailChange(apiClient, sentRequest)}
          onConfirm={closeScreen}
          onChangeAddress={() => setSentRequest(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Change address">
      <Text color="textSecondary">
        We'll send a code to the new address. Until you enter it, you sign in with{'\n'}
        <Text variant="bodyStrong">{formatEmail(user.email)}</Text>
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label="New email"
        {...EMAIL_INPUT_PROPS}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        {...passwordProps}
        onSubmitEditing={() => submitForm()}
      />
      {errorBanner}
      <Button label="Send code" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </Screen>
  );
}
