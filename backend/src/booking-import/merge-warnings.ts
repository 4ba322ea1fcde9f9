import type { BookingWarning } from '@daybyday/core';

/** Concatenates two lists and keeps one of each set of equal warnings. */
export function mergeWarnings(
  first: readonly BookingWarning[],
  second: readonly BookingWarning[],
): BookingWarning[] {
  const warningsByJson = new Map(
    [...first, ...second].map((warning) => [JSON.stringify(warning), warning]),
  );
  return [...warningsByJson.values()];
}
