import {
  computeEventTiming,
  createEventFormSchema,
  getTripPlan,
  type EventFormContext,
  type EventFormState,
  type EventFormValues,
  type FormChanges,
} from '@daybyday/core';
import type { UseFormReturn } from 'react-hook-form';
import { useZodForm } from '../../../components';

export interface EventForm extends EventFormState, UseFormReturn<EventFormValues, unknown> {
  eventId: string;
  /** Sets several fields as if the user had edited them. */
  changeValues: (changes: FormChanges) => void;
}

export interface EventFormProps {
  form: EventForm;
}

export function useEventForm(context: EventFormContext, initialValues: EventFormValues): EventForm {
  const form = useZodForm(createEventFormSchema(context), initialValues);
  const values = form.watch();
  const { isSubmitted } = form.formState;

  function changeValues(changes: FormChanges): void {
    form.setValues(changes, { shouldDirty: true });
    // One field can resolve another's error, as a zone does the arrival's.
    if (isSubmitted) {
      form.trigger();
    }
  }

  const timing = computeEventTiming(context, values);
  const { state, eventId } = context;
  return { ...form, values, timing, eventId, plan: getTripPlan(state), changeValues };
}
