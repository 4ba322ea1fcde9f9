import { addDaysToDate, countDaysBetween, dateSchema, type LocalDate } from '@daybyday/core';
import type { ExtractedBooking, TripDates } from '../booking-reader.ts';

/** A reading of an ambiguous date is plausible if it is at most this far outside the trip. */
const NEAR_TRIP_DAYS = 7;
/** Swapping day and month turns a span of days into one of months. */
const MAX_PLAUSIBLE_SPAN_DAYS = 27;

export interface DateReading {
  startDate: LocalDate;
  endDate: LocalDate | undefined;
}

export function countDaysOutside(date: LocalDate, { startDate, endDate }: TripDates): number {
  return Math.max(countDaysBetween(date, startDate), countDaysBetween(endDate, date), 0);
}

export function isNearTrip(date: LocalDate | undefined, trip: TripDates): boolean {
  return date !== undefined && countDaysOutside(date, trip) <= NEAR_TRIP_DAYS;
}

export function listNearbyYears({ startDate }: TripDates): number[] {
  const year = Number(startDate.slice(0, 4));
  return [year, year + 1, year - 1];
}

/** Returns the valid date in `dates` that is nearest to the trip. */
export function findNearestDate(dates: readonly string[], trip: TripDates): LocalDate | undefined {
  return dates
    .filter((date) => dateSchema.safeParse(date).success)
    .sort((first, second) => countDaysOutside(first, trip) - countDaysOutside(second, trip))
    .at(0);
}

export function isYearMissing(date: string | undefined): boolean {
  return /^\d\d-\d\d$/.test(date ?? '');
}

/** Gives `MM-DD` the year nearest to the trip. Returns undefined for an invalid date. */
export function completeDate(date: string | undefined, trip: TripDates): LocalDate | undefined {
  const dates = isYearMissing(date)
    ? listNearbyYears(trip).map((year) => `${year}-${date}`)
    : [date ?? ''];
  return findNearestDate(dates, trip);
}

export function swapDayAndMonth(date: string): string {
  return date.replace(/(\d\d)-(\d\d)$/, '$2-$1');
}

function createReading(
  start: string | undefined,
  end: string | undefined,
  trip: TripDates,
): DateReading[] {
  const startDate = completeDate(start, trip);
  if (!startDate) {
    return [];
  }
  // A flight eastwards over the date line can land on the day before it leaves.
  const endRange = { startDate: addDaysToDate(startDate, -1), endDate: startDate };
  return [{ startDate, endDate: completeDate(end, endRange) }];
}

/** Returns the `items` for which `isPreferred` holds, or all of them if it holds for none. */
export function preferMatching<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  return items.some(isPreferred) ? items.filter(isPreferred) : items;
}

/** Returns no reading if `booking` has no valid start date, and two if it is truly ambiguous. */
export function listDateReadings({ start, end }: ExtractedBooking, trip: TripDates): DateReading[] {
  const readings = createReading(start.date, end.date, trip);
  if (!start.isDateOrderAmbiguous && !end.isDateOrderAmbiguous) {
    return readings;
  }
  const [swappedStart, swappedEnd] = [start, end].map(({ date, isDateOrderAmbiguous }) =>
    date && isDateOrderAmbiguous ? swapDayAndMonth(date) : date,
  );
  const nearReadings = preferMatching(
    [...readings, ...createReading(swappedStart, swappedEnd, trip)],
    ({ startDate }) => isNearTrip(startDate, trip),
  );
  const [first, second] = preferMatching(nearReadings, ({ startDate, endDate = startDate }) => {
    return Math.abs(countDaysBetween(startDate, endDate)) <= MAX_PLAUSIBLE_SPAN_DAYS;
  });
  return [first, second?.startDate === first?.startDate ? undefined : second].filter(
    (reading) => reading !== undefined,
  );
}
