import {
  createId,
  listPlanEvents,
  type EventType,
  type PlaceReference,
  type ProposalInput,
  type ProposalPayload,
  type ProposedBooking,
  type ProposedPlace,
  type TripPlan,
} from '@daybyday/core';
import { fillMissing } from '../fill-missing.ts';
import { buildEventFields } from './build-event-fields.ts';
import { listSourceWarnings } from './list-source-warnings.ts';
import { createPlaceReference } from './place-references.ts';
import { isBooked, type ResolvedBooking } from './resolved-booking.ts';

const DEFAULT_DURATION_MINUTES: Partial<Record<EventType, number>> = { meal: 90, activity: 90 };

const EMPTY_BOOKING: ProposedBooking = {
  provider: '',
  confirmationCode: '',
  seat: null,
  checkInTime: null,
  checkOutTime: null,
  bookedDate: null,
};

/** A stay whose own zone is unknown is in its assumed town, or where the events up to its first night end. */
function getFallbackZone({ type, start }: ResolvedBooking, plan: TripPlan): string {
  const previousEvent = listPlanEvents(plan).findLast(({ date }) => date <= (start.date ?? ''));
  const stayZone = start.town?.timezone ?? previousEvent?.endZone;
  return (type === 'lodging' && stayZone) || plan.timezone;
}

function getDefaultMinutes({ type, start, maxDurationMin = Infinity }: ResolvedBooking): number {
  return start.time ? Math.min(DEFAULT_DURATION_MINUTES[type] ?? 0, maxDurationMin) : 0;
}

function copyPlaceReference(place?: ProposedPlace | null): PlaceReference | undefined {
  if (!place) {
    return undefined;
  }
  return place.providerPlaceId
    ? { id: place.providerPlaceId, name: place.name }
    : { name: place.name, approximatePlace: { ...place, savedByUser: false } };
}

/** A stay's or a car's instants belong to its dates, so they end with a change of those. */
function getEarlierBooking(
  earlier: ProposalPayload | undefined,
  date: string | undefined,
  nightCount: number | null | undefined,
): ProposedBooking | undefined {
  if (!earlier?.booking) {
    return undefined;
  }
  const { checkInTime, checkOutTime, bookedDate, ...undatedFields } = earlier.booking;
  const hasSameDates = earlier.date === date && earlier.event.nightCount === nightCount;
  return hasSameDates ? earlier.booking : undatedFields;
}

/**
 * `earlier` is an unapplied card for the same booking. It gives the event's id, so that the two
 * cards can add only one event, and the values that `source` does not state.
 */
export function buildAddInput(
  source: ResolvedBooking,
  plan: TripPlan,
  earlier?: ProposalPayload,
): ProposalInput {
  const fields = buildEventFields(source, getFallbackZone(source, plan));
  // A calendar entry is an activity when nothing tells its type.
  const type = (source.type === 'activity' && earlier?.event.type) || source.type;
  const { start, candidateDates, sourceFileId } = source;
  const date = candidateDates ? undefined : start.date;
  const event = fillMissing(
    { ...fields.event, type },
    {
      startTime: null,
      note: '',
      ...earlier?.event,
      durationMin: earlier?.event.durationMin || getDefaultMinutes(source),
    },
  );
  const earlierBooking = getEarlierBooking(earlier, date, event.nightCount);
  const booking =
    isBooked(source) || earlierBooking
      ? fillMissing(fields.booking, {
          ...EMPTY_BOOKING,
          ...earlierBooking,
          // A calendar or a table is no ticket, whereas a newer confirmation is the valid one.
          sourceFileId:
            source.isPlanEntry || !sourceFileId
              ? (earlierBooking?.sourceFileId ?? sourceFileId)
              : sourceFileId,
        })
      : undefined;
  return {
    action: 'add',
    newEventId: earlier?.eventId ?? createId(),
    date,
    candidateDates: candidateDates?.toSorted(),
    event,
    place: createPlaceReference(source, 'start') ?? copyPlaceReference(earlier?.place),
    endPlace: createPlaceReference(source, 'end') ?? copyPlaceReference(earlier?.endPlace),
    booking,
    reason: '',
    reasonCode: booking ? 'read_from_booking' : 'read_from_itinerary',
    sourceWarnings: listSourceWarnings(source, plan.timezone),
  };
}
