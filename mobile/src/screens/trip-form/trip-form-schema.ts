import {
  countDaysBetween,
  MAX_TRIP_DAYS,
  tripFieldsSchema,
  type GazetteerPlace,
} from '@daybyday/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const tripFormSchema = tripFieldsSchema
  .omit({ budgetLimitMinor: true, coverPhotoId: true })
  .extend({
    /** The user picked the zone, so the destination no longer sets it. */
    isTimezoneChosen: z.boolean().default(false),
    /** The search result that the destination was taken from. */
    destinationPlace: z.custom<GazetteerPlace>().nullable().default(null),
  })
  .superRefine(({ startDate, endDate }, context) => {
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    if (dayCount < 1) {
      context.addIssue({ code: 'custom', path: ['endDate'], message: "Can't be before the start" });
    }
    if (dayCount > MAX_TRIP_DAYS) {
      const message = `A trip can last up to ${MAX_TRIP_DAYS} days`;
      context.addIssue({ code: 'custom', path: ['endDate'], message });
    }
  });

export type TripFormValues = z.output<typeof tripFormSchema>;

export interface TripFormProps {
  form: UseFormReturn<z.input<typeof tripFormSchema>, unknown, TripFormValues>;
}

/** Sets several fields as if the user had edited them. */
export function setFormValues(form: TripFormProps['form'], values: Partial<TripFormValues>): void {
  for (const [name, value] of Object.entries(values)) {
    const fieldName = name as keyof TripFormValues;
    form.setValue(fieldName, value, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(fieldName).invalid,
    });
  }
}
