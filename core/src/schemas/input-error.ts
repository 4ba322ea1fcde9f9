import type { z } from 'zod';
import type { Coded } from './coded.ts';

export interface InputErrorParameters {
  invalid_value: unknown;
  unstorable_character: unknown;
  trip_title_required: unknown;
  event_title_required: unknown;
  place_name_required: unknown;
  item_name_required: unknown;
  todo_text_required: unknown;
  comment_required: unknown;
  message_required: unknown;
  display_name_required: unknown;
  invalid_email: unknown;
  invalid_emailed_code: unknown;
  date_required: unknown;
  date_out_of_range: unknown;
  year_out_of_range: unknown;
  time_required: unknown;
  timezone_required: unknown;
  currency_required: unknown;
  amount_too_large: unknown;
  number_not_positive: unknown;
  unreadable_rate: unknown;
  split_total_mismatch: unknown;
  traveller_name_required: unknown;
  traveller_name_taken: unknown;
  too_many_travellers: { maxTravellerCount: number };
  unreadable_duration: unknown;
  duration_too_long: unknown;
  journey_too_long: unknown;
  arrival_before_departure: unknown;
  return_before_pick_up: unknown;
  town_required: unknown;
  unreadable_coordinates: unknown;
  ambiguous_coordinates: unknown;
  link_without_coordinates: unknown;
  unknown_map_link: unknown;
  latitude_out_of_range: unknown;
  longitude_out_of_range: unknown;
  end_before_start: unknown;
  notes_too_long: unknown;
  too_long: { maxLength: number };
  too_short: { minLength: number };
  unreadable_amount: { currency: string };
  too_many_decimals: { currency: string; maxDecimalCount: number };
  ambiguous_number: { integerText: string; fractionText: string };
  ambiguous_duration: { suggestedText: string };
  journey_too_fast: { durationMin: number };
  too_many_days: { maxDayCount: number };
  event_is_booked: { title: string };
  leg_too_long: unknown;
  event_is_timetabled: { title: string };
  journey_collision: { title: string; journeyTitle: string };
  booked_event_collision: { title: string; bookedTitle: string };
  past_midnight: { title: string };
  event_outside_trip: { title: string };
}

/** Why a typed value or an edit is refused. The phone words it. */
export type InputError = Coded<InputErrorParameters>;

export interface InvalidInput {
  status: 'invalid';
  error: InputError;
}

/** Returns the options that make a refinement's issue carry `error`. */
export function attachInputError(error: InputError): { params: InputError } {
  return { params: error };
}

export function getInputError(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): InputError {
  if (issue.code === 'custom' && issue.params) {
    return issue.params as InputError;
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return { code: 'too_long', maxLength: Number(issue.maximum) };
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return { code: 'too_short', minLength: Number(issue.minimum) };
  }
  if (issue.code === 'invalid_format' && (issue.format === 'date' || issue.format === 'time')) {
    return { code: issue.format === 'date' ? 'date_required' : 'time_required' };
  }
  return { code: 'invalid_value' };
}
