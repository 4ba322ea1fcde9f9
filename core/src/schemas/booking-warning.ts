import type { Coded } from './coded.ts';

/** These are stored with cards, so a released code is never removed or renamed. */
export interface BookingWarningParameters {
  missing_year: unknown;
  several_dates: unknown;
  several_times: unknown;
  uncertain_date: unknown;
  uncertain_type: unknown;
  relative_date: unknown;
  weekday_conflict: unknown;
  night_count_conflict: unknown;
  missing_meridiem: unknown;
  incomplete_booking: unknown;
  assumed_confirmation_code: { confirmationCode: string };
  unclear_confirmation_code: { confirmationCode: string };
  unclear_schedule: unknown;
  unclear_details: unknown;
  unread_pages: unknown;
  barcode_date_conflict: unknown;
  cancellation_date_conflict: unknown;
  reversed_times: unknown;
  times_in_utc: unknown;
  times_in_other_zone: unknown;
  implausible_flight_duration: unknown;
  /** `airportName` is an IATA code or a name, and null if the booking has neither. */
  unknown_airport_zone: { airportName: string | null };
  assumed_town: { townName: string };
  several_confirmation_codes: unknown;
  confirmation_code_not_in_source: { confirmationCode: string };
  ambiguous_seats: unknown;
  seat_not_in_source: { seat: string };
  unknown_timezone: { zoneName: string };
  assumed_afternoon: unknown;
  extra_cells: unknown;
}

/** A value of an imported booking that may have been read incorrectly. */
export type BookingWarning = Coded<BookingWarningParameters>;
