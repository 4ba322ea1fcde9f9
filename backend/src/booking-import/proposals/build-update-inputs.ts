import {
  convertToWallClock,
  isJourney,
  pickChanges,
  type PlanEvent,
  type ProposalInput,
  type ProposedBooking,
} from '@daybyday/core';
import { fillMissing } from '../fill-missing.ts';
import { buildEventFields, formatRoute } from './build-event-fields.ts';
import { listSourceWarnings } from './list-source-warnings.ts';
import { isBookedOnSameDate } from './match-events.ts';
import { createPlaceReference } from './place-references.ts';
import { isBooked, type ResolvedBooking, type ResolvedEndpoint } from './resolved-booking.ts';

/** Keeps the check-in and check-out times of a stay whose change gives only its new dates. */
function addStoredStayTimes(
  source: ResolvedBooking,
  { booking, startZone }: PlanEvent,
): ResolvedBooking {
  const addTime = (endpoint: ResolvedEndpoint, timestamp?: string | null): ResolvedEndpoint =>
    timestamp
      ? fillMissing(endpoint, { time: convertToWallClock(Date.parse(timestamp), startZone).time })
      : endpoint;
  return source.type === 'lodging'
    ? {
        ...source,
        start: addTime(source.start, booking?.checkInTime),
        end: addTime(source.end, booking?.checkOutTime),
      }
    : source;
}

/** Keeps the zone that the user chose for an end whose zone the source does not tell. */
function addStoredZones(source: ResolvedBooking, stored: PlanEvent): ResolvedBooking {
  return source.type === 'flight'
    ? {
        ...source,
        start: fillMissing(source.start, { timezone: stored.startZone }),
        end: fillMissing(source.end, { timezone: stored.endZone }),
      }
    : source;
}

/** Returns no proposal input if nothing differs. The user's own title, note and places stay as they are. */
export function buildUpdateInputs(source: ResolvedBooking, stored: PlanEvent): ProposalInput[] {
  const completedSource = addStoredZones(addStoredStayTimes(source, stored), stored);
  const fields = buildEventFields(completedSource, stored.startZone);
  const { type, title, note, ...schedule } = fields.event;
  const { provider, confirmationCode, bookedDate, serviceNumber, ...details } = fields.booking;
  const event = pickChanges(schedule, {
    ...stored,
    startTimezone: stored.startZone,
    endTimezone: stored.endZone,
    nightCount: stored.nightCount ?? 1,
  });
  // Version 1 kept the number only in the title.
  const isNumberInTitle =
    !stored.booking?.serviceNumber && stored.title.includes(serviceNumber ?? '');
  const booking = pickChanges<ProposedBooking>(
    {
      ...details,
      confirmationCode: stored.booking?.confirmationCode || confirmationCode,
      serviceNumber: isNumberInTitle ? undefined : serviceNumber,
    },
    stored.booking,
  );
  const isDateChanged = !isBookedOnSameDate(source, stored);
  const isRescheduled = isDateChanged || (stored.startTime !== null && 'startTime' in event);
  const place = stored.placeId ? undefined : createPlaceReference(source, 'start');
  const endPlace = stored.endPlaceId ? undefined : createPlaceReference(source, 'end');
  const locatesVenue = place && !isJourney(source);
  if (!isDateChanged && !locatesVenue && Object.keys({ ...event, ...booking }).length === 0) {
    return [];
  }
  const route = formatRoute(source);
  const hasNewService =
    isRescheduled && source.serviceNumber && route && stored.title.endsWith(route);
  const bookingChanges = {
    ...booking,
    ...pickChanges<ProposedBooking>(
      {
        provider: stored.booking?.provider || provider,
        bookedDate,
        sourceFileId: source.sourceFileId ?? undefined,
      },
      stored.booking,
    ),
  };
  const bookingReasonCode = isRescheduled ? 'booking_rescheduled' : 'booking_changed';
  return [
    {
      action: 'update',
      eventId: stored.id,
      ...(isDateChanged && {
        date: bookedDate ?? undefined,
        candidateDates: source.candidateDates,
      }),
      event: hasNewService && title !== stored.title ? { ...event, title } : event,
      place,
      endPlace,
      booking: isBooked(source) ? bookingChanges : undefined,
      reason: '',
      reasonCode: isBooked(source) ? bookingReasonCode : 'itinerary_changed',
      sourceWarnings: listSourceWarnings(source, stored.startZone),
    },
  ];
}
