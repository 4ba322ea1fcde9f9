import type { BookingWarning } from '@daybyday/core';
import type { ExtractedBooking } from '../booking-reader.ts';
import { findDates } from '../text/find-dates.ts';
import { findTimes } from '../text/find-times.ts';

/** Gives each booking whose markup has a time but no date the date that `text` prints before it. */
export function addPrintedDates(bookings: ExtractedBooking[], text: string): ExtractedBooking[] {
  const dates = findDates(text);
  const times = findTimes(text);
  const warnings: BookingWarning[] =
    new Set(dates.map(({ date }) => date)).size > 1 ? [{ code: 'several_dates' }] : [];
  return bookings.map((booking) => {
    const timeMatch = times.find(({ time }) => time === booking.start.time);
    if (booking.start.date || !timeMatch || dates.length === 0) {
      return booking;
    }
    const { date, isOrderAmbiguous } =
      dates.findLast(({ index }) => index < timeMatch.index) ?? dates[0];
    return {
      ...booking,
      start: { ...booking.start, date, isDateOrderAmbiguous: isOrderAmbiguous },
      warnings,
    };
  });
}
