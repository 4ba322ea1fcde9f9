import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { Banner } from '../Banner';

export interface FormSubmission<Argument> {
  /** Validates the form and saves it. A call during a submission is ignored. */
  submitForm: (argument: Argument) => Promise<void>;
  isSubmitting: boolean;
  /** Says why the last save failed; null otherwise. Render it beside the submit button. */
  errorBanner: ReactNode;
  clearError: () => void;
}

/** `saveValues` receives the parsed values and the argument of `submitForm`, if it has one. */
export function useFormSubmit<Input extends FieldValues, Output, Argument = void>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output, argument: Argument) => Promise<unknown>,
): FormSubmission<Argument> {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunning = useRef(false);

  async function submitForm(argument: Argument): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setErrorMessage(null);
    try {
      await form.handleSubmit((values) => saveValues(values, argument))();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunning.current = false;
    }
  }

  return {
    submitForm,
    isSubmitting: form.formState.isSubmitting,
    errorBanner: errorMessage === null ? null : <Banner tone="error" message={errorMessage} />,
    clearError: () => setErrorMessage(null),
  };
}
