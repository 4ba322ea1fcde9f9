import { pickWritableValues } from '../change-sets/index.ts';
import { getNightCount, type PlanEvent } from '../plan/index.ts';
import type { Fields } from '../schemas/index.ts';
import {
  convertToWallClock,
  countDaysBetween,
  type Instant,
  type LocalDate,
} from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import type { BookingInput, EventChanges } from './event-input.ts';

/** An event as the edits of a batch have left it so far. */
export interface EventDraft extends Fields<'event'> {
  id: string;
  date: LocalDate;
  startInstant: Instant | null;
  endPlaceTimezone: string | null;
  booking: BookingInput | null;
}

export function createDraft(event: PlanEvent): EventDraft {
  return { ...event, endPlaceTimezone: event.endPlace?.timezone ?? null };
}

/** Returns the zone in which `draft` ends; null is the trip's. */
export function getEndTimezone(draft: EventDraft): string | null {
  return draft.endTimezone ?? draft.endPlaceTimezone ?? draft.startTimezone;
}

/** Without a time, a place or a booking, an event's zone was never shown to the user. */
export function hasProvisionalZone(
  event: Pick<EventDraft, 'startTime' | 'placeId' | 'endPlaceId' | 'booking'>,
): boolean {
  return !event.startTime && !event.placeId && !event.endPlaceId && !event.booking;
}

/** Leaves out the stays of a day with a journey, whose check-in time can precede the arrival. */
export function listZoneSources(dayDrafts: EventDraft[]): EventDraft[] {
  const drafts = dayDrafts.filter((draft) => !hasProvisionalZone(draft));
  return drafts.some(isJourney) ? drafts.filter(({ type }) => type !== 'lodging') : drafts;
}

/**
 * Returns the index among `siblings` that puts `draft` in time order and is nearest to
 * `preferredIndex`. An untimed draft can stand anywhere.
 */
export function findInsertionIndex(
  siblings: readonly EventDraft[],
  { startInstant }: EventDraft,
  preferredIndex: number,
): number {
  if (startInstant === null) {
    return preferredIndex;
  }
  const offsets = siblings.map((sibling) =>
    Math.sign((sibling.startInstant ?? startInstant) - startInstant),
  );
  const lowestIndex = offsets.lastIndexOf(-1) + 1;
  const highestIndex = offsets.includes(1) ? offsets.indexOf(1) : siblings.length;
  return Math.min(Math.max(preferredIndex, lowestIndex), highestIndex);
}

/** Only a stay has nights. A new check-out time sets them, unless `changes` also gives them. */
export function resolveNightCount(
  draft: EventDraft,
  changes: EventChanges,
  timezone: string,
): number | null {
  if (draft.type !== 'lodging') {
    return null;
  }
  const checkOutTime = changes.booking?.checkOutTime;
  if (changes.nightCount || !checkOutTime || checkOutTime === draft.booking?.checkOutTime) {
    return draft.nightCount;
  }
  const checkOutDate = convertToWallClock(Date.parse(checkOutTime), timezone).date;
  const nightCount = Math.max(countDaysBetween(draft.date, checkOutDate), 1);
  return nightCount === getNightCount(draft) ? draft.nightCount : nightCount;
}

/** A new booking is for the event's date. An existing one keeps its date when the event moves. */
export function resolveBooking(
  draft: EventDraft,
  changes: EventChanges,
  previousDate: LocalDate,
): BookingInput | null {
  if (changes.booking === null || (!changes.booking && !draft.booking)) {
    return null;
  }
  const booking: BookingInput = {
    ...draft.booking,
    ...pickWritableValues('booking', changes.booking ?? {}),
  };
  if (!draft.booking) {
    booking.bookedDate ??= draft.date;
  } else if (draft.date !== previousDate) {
    booking.bookedDate ??= previousDate;
  }
  return booking;
}
