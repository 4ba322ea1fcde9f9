import { isJourney, type BookingWarning } from '@daybyday/core';
import type { ExtractedBooking, SourceText } from '../booking-reader.ts';
import { findDates } from '../text/find-dates.ts';
import { createComparisonKey } from '../text/normalize-text.ts';
import { detectLanguage, findTerms } from '../vocabulary/find-terms.ts';
import { includesConcept } from './document/labels.ts';

/** In a code with letters, both passes can confidently read 7 as T, or 0 as O. */
const CONFUSABLE_CODE = /[A-Z]/;
/** Resembles a time, perhaps with a letter for a digit. */
const TIME_SHAPE = /^\W?[\dOIl]{1,2}[:.h][\dOIlSB]{2}(?!\d)/;

/** If OCR missed one of two unlabelled times, the other may be the arrival. */
function mayLackTime(booking: ExtractedBooking, text: string): boolean {
  return (
    isJourney(booking) &&
    !booking.end.time &&
    !includesConcept(findTerms(text, detectLanguage(text)), 'departure')
  );
}

/** Warns of each value of `booking` that OCR may have misread. */
export function listOcrWarnings(
  booking: ExtractedBooking,
  { text, unclearWords, isTruncated, hasOcrTimedOut }: SourceText,
): BookingWarning[] {
  if (!unclearWords) {
    return isTruncated || hasOcrTimedOut ? [{ code: 'unread_pages' }] : [];
  }
  const { confirmationCode, serviceNumber, seats = [], start, end } = booking;
  const unclearKeys = new Set(unclearWords.map(createComparisonKey).filter(Boolean));
  const isUnclear = (value = ''): boolean =>
    [value, ...value.split(' ')].some((word) => unclearKeys.has(createComparisonKey(word)));
  const dateTexts = findDates(text)
    .filter(({ date }) => [start.date, end.date].some((other) => other?.endsWith(date.slice(-5))))
    .map(({ index, endIndex }) => text.slice(index, endIndex));
  const warnings: (BookingWarning | false | undefined | '')[] = [
    confirmationCode &&
      (isUnclear(confirmationCode) || CONFUSABLE_CODE.test(confirmationCode)) && {
        code: 'unclear_confirmation_code',
        confirmationCode,
      },
    (dateTexts.some(isUnclear) ||
      mayLackTime(booking, text) ||
      unclearWords.some((word) => TIME_SHAPE.test(word))) && {
      code: 'unclear_schedule',
    },
    [serviceNumber, ...seats].some(isUnclear) && { code: 'unclear_details' },
    isTruncated && { code: 'unread_pages' },
  ];
  return warnings.filter((warning) => typeof warning === 'object');
}
