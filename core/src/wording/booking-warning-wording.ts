import type { BookingWarningParameters, Wording } from '../schemas/index.ts';

export const BOOKING_WARNING_WORDING: Wording<BookingWarningParameters> = {
  missing_year: "This booking doesn't say which year it is for. Check the date.",
  several_dates: 'This booking mentions several dates. Check the date and times.',
  several_times: 'This booking mentions several times. Check the times.',
  uncertain_date: "I'm not sure which date this is for. Check the date.",
  uncertain_type: "I'm not sure what kind of booking this is. Check it.",
  relative_date: 'This booking says "today" or "tomorrow", so I counted from now. Check the date.',
  weekday_conflict: "This booking's weekday doesn't match its date. Check the date.",
  night_count_conflict: "This booking's number of nights doesn't match its dates. Check both.",
  missing_meridiem: "This booking doesn't say am or pm. Check the time.",
  incomplete_booking: 'I could read only part of this booking. Check it and add the rest.',
  assumed_confirmation_code: ({ confirmationCode }) =>
    `I took ${confirmationCode} to be the booking's code. Check it.`,
  unclear_confirmation_code: ({ confirmationCode }) =>
    `In a picture, characters like 0 and O look alike. Check the code ${confirmationCode}.`,
  unclear_schedule: 'A date or time in the picture is hard to read. Check the date and times.',
  unclear_details: 'Part of the picture is hard to read. Check the number and the seat.',
  unread_pages: 'I read only the first pages of this scan. Check that nothing is missing.',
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
