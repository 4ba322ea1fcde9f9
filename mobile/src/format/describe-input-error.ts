import {
  applyWording,
  formatDuration,
  type InputError,
  type InputErrorParameters,
  type Wording,
} from '@daybyday/core';

const INPUT_ERROR_WORDING: Wording<InputErrorParameters> = {
  invalid_value: "That can't be saved. Check what you entered.",
  unstorable_character: "Contains a character that can't be saved",
  trip_title_required: 'Give the trip a title',
  event_title_required: 'Give the event a title',
  place_name_required: 'Give the place a name',
  item_name_required: 'Name the item',
  todo_text_required: 'Say what needs doing',
  comment_required: 'Write a comment',
  message_required: 'Write a message or attach a file',
  display_name_required: 'Enter your name',
  invalid_email: 'Enter an email address like name@example.com',
  invalid_emailed_code: 'Enter the code from the email',
  date_required: 'Choose a date',
  date_out_of_range: 'Choose a date between 1970 and 2199',
  year_out_of_range: 'Year is out of range',
  time_required: 'Choose a time',
  timezone_required: 'Choose a time zone',
  currency_required: 'Choose a currency',
  amount_too_large: 'That amount is too large',
  number_not_positive: 'Enter a number above zero',
  unreadable_rate: 'Enter the rate as a number above zero',
  split_total_mismatch: 'The parts must add up to the amount',
  traveller_name_required: 'Enter their name',
  traveller_name_taken: 'Somebody on this trip has that name. Add an initial or a surname.',
  too_many_travellers: ({ maxTravellerCount }) =>
    `At most ${maxTravellerCount} people can be added by name.`,
  unreadable_duration: 'Write it like 45 min, 1h30 or 1.5 h',
  duration_too_long: 'An event lasts at most 24 hours',
  journey_too_long: 'A journey lasts at most 60 days',
  arrival_before_departure: 'This is before the departure. Check the date and the zones.',
  return_before_pick_up: 'This is before the pick-up',
  town_required: 'Choose its town, or drop a pin',
  unreadable_coordinates: 'Paste a map link, or a latitude and longitude like 38.7139, -9.1335.',
  ambiguous_coordinates:
    'These numbers can be read in more than one way. Write them like 38.7139, -9.1335.',
  link_without_coordinates:
    'This link has no coordinates in it. Share the place from Google Maps or Apple Maps instead.',
  unknown_map_link:
    'This is not a map link. Use Share in Google Maps or Apple Maps, or type the address.',
  latitude_out_of_range: 'Latitude comes first and must be between -90 and 90.',
  longitude_out_of_range: 'Longitude must be between -180 and 180.',
  end_before_start: "A trip can't end before it starts.",
  notes_too_long: "The notes of the removed days don't fit on one day. Shorten them first.",
  too_long: ({ maxLength }) => `Use at most ${maxLength} characters`,
  too_short: ({ minLength }) => `Use at least ${minLength} characters`,
  unreadable_amount: ({ currency }) => `Enter the amount in ${currency} as a number`,
  too_many_decimals: ({ currency, maxDecimalCount }) =>
    `${currency} amounts have ${maxDecimalCount === 0 ? 'no' : `at most ${maxDecimalCount}`} decimals`,
  ambiguous_number: ({ integerText, fractionText }) =>
    `Is that ${integerText} or ${fractionText}? Type it that way`,
  ambiguous_duration: ({ suggestedText }) =>
    `This can be read in two ways. Write it like ${suggestedText}`,
  journey_too_fast: ({ durationMin }) =>
    `${formatDuration(durationMin)} is too short for this distance. Check the times and the arrival date.`,
  too_many_days: ({ maxDayCount }) => `A trip can last up to ${maxDayCount} days.`,
  event_is_booked: ({ title }) =>
    `${title} is booked, so it keeps its time. Open it to change the time.`,
  leg_too_long: 'Add travel of over 24 hours as a transport event',
  event_is_timetabled: ({ title }) => `${title} leaves at a set time. Open it to change the time.`,
  journey_collision: ({ title, journeyTitle }) =>
    `There's no room for ${title} before ${journeyTitle} leaves.`,
  booked_event_collision: ({ title, bookedTitle }) =>
    `There's no room for ${title} before ${bookedTitle}, which is booked.`,
  event_outside_trip: ({ title }) => `${title} keeps its date, which would be outside the trip.`,
  past_midnight: ({ title }) => `${title} would run past midnight.`,
};

export function describeInputError(error: InputError): string {
  return applyWording(INPUT_ERROR_WORDING, error);
}
