import type { TripPlan } from '../plan/index.ts';
import type { EventType } from '../schemas/index.ts';
import {
  countDaysBetween,
  MINUTES_PER_DAY,
  type LocalDate,
  type LocalTime,
} from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import type { PlaceInput } from '../places/place-input.ts';
import { suggestEventTitle } from '../events/suggest-title.ts';
import { suggestFlightReminderMinutes } from '../events/flight-reminder.ts';
import { getPlaceCategory, getVisitDefaults } from '../places/visit-defaults.ts';
import type { EventTiming } from './form-timing.ts';
import { formatDurationText, type EventFormValues } from './form-values.ts';

// Each function returns the values that one input sets, including those that follow from it.

export type FormChanges = Partial<EventFormValues>;

export interface EventFormState {
  values: EventFormValues;
  timing: EventTiming;
  plan: TripPlan;
}

/** What the user chooses between. A hire car is stored as transport. */
export type EventKind = EventType | 'rental';

export function getEventKind({ type, isRental }: EventFormValues): EventKind {
  return isRental ? 'rental' : type;
}

function hasTypedTitle(values: EventFormValues): boolean {
  return !['', suggestEventTitle(values)].includes(values.title.trim());
}

/** Returns the reminder that an event has until the user chooses one. Null is the device's. */
export function suggestReminderOffset(plan: TripPlan, values: EventFormValues): number | null {
  const day = values.type === 'flight' && plan.days.find(({ id }) => id === values.dayId);
  return day ? suggestFlightReminderMinutes(plan, day, values.place) : null;
}

/** The title and the reminder follow the type and the places until the user sets their own. */
function addAutomaticChanges({ values, plan }: EventFormState, changes: FormChanges): FormChanges {
  const nextValues = { ...values, ...changes };
  const title = suggestEventTitle(nextValues);
  const isReminderAutomatic = values.reminderOffsetMin === suggestReminderOffset(plan, values);
  return {
    ...changes,
    ...(!hasTypedTitle(values) && (title !== '' || values.isRental) && { title }),
    ...(isReminderAutomatic && { reminderOffsetMin: suggestReminderOffset(plan, nextValues) }),
  };
}

/** A journey of more than a day keeps its arrival date. */
export function getArrivalTimeChanges(
  { timing }: EventFormState,
  arrivalTime: LocalTime,
): FormChanges {
  const { day, end, durationMin } = timing;
  return end && durationMin > MINUTES_PER_DAY
    ? { arrivalTime, arrivalDayOffset: countDaysBetween(day.date, end.date) }
    : { arrivalTime };
}

export function getArrivalDateChanges(
  { values, timing }: EventFormState,
  date: LocalDate,
): FormChanges {
  return {
    arrivalTime: values.arrivalTime ?? timing.end?.time ?? values.startTime,
    arrivalDayOffset: countDaysBetween(timing.day.date, date),
  };
}

/** Another zone changes a journey's duration, and not the times on its ticket. */
export function getZoneChanges(form: EventFormState, zones: FormChanges): FormChanges {
  const { end } = form.timing;
  return isJourney(form.values) && end
    ? { ...zones, ...getArrivalTimeChanges(form, end.time) }
    : zones;
}

/** Keeps the duration that an arrival time implied when that time no longer applies. */
function replaceArrivalTime({ values, timing }: EventFormState): FormChanges {
  const durationText = formatDurationText(Math.max(timing.durationMin, 0));
  return values.arrivalTime === null
    ? {}
    : { arrivalTime: null, arrivalDayOffset: null, durationText };
}

export function getStartTimeChanges(
  form: EventFormState,
  startTime: LocalTime | null,
): FormChanges {
  return startTime === null ? { ...replaceArrivalTime(form), startTime } : { startTime };
}

export function getKindChanges(form: EventFormState, kind: EventKind): FormChanges {
  if (kind === 'rental') {
    return addAutomaticChanges(form, { type: 'transport', isRental: true, isBooked: true });
  }
  return addAutomaticChanges(form, {
    ...(!isJourney({ type: kind }) && replaceArrivalTime(form)),
    ...((form.values.isRental || kind === 'transport') && { returnDate: null }),
    ...(form.values.isRental && { isBooked: form.values.confirmationCode !== '' }),
    type: kind,
    isRental: false,
  });
}

/** The type and the duration follow the place, unless the user has changed them. */
function getVisitChanges(values: EventFormValues, place: PlaceInput): FormChanges {
  const defaults = getVisitDefaults(place);
  const previousDefaults = values.place && getVisitDefaults(values.place);
  const isAutomaticMeal =
    values.type === 'meal' &&
    previousDefaults?.type === 'meal' &&
    getPlaceCategory(place) !== 'other';
  const isTypeAutomatic = (values.type === 'activity' || isAutomaticMeal) && !hasTypedTitle(values);
  const type = isTypeAutomatic ? defaults.type : values.type;
  const automaticTexts = ['', formatDurationText(previousDefaults?.durationMin ?? 0)];
  return type !== 'lodging' && automaticTexts.includes(values.durationText.trim())
    ? { type, durationText: formatDurationText(defaults.durationMin) }
    : { type };
}

/** A place without a zone, or no place, leaves the event in the zone that it had. */
export function getPlaceChanges(form: EventFormState, place: PlaceInput | null): FormChanges {
  const { values } = form;
  return addAutomaticChanges(form, {
    ...(place && !isJourney(values) && getVisitChanges(values, place)),
    ...(place?.timezone && getZoneChanges(form, { startTimezone: place.timezone })),
    place,
  });
}

export function getEndPlaceChanges(form: EventFormState, endPlace: PlaceInput | null): FormChanges {
  const { values } = form;
  const previousZone = values.endTimezone ?? values.endPlace?.timezone ?? null;
  const endTimezone = endPlace?.timezone || values.isRental ? null : previousZone;
  return addAutomaticChanges(form, { ...getZoneChanges(form, { endTimezone }), endPlace });
}
