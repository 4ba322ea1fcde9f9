import { isJourney, type PlanEvent } from '@daybyday/core';
import { createComparisonKey } from '../text/normalize-text.ts';
import { formatRoute, formatTitle } from './build-event-fields.ts';
import type { ResolvedBooking } from './resolved-booking.ts';

interface Similarity {
  event: PlanEvent;
  hasSameCode: boolean;
  hasSameDate: boolean;
  hasSameTime: boolean;
  /** The same route, venue or title. */
  hasSameSubject: boolean;
  /** The legs of one booking share its code, and only their routes tell them apart. */
  hasOtherRoute: boolean;
}

/** From the most certain to the least. Each is tried for every booking before the next. */
const MATCH_RULES: ((similarity: Similarity) => boolean)[] = [
  ({ hasSameDate, hasSameTime, hasSameSubject, hasSameCode }) =>
    hasSameDate && hasSameTime && (hasSameSubject || hasSameCode),
  ({ hasSameDate, hasSameSubject }) => hasSameDate && hasSameSubject,
  ({ hasSameCode, hasSameSubject }) => hasSameCode && hasSameSubject,
  ({ hasSameCode, hasSameDate, hasOtherRoute }) => hasSameCode && hasSameDate && !hasOtherRoute,
  ({ hasSameDate, hasSameTime, hasOtherRoute, event }) =>
    isJourney(event) && hasSameDate && hasSameTime && !hasOtherRoute,
  ({ hasSameCode, event }) => hasSameCode && (event.type === 'lodging' || event.type === 'meal'),
];

export function hasConfirmationCode(event: PlanEvent, code: string | undefined): boolean {
  return (
    Boolean(code) &&
    createComparisonKey(event.booking?.confirmationCode) === createComparisonKey(code)
  );
}

export function isBookedOnSameDate(booking: ResolvedBooking, event: PlanEvent): boolean {
  const dates = booking.candidateDates ?? [booking.start.date];
  return dates.includes(event.booking?.bookedDate ?? event.date);
}

function canMatch(booking: ResolvedBooking, event: PlanEvent): boolean {
  const { confirmationCode, type } = booking;
  if (confirmationCode && event.booking?.confirmationCode) {
    // A package holiday has one code for its flights and its stay.
    const isTypeCompatible =
      type === event.type ||
      [type, event.type].some((eventType) => ['activity', 'other'].includes(eventType));
    return isTypeCompatible && hasConfirmationCode(event, confirmationCode);
  }
  return type === event.type;
}

function measureSimilarity(booking: ResolvedBooking, event: PlanEvent): Similarity {
  const { start, end } = booking;
  const placeComparisons = [
    [start.place?.id, event.place?.providerPlaceId],
    [end.place?.id, event.endPlace?.providerPlaceId],
  ].flatMap(([bookedId, plannedId]) => (bookedId && plannedId ? [bookedId === plannedId] : []));
  const route = formatRoute(booking);
  const hasSameSubject =
    placeComparisons.filter(Boolean).length === (isJourney(booking) ? 2 : 1) ||
    createComparisonKey(event.title).endsWith(createComparisonKey(route ?? formatTitle(booking)));
  const hasComparableRoute = placeComparisons.includes(false) || / from .+ to /.test(event.title);
  return {
    event,
    hasSameCode: hasConfirmationCode(event, booking.confirmationCode),
    hasSameDate: isBookedOnSameDate(booking, event),
    hasSameTime: start.time === event.startTime,
    hasSameSubject,
    hasOtherRoute: route !== undefined && hasComparableRoute && !hasSameSubject,
  };
}

/** Finds the event that each booking is already in the trip as. No event is matched twice. */
export function matchEvents(
  bookings: readonly ResolvedBooking[],
  events: readonly PlanEvent[],
): Map<ResolvedBooking, PlanEvent> {
  const pairs = bookings.flatMap((booking) =>
    events
      .filter((event) => canMatch(booking, event))
      .map((event) => ({ booking, ...measureSimilarity(booking, event) })),
  );
  const eventByBooking = new Map<ResolvedBooking, PlanEvent>();
  const matchedEvents = new Set<PlanEvent>();
  for (const { booking, event } of MATCH_RULES.flatMap((isMatch) => pairs.filter(isMatch))) {
    if (!eventByBooking.has(booking) && !matchedEvents.has(event)) {
      eventByBooking.set(booking, event);
      matchedEvents.add(event);
    }
  }
  return eventByBooking;
}
