import type { BookingWarningParameters, Wording } from '../schemas/index.ts';

export const BOOKING_WARNING_WORDING: Wording<BookingWarningParameters> = {
  missing_year: "This booking doesn't say which year it is for. Check the date.",
  several_dates: 'This booking mentions several dates. Check the date and times.',
  barcode_date_conflict: "This pass's barcode gives another date. Check the date.",
  cancellation_date_conflict:
    'The cancellation is for another date. Check that it applies to this.',
  reversed_times: 'This booking seems to end before it starts. Check its dates and times.',
  times_in_utc: 'This booking gives its times in UTC. Check the local date and time.',
  times_in_other_zone:
    'This booking gives its times in another time zone. Check the local date and time.',
  implausible_flight_duration:
    "These times don't fit the distance between the airports. Check both.",
  unknown_airport_zone: ({ airportName }) =>
    `I don't know the time zone of ${airportName ?? 'the airport'}. Check this flight's times and zones.`,
  assumed_town: ({ townName }) =>
    `I took this to be in ${townName}. If it isn't, edit its place afterwards.`,
  several_confirmation_codes: 'This booking has several reference numbers. Check the code.',
  confirmation_code_not_in_source: ({ confirmationCode }) =>
    `I couldn't find the code ${confirmationCode} in the booking's text. Check it.`,
  ambiguous_seats: "This booking doesn't say which seat is for which flight. Check the seats.",
  seat_not_in_source: ({ seat }) => `I couldn't find seat ${seat} in the booking's text. Check it.`,
  unknown_timezone: ({ zoneName }) =>
    `I don't know the time zone "${zoneName}", so I took the times as local. Check them.`,
  assumed_afternoon: 'This time has no am or pm, and I took it as pm. Check it.',
  extra_cells: 'This row has more cells than the header, so some may be misplaced. Check it.',
};
