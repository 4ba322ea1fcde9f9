import type { BookingWarning, GazetteerPlace, LocalDate, Town } from '@daybyday/core';
import type { BookingEndpoint, ExtractedBooking } from '../booking-reader.ts';

export interface ResolvedEndpoint extends BookingEndpoint {
  place?: GazetteerPlace;
  /** Locates a venue that has no `place`. */
  town?: Town;
  /** True unless the booking's address names `town`. */
  isTownAssumed?: boolean;
  /** The zone of a city that the location's name or address seems to name. */
  cityZone?: string;
}

/** A booking with valid values, complete local dates, and its places and zones where known. */
export interface ResolvedBooking extends ExtractedBooking {
  /** Only a cancellation can lack a start date. */
  start: ResolvedEndpoint;
  end: ResolvedEndpoint;
  /** The readings of an ambiguous date. `start` and `end` follow the first. */
  candidateDates?: LocalDate[];
  warnings: BookingWarning[];
  sourceFileId: string | null;
}
