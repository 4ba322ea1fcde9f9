import {
  EVENT_TYPES,
  type BookingWarning,
  type EventType,
  type LocalTime,
  type Trip,
} from '@daybyday/core';
import { z } from 'zod';

// These schemas are the model's output format, descriptions included. An unknown value is empty
// instead of absent, because the provider limits optional properties and some models skip them.
const endpointSchema = z.object({
  date: z.string().describe('YYYY-MM-DD, or MM-DD if the source prints no year for it'),
  isDateOrderAmbiguous: z
    .boolean()
    .describe('True if nothing in the source tells day from month, as in 05/06'),
  time: z.string().describe('HH:mm on the local 24-hour clock'),
  locationName: z.string().describe('The city, airport, station or pick-up point'),
  airportCode: z.string().describe('The three-letter IATA code, for a flight'),
  timezone: z.string().describe('The IANA time zone of the location'),
});

export const extractedBookingSchema = z.object({
  type: z.enum(EVENT_TYPES),
  isCancelled: z.boolean(),
  isRental: z.boolean().describe('True for a hired vehicle'),
  name: z.string().describe('The hotel, restaurant, tour or show; not for a journey'),
  venueName: z.string().describe('Where a show or tour takes place'),
  address: z.string(),
  provider: z.string().describe('The carrier, or the company that took the booking'),
  serviceNumber: z.string().describe('A flight, train or bus number, such as "TP 208"'),
  confirmationCode: z.string(),
  seats: z.array(z.string()).describe('One per traveller, without coach or section'),
  coach: z.string().describe("A train's coach number"),
  terminal: z.string().describe('The terminal or platform of departure'),
  phone: z.string().describe("The venue's or the company's number, not the traveller's"),
  price: z.string().describe('The total, without symbol or grouping, such as 1240.50'),
  currency: z.string().describe('The ISO 4217 code of the price'),
  freeCancellationDate: z.string().describe('The last whole day of free cancellation, YYYY-MM-DD'),
  start: endpointSchema.describe('Departure, check-in, pick-up or start'),
  end: endpointSchema.describe('Arrival, check-out, drop-off or end'),
});

export interface BookingEndpoint extends Partial<z.infer<typeof endpointSchema>> {
  /** The numeric offset that structured data gives with `time`. */
  utcOffsetMinutes?: number;
  /** True if structured data marks `date` and `time` as UTC instead of local. */
  isUtc?: boolean;
  /** True if the year in `date` comes from the trip and not from the source. */
  isYearInferred?: boolean;
}

type BookingDetails = Omit<z.infer<typeof extractedBookingSchema>, 'start' | 'end'>;

/** One leg, stay or reservation as its source states it. No value has been checked yet. */
export interface ExtractedBooking extends Partial<BookingDetails> {
  type: EventType;
  start: BookingEndpoint;
  end: BookingEndpoint;
  /** The distinct times in the text beside structured data. They tell whether `isUtc` is true. */
  printedTimes?: LocalTime[];
  /** True for a format in which local times are often marked as UTC or with the sender's offset. */
  isOffsetUnreliable?: boolean;
  /** True for an entry of a calendar or a table, which its author named and may not have booked. */
  isPlanEntry?: boolean;
  /** The title if there is no `name`, such as "Check in". */
  fallbackTitle?: string;
  /** Text for the event's note, such as a meeting point. */
  note?: string;
  /** The town, if the source gives it apart from the address. */
  townName?: string;
  /** The two names in a title such as "Lisbon to Porto", which names no vehicle. */
  possibleRoute?: string[];
  /** Gives the end of a stay that has no end date. */
  nightCount?: number;
  /** True for an occurrence of a recurring calendar entry. */
  isRecurring?: boolean;
  warnings?: BookingWarning[];
}

export interface SourceText {
  /** Normalised. Two spaces separate columns. */
  text: string;
  /** The words that OCR read with low confidence. Undefined if no text comes from OCR. */
  unclearWords?: string[];
  /** True if `text` lacks some scanned pages. */
  isTruncated?: boolean;
  hasOcrTimedOut?: boolean;
  /** What the local reader found in `text`. */
  localReading?: ExtractedBooking[];
}

/** An image is a JPEG. The first slice of a scrolling screenshot has the text of all its slices. */
export type BookingSource = SourceText &
  ({ kind: 'text' } | { kind: 'pdf'; bytes: Buffer } | { kind: 'image'; bytes: Buffer });

export type TripDates = Pick<Trip, 'startDate' | 'endDate'>;

export interface BookingReadRequest {
  /** The parts of one confirmation, such as an email's body and its PDF. */
  sources: BookingSource[];
  signal?: AbortSignal;
}

/** Reads the confirmations that have no structured data. */
export interface BookingReader {
  /** Resolves with an empty list if there is no booking, and rejects if the reader is unavailable. */
  readBookings(request: BookingReadRequest): Promise<ExtractedBooking[]>;
}

/** Injection token of the `BookingReader`. */
export const BOOKING_READER = Symbol('BOOKING_READER');
