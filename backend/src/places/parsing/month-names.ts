export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** Returns the index of a lower-case month name or its abbreviation, else -1. */
export function findMonthIndex(text: string): number {
  return MONTH_NAMES.findIndex((name) => text.length >= 3 && name.startsWith(text));
}
