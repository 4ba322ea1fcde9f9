import type { PlanContent } from '../../src/booking-import/structured/entries/plan-entry.ts';
import { readCsvItinerary } from '../../src/booking-import/structured/table/read-itinerary.ts';
import { TRIP_DATES } from './booking-files.ts';

export function readLines(...lines: string[]) {
  return readCsvItinerary(lines.join('\n'), TRIP_DATES);
}

export function listEntries(content: PlanContent | undefined) {
  return content?.bookings.map(({ start, name }) =>
    [start.date?.slice(5), start.time, name].filter(Boolean).join(' '),
  );
}
