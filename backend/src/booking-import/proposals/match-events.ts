import { isJourney, isSameRegion, type EventSummary, type EventType } from '@daybyday/core';
import { createComparisonKey } from '../text/normalize-text.ts';
import { formatRoute, formatTitle } from './build-event-fields.ts';
import { getSubject, isSameSubject } from './is-same-subject.ts';
import { isBooked, type ResolvedBooking } from './resolved-booking.ts';

interface Similarity {
  eventType: EventType;
  isJourneyPair: boolean;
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
  ({ hasSameDate, hasSameTime, hasOtherRoute, isJourneyPair }) =>
    isJourneyPair && hasSameDate && hasSameTime && !hasOtherRoute,
  ({ hasSameCode, eventType }) => hasSameCode && (eventType === 'lodging' || eventType === 'meal'),
];

export function hasConfirmationCode(event: EventSummary, code: string | undefined): boolean {
  return (
    Boolean(code) &&
    createComparisonKey(event.booking?.confirmationCode) === createComparisonKey(code)
  );
}

export function isBookedOnSameDate(booking: ResolvedBooking, event: EventSummary): boolean {
  const dates = booking.candidateDates ?? [booking.start.date];
  return dates.includes(
    event.booking?.bookedDate ?? event.date ?? booking.candidateDates?.[0] ?? '',
  );
}

function canMatch(booking: ResolvedBooking, event: EventSummary): boolean {
  const { confirmationCode, type, start } = booking;
  const isTypeUnknown = [type, event.type].some((name) => name === 'activity' || name === 'other');
  if (confirmationCode && event.booking?.confirmationCode) {
    // A package holiday has one code for its flights and its stay.
    return (type === event.type || isTypeUnknown) && hasConfirmationCode(event, confirmationCode);
  }
  return (
    isBookedOnSameDate(booking, event) &&
    (type === event.type || (isTypeUnknown && start.time === event.startTime))
  );
}

function hasSameTitle(booking: ResolvedBooking, event: EventSummary): boolean {
  const titleKey = createComparisonKey(event.title);
  const eventNames = { name: event.title, venueName: event.place?.name };
  const isSimultaneous = booking.type === 'lodging' || booking.start.time === event.startTime;
  return (
    [formatRoute(booking), formatTitle(booking)].some(
      (title) => title && titleKey.endsWith(createComparisonKey(title)),
    ) ||
    (isSimultaneous && isSameSubject(getSubject(booking), eventNames))
  );
}

function measureSimilarity(booking: ResolvedBooking, event: EventSummary): Similarity {
  const { start, end } = booking;
  const placeComparisons = [
    [start.place?.id, event.place?.providerPlaceId],
    [end.place?.id, event.endPlace?.providerPlaceId],
  ].flatMap(([bookedId, plannedId]) => (bookedId && plannedId ? [bookedId === plannedId] : []));
  const route = formatRoute(booking);
  // An itinerary can have several entries at one place, such as breakfast and dinner at a hotel.
  const isIdentifiedByPlace = isBooked(booking) || isJourney(booking);
  const hasSameSubject =
    (isIdentifiedByPlace &&
      placeComparisons.filter(Boolean).length === (isJourney(booking) ? 2 : 1)) ||
    hasSameTitle(booking, event);
  const destination = end.place ?? end.town;
  const endsElsewhere = Boolean(
    destination && event.endPlace && !isSameRegion(destination, event.endPlace),
  );
  const hasComparableRoute =
    endsElsewhere || placeComparisons.includes(false) || / from .+ to /.test(event.title);
  return {
    eventType: event.type,
    isJourneyPair: isJourney(booking) && isJourney(event),
    hasSameCode: hasConfirmationCode(event, booking.confirmationCode),
    hasSameDate: isBookedOnSameDate(booking, event),
    hasSameTime: start.time === event.startTime,
    hasSameSubject,
    hasOtherRoute: route !== undefined && hasComparableRoute && !hasSameSubject,
  };
}

/** Finds the event that each booking is already in the trip as. No event is matched twice. */
export function matchEvents<Event extends EventSummary>(
  bookings: readonly ResolvedBooking[],
  events: readonly Event[],
): Map<ResolvedBooking, Event> {
  const pairs = bookings.flatMap((booking) =>
    events
      .filter((event) => canMatch(booking, event))
      .map((event) => ({ booking, event, ...measureSimilarity(booking, event) })),
  );
  const eventByBooking = new Map<ResolvedBooking, Event>();
  const matchedEvents = new Set<Event>();
  for (const { booking, event } of MATCH_RULES.flatMap((isMatch) => pairs.filter(isMatch))) {
    if (!eventByBooking.has(booking) && !matchedEvents.has(event)) {
      eventByBooking.set(booking, event);
      matchedEvents.add(event);
    }
  }
  return eventByBooking;
}
