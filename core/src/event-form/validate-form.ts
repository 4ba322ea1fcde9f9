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
import { parsePrice } from './parse-price.ts';
import { computeEventTiming, getMaxMinutes } from './form-timing.ts';
import { type EventFormContext, type EventFormValues } from './form-values.ts';

type FormErrors = Partial<Record<keyof EventFormValues, InputError>>;

/** 1,500 km/h, which no airliner averages, and 420 km/h, which no train does. */
const MAX_METERS_PER_MINUTE = { air: 25_000, ground: 7_000 };
const BOOKING_TEXT_FIELDS = [
  'provider',
  'confirmationCode',
  'seat',
  'serviceNumber',
  'terminal',
  'coach',
  'phone',
] as const;

function findSchemaError(schema: z.ZodType, value: unknown): InputError | undefined {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue && getInputError(issue);
}

function findLengthError(values: EventFormValues, durationMin: number): InputError | undefined {
  return durationMin > getMaxMinutes(values)
    ? { code: isJourney(values) ? 'journey_too_long' : 'duration_too_long' }
    : undefined;
}

function findDurationError(values: EventFormValues): InputError | undefined {
  const result = parseDuration(values.durationText);
  return result.status === 'ok' ? findLengthError(values, result.minutes) : result.error;
}

/** The distance check catches a journey of several days whose arrival date was left as it was. */
function findArrivalError(
  context: EventFormContext,
  values: EventFormValues,
): InputError | undefined {
  const { type, place, endPlace, arrivalTime } = values;
  const { durationMin } = computeEventTiming(context, values);
  const distanceM = place && endPlace ? computeStraightDistanceM(place, endPlace) : 0;
  const maxSpeed = MAX_METERS_PER_MINUTE[type === 'flight' ? 'air' : 'ground'];
  if (durationMin < 0) {
    return { code: 'arrival_before_departure' };
  }
  if (arrivalTime !== null && distanceM > durationMin * maxSpeed) {
    return { code: 'journey_too_fast', durationMin };
  }
  return findLengthError(values, durationMin);
}

function findReturnError(
  context: EventFormContext,
  values: EventFormValues,
): InputError | undefined {
  const { returnDate, checkOutTime, startTime } = values;
  if (!returnDate) {
    return { code: 'date_required' };
  }
  const { day } = computeEventTiming(context, values);
  return `${returnDate} ${checkOutTime ?? '24:00'}` < `${day.date} ${startTime ?? '00:00'}`
    ? { code: 'return_before_pick_up' }
    : undefined;
}

function findTimingErrors(context: EventFormContext, values: EventFormValues): FormErrors {
  if (values.isRental) {
    return { returnDate: findReturnError(context, values) };
  }
  if (isJourney(values) && values.startTime !== null) {
    return { arrivalTime: findArrivalError(context, values) };
  }
  return values.type === 'lodging' ? {} : { durationText: findDurationError(values) };
}

function findBookingErrors(context: EventFormContext, values: EventFormValues): FormErrors {
  const needsTime = values.type !== 'lodging' && values.returnDate && !values.checkOutTime;
  const priceResult = parsePrice(context, values);
  const errors: FormErrors = {
    checkOutTime: needsTime ? { code: 'time_required' } : undefined,
    priceText: priceResult.status === 'invalid' ? priceResult.error : undefined,
  };
  for (const name of BOOKING_TEXT_FIELDS) {
    errors[name] = findSchemaError(bookingFieldsSchema.shape[name], values[name]);
  }
  return errors;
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
      ...(values.isBooked && findBookingErrors(context, values)),
    };
    for (const [fieldName, error] of Object.entries(errors)) {
      if (error) {
        refinement.addIssue({ code: 'custom', path: [fieldName], ...attachInputError(error) });
      }
    }
  });
}
