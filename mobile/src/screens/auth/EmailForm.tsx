import { emailAuthSchema } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Button,
  EMAIL_INPUT_PROPS,
  FormTextField,
  getNextFieldProps,
  Row,
  Stack,
  useFormSubmit,
  useZodForm,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { usePasswordInputProps } from './usePasswordInputProps';

export function EmailForm(): ReactElement {
  const navigation = useNavigation();
  const { session } = useAppServices();
  const form = useZodForm(emailAuthSchema, {
    mode: 'signIn',
    displayName: '',
    email: '',
    password: '',
  });
  const { submitForm, isSubmitting, errorBanner, clearError } = useFormSubmit(form, (values) =>
    session.signInWithEmail(values),
  );
  const isSignUp = form.watch('mode') === 'signUp';
  const passwordProps = usePasswordInputProps({ isNew: isSignUp });

  function switchMode(): void {
    form.reset({ ...form.getValues(), mode: isSignUp ? 'signIn' : 'signUp', displayName: '' });
    clearError();
  }

  return (
    <Stack gap="md">
      {isSignUp && (
        <FormTextField
          control={form.control}
          name="displayName"
          label="Your name"
          placeholder="What your companions call you"
          autoComplete="name"
          autoCapitalize="words"
          {...getNextFieldProps(() => form.setFocus('email'))}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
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
      <Button
        label={isSignUp ? 'Create account' : 'Sign in'}
        size="large"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <Row shouldWrap gap={undefined} justify="center">
        <Button
          label={isSignUp ? 'I already have an account' : 'Create an account'}
          variant="text"
          onPress={switchMode}
        />
        {!isSignUp && (
          <Button
            label="Forgot password?"
            variant="plain"
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        )}
      </Row>
    </Stack>
  );
}
