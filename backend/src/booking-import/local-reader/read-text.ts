import { isJourney, type BookingWarning } from '@daybyday/core';
import type { ExtractedBooking, TripDates } from '../booking-reader.ts';
import { detectLanguage } from '../vocabulary/find-terms.ts';
import type { BookingDocument } from './document/document.ts';
import { parseDocument } from './document/parse-document.ts';
import { chooseCode, findCodes, isLabeledCode, type CodeToken } from './fields/find-codes.ts';
import { hasBookingWording, isCancellation } from './fields/find-status.ts';
import { findFreeCancellationDate, findPrice } from './fields/find-terms-of-sale.ts';
import { findBest } from './find-best.ts';
import { readJourneys } from './journeys/read-journeys.ts';
import { readRental, readStay } from './read-period.ts';
import { readVisit } from './read-visit.ts';
import { addWarnings } from './reading.ts';
import { BOOKING_KINDS, scoreKind, type BookingKind } from './score-kinds.ts';
import { splitSections } from './split-sections.ts';

const READERS: Record<BookingKind, (document: BookingDocument) => ExtractedBooking[]> = {
  flight: (document) => readJourneys(document, 'flight'),
  ground: (document) => readJourneys(document, 'transport'),
  stay: readStay,
  car: readRental,
  meal: (document) => readVisit(document, 'meal'),
  activity: (document) => readVisit(document, 'activity'),
};
/** A kind whose reading is complete wins over one with up to this much more evidence. */
const COMPLETE_READING_WEIGHT = 2.5;

const MIN_CERTAIN_SCORE = 2;

/** Tells whether `booking` has the values without which its card is of little use. */
export function isComplete(booking: ExtractedBooking): boolean {
  const { type, isRental, start, end } = booking;
  if (type === 'lodging' || isRental) {
    return Boolean(start.date && end.date);
  }
  const hasRoute = Boolean(end.airportCode ?? end.locationName);
  return Boolean(start.date && start.time) && (hasRoute || !isJourney(booking));
}

function readLikeliestKind(document: BookingDocument): ExtractedBooking[] {
  const scores = BOOKING_KINDS.map((kind) => ({ kind, score: scoreKind(document, kind) }));
  const minScore = Math.max(...scores.map(({ score }) => score)) - COMPLETE_READING_WEIGHT;
  const readings = scores
    .filter(({ score }) => score >= minScore)
    .map(({ kind, score }) => ({ score, bookings: READERS[kind](document) }));
  const reading = findBest(readings, ({ score, bookings }) =>
    bookings.some(isComplete) ? score + COMPLETE_READING_WEIGHT : score,
  );
  // A parcel has a number and a date too, and an appointment a reminder.
  const isBooking = findCodes(document.lines).length > 0 && hasBookingWording(document.lines);
  if (!reading || (reading.score === 0 && !isBooking)) {
    return [];
  }
  const warnings: BookingWarning[] =
    reading.score < MIN_CERTAIN_SCORE ? [{ code: 'uncertain_type' }] : [];
  return reading.bookings.map((booking) => addWarnings(booking, warnings));
}

/** Adds the values that every kind of booking has. `sharedCodes` apply if `document` has no code. */
function addCommonValues(
  bookings: readonly ExtractedBooking[],
  document: BookingDocument,
  sharedCodes: readonly CodeToken[],
): ExtractedBooking[] {
  const ownCodes = findCodes(document.lines);
  const code = chooseCode(ownCodes.some(isLabeledCode) ? ownCodes : sharedCodes);
  const terms = {
    ...findPrice(document),
    freeCancellationDate: findFreeCancellationDate(document),
  };
  return bookings.map((booking) =>
    addWarnings(
      { ...booking, ...terms, confirmationCode: booking.confirmationCode ?? code.confirmationCode },
      [
        ...(booking.confirmationCode ? [] : code.warnings),
        ...(isComplete(booking) ? [] : [{ code: 'incomplete_booking' } as const]),
      ],
    ),
  );
}

/** Reads the bookings in normalised text. */
export function readText(text: string, trip: TripDates): ExtractedBooking[] {
  const document = parseDocument(text, { language: detectLanguage(text), trip });
  const codes = findCodes(document.lines);
  const hasCode = codes.some(isLabeledCode);
  if (!hasCode && !hasBookingWording(document.lines, codes.length > 0)) {
    return [];
  }
  const sections = splitSections(document, (section, kind) =>
    READERS[kind](section).some(isComplete),
  );
  const bookings = sections
    .flatMap(({ section, kind }) =>
      addCommonValues(kind ? READERS[kind](section) : readLikeliestKind(section), section, codes),
    )
    .filter(({ start }) => start.date || (hasCode && start.time));
  if (!isCancellation(document.lines)) {
    return bookings;
  }
  // With only its code, a cancellation applies to every leg.
  const cancelledBookings =
    hasCode && !bookings.some(isComplete)
      ? [{ type: 'other' as const, start: {}, end: {}, ...chooseCode(codes) }]
      : bookings;
  return cancelledBookings.map((booking) => ({ ...booking, isCancelled: true }));
}
