import type { BookingWarning, GazetteerPlace, LocalDate, Town } from '@daybyday/core';
import type { BookingEndpoint, ExtractedBooking } from '../booking-reader.ts';

export interface ResolvedEndpoint extends BookingEndpoint {
  place?: GazetteerPlace;
  /** Locates a venue that has no `place`. */
  town?: Town;
  /** True unless the booking's address names `town`. */
  isTownAssumed?: boolean;
  /** The city that the location's name or address seems to name. */
  city?: GazetteerPlace;
}

/** A booking with valid values, complete local dates, and its places and zones where known. */
export interface ResolvedBooking extends ExtractedBooking {
  /** Only a cancellation can lack a start date. */
  start: ResolvedEndpoint;
  end: ResolvedEndpoint;
  /** The readings of an ambiguous date. `start` and `end` follow the first. */
  candidateDates?: LocalDate[];
  /** The time until the next entry of its itinerary, which limits a duration that it does not state. */
  maxDurationMin?: number;
  warnings: BookingWarning[];
  sourceFileId: string | null;
}

/** An entry of a calendar or a table is a plain event, unless it has details that only a booking holds. */
export function isBooked(booking: ExtractedBooking): boolean {
  const { isPlanEntry, type, isRental, confirmationCode, serviceNumber, seats, coach } = booking;
  return (
    !isPlanEntry ||
    type === 'flight' ||
    type === 'lodging' ||
    Boolean(isRental || confirmationCode || serviceNumber || seats?.length || coach)
  );
}

/** A stay without a time begins after its day's other events, and any other untimed event before them. */
function formatStart({ type, start }: ExtractedBooking): string {
  return `${start.date ?? ''} ${start.time ?? (type === 'lodging' ? '24:00' : '')}`;
}

export function compareStarts(first: ExtractedBooking, second: ExtractedBooking): number {
  return formatStart(first).localeCompare(formatStart(second));
}
