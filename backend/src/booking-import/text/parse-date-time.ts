import type { BookingEndpoint } from '../booking-reader.ts';
import { findDates } from './find-dates.ts';
import { findTimes } from './find-times.ts';

const ISO_DATE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::\d\d(?:\.\d+)?)? ?(?:(Z|UTC)|([+-])(\d\d?):?(\d\d)?)?$/i;

/** Reads an ISO 8601 value as written, or else the first date and time in free text. */
export function parseDateTime(text = ''): BookingEndpoint {
  const isoMatch = ISO_DATE_TIME.exec(text.trim());
  if (!isoMatch) {
    const dateMatch = findDates(text).at(0);
    return {
      date: dateMatch?.date,
      isDateOrderAmbiguous: dateMatch?.isOrderAmbiguous,
      time: findTimes(text).at(0)?.time,
    };
  }
  const [, date, time, utc, sign, hours, minutes = '0'] = isoMatch;
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return {
    date,
    isDateOrderAmbiguous: false,
    time,
    isUtc: utc !== undefined,
    utcOffsetMinutes: sign ? offsetMinutes : undefined,
  };
}
