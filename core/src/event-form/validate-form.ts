import { z } from 'zod';
import {
  attachInputError,
  bookingFieldsSchema,
  eventFieldsSchema,
  getInputError,
  type InputError,
} from '../schemas/index.ts';
import { computeStraightDistanceM, isJourney } from '../travel/index.ts';
import { parseDuration } from './parse-duration.ts';
import { computeEventTiming } from './form-timing.ts';
import { type EventFormContext, type EventFormValues } from './form-values.ts';

type FormErrors = Partial<Record<keyof EventFormValues, InputError>>;

/** 1,500 km/h, which no airliner averages. */
const MAX_METERS_PER_MINUTE = 25_000;

function findSchemaError(schema: z.ZodType, value: unknown): InputError | undefined {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue && getInputError(issue);
}

function findLengthError(durationMin: number): InputError | undefined {
  return eventFieldsSchema.shape.durationMin.validate(durationMin)
    ? undefined
    : { code: 'duration_too_long' };
}

function findDurationError(durationText: string): InputError | undefined {
  const result = parseDuration(durationText);
  return result.status === 'ok' ? findLengthError(result.minutes) : result.error;
}

/** Without the distance check, the arrival time of a 26-hour journey would read as 2 hours. */
function findArrivalError(
  context: EventFormContext,
  values: EventFormValues,
): InputError | undefined {
  const { place, endPlace, arrivalTime } = values;
  const { durationMin } = computeEventTiming(context, values);
  const distanceM = place && endPlace ? computeStraightDistanceM(place, endPlace) : 0;
  if (arrivalTime !== null && distanceM > durationMin * MAX_METERS_PER_MINUTE) {
    return { code: 'journey_too_fast', durationMin };
  }
  return findLengthError(durationMin);
}

function findTimingErrors(context: EventFormContext, values: EventFormValues): FormErrors {
  if (isJourney(values) && values.startTime !== null) {
    return { arrivalTime: findArrivalError(context, values) };
  }
  return values.type === 'lodging' ? {} : { durationText: findDurationError(values.durationText) };
}

function findBookingErrors(values: EventFormValues): FormErrors {
  const { provider, confirmationCode, seat } = bookingFieldsSchema.shape;
  const needsTime = values.type !== 'lodging' && values.returnDate && !values.checkOutTime;
  return {
    provider: findSchemaError(provider, values.provider),
    confirmationCode: findSchemaError(confirmationCode, values.confirmationCode),
    seat: findSchemaError(seat, values.seat),
    checkOutTime: needsTime ? { code: 'time_required' } : undefined,
  };
}

/** Returns a schema that validates only the fields which apply to the event's type. */
export function createEventFormSchema(
  context: EventFormContext,
): z.ZodType<EventFormValues, EventFormValues> {
  return z.custom<EventFormValues>().superRefine((values, refinement) => {
    const errors: FormErrors = {
      title: findSchemaError(eventFieldsSchema.shape.title, values.title),
      ...findTimingErrors(context, values),
      note: findSchemaError(eventFieldsSchema.shape.note, values.note),
      ...(values.isBooked && findBookingErrors(values)),
    };
    for (const [fieldName, error] of Object.entries(errors)) {
      if (error) {
        refinement.addIssue({ code: 'custom', path: [fieldName], ...attachInputError(error) });
      }
    }
  });
}
