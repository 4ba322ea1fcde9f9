import type { BookingWarning } from '@daybyday/core';
import type { BookingEndpoint, ExtractedBooking } from '../booking-reader.ts';
import { listDistinct } from '../list-distinct.ts';
import type { ScheduleValue } from './document/document.ts';

type MaybeValue = ScheduleValue | undefined;

export function createEndpoint(date: MaybeValue, time: MaybeValue): BookingEndpoint {
  return { date: date?.value, isDateOrderAmbiguous: date?.isOrderAmbiguous, time: time?.value };
}

export function addWarnings(
  booking: ExtractedBooking,
  warnings: readonly BookingWarning[] = [],
): ExtractedBooking {
  return { ...booking, warnings: listDistinct([...(booking.warnings ?? []), ...warnings]) };
}

/** Compares two times, or two dates of which one may lack its year. */
export function isSameValue(first: MaybeValue, second: MaybeValue): boolean {
  return first?.value.slice(-5) === second?.value.slice(-5);
}

/**
 * Returns the warnings of `usedValues`, and one if a value among `candidates` was left unexplained.
 * A date far from the trip is not counted against one near it.
 */
export function listScheduleWarnings(
  usedValues: readonly MaybeValue[],
  candidates: readonly ScheduleValue[],
): BookingWarning[] {
  const isNearTrip = usedValues.some((value) => value?.isNearTrip);
  const unusedValues = candidates.filter(
    (value) =>
      value.label !== 'preparation' && !usedValues.some((used) => isSameValue(used, value)),
  );
  const warnings = usedValues.flatMap((value) => value?.warning ?? []);
  if (unusedValues.some((value) => value.kind === 'date' && (value.isNearTrip || !isNearTrip))) {
    return [...warnings, { code: 'several_dates' }];
  }
  return unusedValues.some(({ kind }) => kind === 'time')
    ? [...warnings, { code: 'several_times' }]
    : warnings;
}
