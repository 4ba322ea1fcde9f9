import { addDaysToDate, countDaysBetween, isJourney } from '@daybyday/core';
import type { ExtractedBooking, TripDates } from '../../booking-reader.ts';
import { completeDate } from '../../proposals/resolve-dates.ts';
import { compareStarts } from '../../proposals/resolved-booking.ts';

/** A file with at most this many entries is one booking's, and is meant for the trip as a whole. */
const MAX_SINGLE_BOOKING_ENTRIES = 4;
/** A journey from home can leave on the day before, and a date in UTC can be off by one. */
const MARGIN_DAYS = 1;
/** "Seattle, April 2027" and "Trip to Seattle". */
const TRIP_TITLE = /, \p{L}+ \d{4}$|\b(?:trip|holiday|vacation|urlaub|vacances)\b/iu;

function isTravel(booking: ExtractedBooking): boolean {
  return isJourney(booking) || booking.type === 'lodging';
}

function getDates({ start, end }: ExtractedBooking, trip: TripDates): TripDates {
  const startDate = completeDate(start.date, trip) ?? trip.startDate;
  return { startDate, endDate: completeDate(end.date, trip) ?? startDate };
}

function isAdjacent(first: TripDates, second: TripDates): boolean {
  return (
    first.startDate <= addDaysToDate(second.endDate, MARGIN_DAYS) &&
    second.startDate <= addDaysToDate(first.endDate, MARGIN_DAYS)
  );
}

/** Widens the trip's dates by the unbroken run of stays before and after them. */
function findTravelDates(bookings: readonly ExtractedBooking[], trip: TripDates): TripDates {
  const stays = bookings.filter(({ type }) => type === 'lodging').sort(compareStarts);
  return [...stays, ...stays.toReversed()]
    .map((stay) => getDates(stay, trip))
    .reduce((range, stay) => {
      const dates = [range.startDate, range.endDate, stay.startDate, stay.endDate].sort();
      const isConnected = stay.startDate <= range.endDate && range.startDate <= stay.endDate;
      return isConnected ? { startDate: dates[0], endDate: dates[3] } : range;
    }, trip);
}

/** A travel planner's feed has an all-day entry that only names each trip. */
function isTripHeading(booking: ExtractedBooking, bookings: readonly ExtractedBooking[]): boolean {
  const { date: startDate, time } = booking.start;
  const { date: endDate } = booking.end;
  if (!startDate || !endDate || time || booking.confirmationCode || isTravel(booking)) {
    return false;
  }
  return (
    countDaysBetween(startDate, endDate) > 0 &&
    TRIP_TITLE.test(booking.name ?? '') &&
    bookings
      .filter(isTravel)
      .some(({ start: { date = '' } }) => startDate <= date && date <= endDate)
  );
}

/** Returns the entries of a calendar that belong to the trip, and the number of the others. */
export function selectTripEntries(
  allBookings: readonly ExtractedBooking[],
  trip: TripDates,
): { bookings: ExtractedBooking[]; omittedCount: number } {
  const entries = allBookings.filter((booking) => !isTripHeading(booking, allBookings));
  const travelDates = findTravelDates(entries, trip);
  const isOnTrip = (booking: ExtractedBooking): boolean =>
    isAdjacent(getDates(booking, trip), travelDates);
  const codes = new Set(entries.filter(isOnTrip).flatMap((entry) => entry.confirmationCode ?? []));
  const isSingleBooking =
    entries.length <= MAX_SINGLE_BOOKING_ENTRIES &&
    new Set(entries.flatMap((entry) => entry.confirmationCode ?? [])).size <= 1;
  const bookings = entries.filter(
    (entry) =>
      isOnTrip(entry) ||
      (!entry.isRecurring && (isSingleBooking || codes.has(entry.confirmationCode ?? ''))),
  );
  return { bookings, omittedCount: entries.length - bookings.length };
}
