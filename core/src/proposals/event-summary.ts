import { pickWritableValues } from '../change-sets/index.ts';
import type { PlanEvent } from '../plan/index.ts';
import type { Booking } from '../schemas/index.ts';
import type { LocalDate } from '../time/index.ts';
import type { EventSummary, ProposalPayload, ProposedBooking, ProposedPlace } from './proposal.ts';

const EMPTY_SUMMARY: EventSummary = {
  date: null,
  type: 'activity',
  title: '',
  startTime: null,
  durationMin: 0,
  extraDayCount: 0,
  note: '',
  nightCount: null,
  startTimezone: null,
  endTimezone: null,
  place: null,
  endPlace: null,
  booking: null,
};

/** Returns `place` without the fields of its record. */
export function summarizePlace(place: ProposedPlace): ProposedPlace {
  const { savedByUser, ...values } = pickWritableValues('place', place);
  return values as ProposedPlace;
}

function summarizeBooking(booking: Booking): ProposedBooking {
  const { eventId, sourceFileId, ...values } = pickWritableValues('booking', booking);
  return values;
}

export function summarizeEvent(event: PlanEvent): EventSummary {
  return {
    date: event.date,
    type: event.type,
    title: event.title,
    startTime: event.startTime,
    durationMin: event.durationMin,
    extraDayCount: event.extraDayCount,
    note: event.note,
    nightCount: event.nightCount,
    startTimezone: event.startTimezone,
    endTimezone: event.endTimezone,
    place: event.place && summarizePlace(event.place),
    endPlace: event.endPlace && summarizePlace(event.endPlace),
    booking: event.booking && summarizeBooking(event.booking),
  };
}

/** Returns the event that `payload` adds or changes, as it would be on `date`. */
export function summarizePayload(payload: ProposalPayload, date: LocalDate | null): EventSummary {
  const before = payload.before ?? EMPTY_SUMMARY;
  return {
    ...before,
    startTimezone: payload.place?.timezone ?? before.startTimezone,
    endTimezone: payload.endPlace?.timezone ?? before.endTimezone,
    ...payload.event,
    date,
    place: payload.place ?? before.place,
    endPlace: payload.endPlace ?? before.endPlace,
    booking: payload.booking ? { ...before.booking, ...payload.booking } : before.booking,
  };
}
