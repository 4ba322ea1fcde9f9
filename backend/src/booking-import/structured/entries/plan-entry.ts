import { convertToInstant, MS_PER_MINUTE, type FileNotice } from '@daybyday/core';
import type { BookingEndpoint, ExtractedBooking } from '../../booking-reader.ts';

/** An event of a calendar or a row of a table, before its text is interpreted. */
export interface PlanEntry {
  title: string;
  description: string;
  location: string;
  start: BookingEndpoint;
  end: BookingEndpoint;
  /** Values with a column of their own, which override what the text suggests. */
  details?: Partial<ExtractedBooking>;
}

/** What a calendar or a table holds for the trip. */
export interface PlanContent {
  bookings: ExtractedBooking[];
  notices: FileNotice[];
}

const MIN_OVERNIGHT_MS = 8 * 60 * MS_PER_MINUTE;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const NIGHT_COUNT = new RegExp(
  String.raw`\b(\d{1,2}|${NUMBER_WORDS.join('|')})[ -]?(?:nights?|n[aä]chte?n?|nuits?|noches?|nott[ei]|noites?)\b|\bnights: ?(\d{1,2})\b`,
  'i',
);

export function isOvernight({ start, end }: Pick<PlanEntry, 'start' | 'end'>): boolean {
  if (!start.date || !end.date || end.date <= start.date) {
    return false;
  }
  // In UTC, one hour of an afternoon can span two dates.
  const startInstant = convertToInstant(start.date, start.time ?? '00:00', 'UTC');
  return convertToInstant(end.date, end.time ?? '12:00', 'UTC') - startInstant >= MIN_OVERNIGHT_MS;
}

export function findNightCount({ title, description }: PlanEntry): number | undefined {
  const [, leadingCount, count = leadingCount] = NIGHT_COUNT.exec(`${title}\n${description}`) ?? [];
  return count ? Number(count) || NUMBER_WORDS.indexOf(count.toLowerCase()) + 1 : undefined;
}
