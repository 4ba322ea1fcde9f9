import type {
  BookingReadRequest,
  BookingSource,
  ExtractedBooking,
  TripDates,
} from '../booking-reader.ts';
import { fillMissing } from '../fill-missing.ts';
import { listOcrWarnings } from './list-ocr-warnings.ts';
import { isComplete, readText } from './read-text.ts';
import { addWarnings } from './reading.ts';

/** Prefers the reading with more complete bookings, then the one with fewer warnings. */
function scoreReading(bookings: readonly ExtractedBooking[]): number {
  return bookings.reduce(
    (score, booking) => score + (isComplete(booking) ? 100 : 10) - (booking.warnings?.length ?? 0),
    0,
  );
}

function isOnSameDate(first: ExtractedBooking, second: ExtractedBooking): boolean {
  return first.start.date?.slice(-5) === second.start.date?.slice(-5);
}

/** An email and its PDF repeat one booking, whereas two PDFs may be the two directions. */
function combineReadings(readings: readonly ExtractedBooking[][]): ExtractedBooking[] {
  const [bookings = [], ...otherReadings] = readings.toSorted(
    (first, second) => scoreReading(second) - scoreReading(first),
  );
  for (const other of otherReadings.flat().filter(isComplete)) {
    const index = bookings.findIndex(
      (booking) =>
        isOnSameDate(booking, other) &&
        (booking.start.time === other.start.time || !booking.serviceNumber || !other.serviceNumber),
    );
    if (index < 0) {
      bookings.push(other);
    } else {
      const booking = bookings[index];
      bookings[index] = {
        ...fillMissing(booking, other),
        start: fillMissing(booking.start, other.start),
        end: fillMissing(booking.end, other.end),
        seats: [...(booking.seats ?? []), ...(other.seats ?? [])],
        warnings: [...(booking.warnings ?? []), ...(other.warnings ?? [])],
      };
    }
  }
  return bookings;
}

/** Reads the text of `source`. A long text takes seconds, so this runs where its file is opened. */
export function addLocalReading(source: BookingSource, trip: TripDates): BookingSource {
  const localReading = readText(source.text, trip).map((booking) =>
    addWarnings(booking, listOcrWarnings(booking, source)),
  );
  return localReading.length > 0 ? { ...source, localReading } : source;
}

/** The `BookingReader` of a server without a model. */
export async function readBookingsLocally({
  sources,
}: BookingReadRequest): Promise<ExtractedBooking[]> {
  return combineReadings(sources.map(({ localReading = [] }) => [...localReading]));
}
