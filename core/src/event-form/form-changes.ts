import type { EventType } from '../schemas/index.ts';
import type { LocalTime } from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import type { PlaceInput } from '../places/place-input.ts';
import { suggestEventTitle } from '../events/suggest-title.ts';
import { getVisitDefaults } from '../places/visit-defaults.ts';
import type { EventTiming } from './form-timing.ts';
import { formatDurationText, type EventFormValues } from './form-values.ts';

// Each function returns the values that one input sets, including those that follow from it.

export type FormChanges = Partial<EventFormValues>;

export interface EventFormState {
  values: EventFormValues;
  timing: EventTiming;
}

export interface PlaceSelection {
  place: PlaceInput;
  /** The gazetteer's typical length of a visit. */
  visitMinutes?: number;
}

function hasTypedTitle(values: EventFormValues): boolean {
  return !['', suggestEventTitle(values)].includes(values.title.trim());
}

/** The title follows the places until the user writes their own. */
function addTitleChange(values: EventFormValues, changes: FormChanges): FormChanges {
  const title = suggestEventTitle({ ...values, ...changes });
  return hasTypedTitle(values) || title === '' ? changes : { ...changes, title };
}

/** Another zone changes a journey's duration, and not the times on its ticket. */
export function getZoneChanges(
  { values, timing }: EventFormState,
  zones: FormChanges,
): FormChanges {
  return isJourney(values) && timing.end ? { ...zones, arrivalTime: timing.end.time } : zones;
}

/** Keeps the duration that an arrival time implied when that time no longer applies. */
function replaceArrivalTime({ values, timing }: EventFormState): FormChanges {
  return values.arrivalTime === null
    ? {}
    : { arrivalTime: null, durationText: formatDurationText(timing.durationMin) };
}

export function getStartTimeChanges(
  form: EventFormState,
  startTime: LocalTime | null,
): FormChanges {
  return startTime === null ? { ...replaceArrivalTime(form), startTime } : { startTime };
}

export function getTypeChanges(form: EventFormState, type: EventType): FormChanges {
  const changes = isJourney({ type }) ? { type } : { ...replaceArrivalTime(form), type };
  return addTitleChange(form.values, changes);
}

/** A restaurant makes an untitled activity a meal, and a visit gets its typical duration. */
function getVisitChanges(values: EventFormValues, selection: PlaceSelection): FormChanges {
  const defaults = getVisitDefaults(selection.place);
  const type = values.type === 'activity' && !hasTypedTitle(values) ? defaults.type : values.type;
  return type === 'lodging' || values.durationText.trim() !== ''
    ? { type }
    : { type, durationText: formatDurationText(selection.visitMinutes ?? defaults.durationMin) };
}

/** A place without a zone, or no place, leaves the event in the zone that it had. */
export function getPlaceChanges(
  form: EventFormState,
  selection: PlaceSelection | null,
): FormChanges {
  const { values } = form;
  const place = selection?.place ?? null;
  return addTitleChange(values, {
    ...(selection && !isJourney(values) && getVisitChanges(values, selection)),
    ...(place?.timezone && getZoneChanges(form, { startTimezone: place.timezone })),
    place,
  });
}

export function getEndPlaceChanges(form: EventFormState, endPlace: PlaceInput | null): FormChanges {
  const { values } = form;
  const previousZone = values.endTimezone ?? values.endPlace?.timezone ?? null;
  const endTimezone = endPlace?.timezone ? null : previousZone;
  return addTitleChange(values, { ...getZoneChanges(form, { endTimezone }), endPlace });
}
