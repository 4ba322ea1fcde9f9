import type { ExtractedBooking } from '../booking-reader.ts';
import { createComparisonKey } from '../text/normalize-text.ts';

type Names = Pick<ExtractedBooking, 'name' | 'venueName'>;

/** Words that different sources put around one name. */
const GENERIC_WORD =
  /^(?:THE|AT|FOR|OF|IN|TO|FROM|WITH|AND|YOUR|MY|OUR|RESERVATION|BOOKING|TABLE|TICKETS?|ENTRY|VISIT|STAY|HOTEL|HOSTEL|APARTMENT|FLAT|ROOM|AIRBNB|ACCOMMODATION|)$/;

/** Returns the comparison keys of the words that tell `name` from others. */
export function listDistinctiveWords(name = ''): string[] {
  return name
    .split(/[\s,:/–—-]+/)
    .map(createComparisonKey)
    .filter((word) => !GENERIC_WORD.test(word));
}

function isNamedIn({ name }: Names, other: Names): boolean {
  const words = listDistinctiveWords(name);
  const otherWords = [other.name, other.venueName].flatMap((text) => listDistinctiveWords(text));
  return words.length > 0 && words.every((word) => otherWords.includes(word));
}

/** Tells whether one name is part of the other, as "Maru Grill" and "Dinner at Maru Grill". */
export function isSameSubject(first: Names, second: Names): boolean {
  return isNamedIn(first, second) || isNamedIn(second, first);
}

/** A journey that has no name is known by its stops. */
export function getSubject({ name, venueName, start, end }: ExtractedBooking): Names {
  return { name: name ?? [start.locationName, end.locationName].join(' '), venueName };
}
