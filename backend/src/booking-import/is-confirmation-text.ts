import type { TripDates } from './booking-reader.ts';
import { readBoardingPassBarcodes } from './structured/read-boarding-pass-barcode.ts';
import { findConfirmationCodes } from './text/find-codes.ts';
import { findDates } from './text/find-dates.ts';
import { normalizeCharacters, normalizeText } from './text/normalize-text.ts';

/** Tells a pasted confirmation from a question: it has structured data, or a code and a date. */
export function isConfirmationText(message: string, trip: TripDates): boolean {
  const text = normalizeText(message);
  return (
    /^BEGIN:VCALENDAR|schema\.org/i.test(text) ||
    readBoardingPassBarcodes(normalizeCharacters(message), trip).length > 0 ||
    (findConfirmationCodes(text).length > 0 &&
      (findDates(text).length > 0 || /cancell?ed/i.test(text)))
  );
}
