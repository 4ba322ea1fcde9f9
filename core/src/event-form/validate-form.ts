import { z } from 'zod';
import { bookingFieldsSchema, eventFieldsSchema } from '../schemas/index.ts';
import { computeStraightDistanceM, isJourney } from '../travel/index.ts';
import { parseDuration } from './parse-duration.ts';
import { computeEventTiming } from './form-timing.ts';
import { formatDurationText, type EventFormContext, type EventFormValues } from './form-values.ts';

type FormErrors = Partial<Record<keyof EventFormValues, string>>;

/** 1,500 km/h, which no airliner averages. */
const MAX_METERS_PER_MINUTE = 25_000;

function findSchemaError(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0].message;
}

function findDurationError(durationText: string): string | undefined {
  const result = parseDuration(durationText);
  return result.status === 'ok'
    ? findSchemaError(eventFieldsSchema.shape.durationMin, result.minutes)
    : result.message;
}

/** Without the distance check, the arrival time of a 26-hour journey would read as 2 hours. */
function findArrivalError(context: EventFormContext, values: EventFormValues): string | undefined {
  const { place, endPlace, arrivalTime } = values;
  const { durationMin } = computeEventTiming(context, values);
  const distanceM = place && endPlace ? computeStraightDistanceM(place, endPlace) : 0;
  if (arrivalTime !== null && distanceM > durationMin * MAX_METERS_PER_MINUTE) {
    return `${formatDurationText(durationMin)} is too short for this distance. Check the times, or add each leg of a journey over 24 hours.`;
  }
  return findSchemaError(eventFieldsSchema.shape.durationMin, durationMin);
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
    checkOutTime: needsTime ? 'Choose a time' : undefined,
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
    for (const [fieldName, message] of Object.entries(errors)) {
      if (message) {
        refinement.addIssue({ code: 'custom', path: [fieldName], message });
      }
    }
  });
}
