import {
  applyWording,
  capitalizeText,
  formatCount,
  type Coded,
  type RecordLabel,
  type Wording,
} from '@daybyday/core';
import { describeRecord, type StoredText } from './describe-record';

/**
 * The parameters of each code. SQLite stores codes with the queue and the undo history, so a
 * released code is never removed or renamed.
 */
interface ChangeParameters {
  text: { text: string };
  undone: { change: ChangeDescription };
  added: { name: string };
  edited: { name: string };
  moved: { name: string };
  deleted: { name: string };
  saved: { name: string };
  record_restored: { label: RecordLabel | StoredText };
  record_changed: { label: RecordLabel | StoredText };
  record_deleted: { label: RecordLabel };
  trip_created: unknown;
  trip_edited: unknown;
  trip_deleted: unknown;
  dates_changed: unknown;
  day_note_changed: { dayNumber: number; isRemoved: boolean };
  day_optimized: { dayNumber: number };
  leg_changed: { name: string };
  issue_dismissed: unknown;
  issue_restored: unknown;
  days_swapped: { dayNumber: number; otherDayNumber: number };
  day_moved: { dayNumber: number; otherDayNumber: number };
  day_inserted: { dayNumber: number };
  day_removed: { dayNumber: number };
  days_restored: { count: number };
  route_changed: unknown;
  cards_applied: { count: number };
  booking_updated: { name: string };
  comment_added: { name: string };
  comment_deleted: unknown;
  visit_added: { name: string; dayNumber: number };
  places_imported: { count: number };
  place_list_deleted: unknown;
  place_unsaved: { name: string };
  place_note_changed: { name: string; isRemoved: boolean };
  vote_changed: { name: string; isRemoved: boolean };
  items_added: { count: number };
  item_packed: { name: string; isPacked: boolean };
  item_sharing_changed: { name: string; isShared: boolean };
  todo_saved: { name: string; isNew: boolean };
  todo_checked: { name: string; isDone: boolean };
  todo_deleted: { name: string };
  suggestion_dismissed: unknown;
  budget_limit_changed: unknown;
  currency_changed: { currency: string };
  expense_saved: { note: string; isNew: boolean };
  expense_deleted: { note: string };
  payment_added: { payerName: string; recipientName: string; formattedAmount: string };
  payment_deleted: unknown;
  payments_confirmed: unknown;
  name_claimed: { name: string; memberName: string };
  name_released: { name: string };
  traveller_removed: { name: string };
  notices_dismissed: unknown;
  files_added: { entity: keyof typeof FILE_NOUNS; count: number };
  file_deleted: { entity: keyof typeof FILE_NOUNS };
  caption_changed: { isRemoved: boolean };
  cover_changed: { isRemoved: boolean };
}

/** What a change set did. */
export type ChangeDescription = Coded<ChangeParameters>;

const FILE_NOUNS = { photo: 'photo', attachment: 'ticket' };

const CHANGE_WORDING: Wording<ChangeParameters> = {
  text: ({ text }) => text,
  undone: ({ change }) => `Undo: ${describeChange(change)}`,
  added: ({ name }) => `Added ${name}`,
  edited: ({ name }) => `Edited ${name}`,
  moved: ({ name }) => `Moved ${name}`,
  deleted: ({ name }) => `Deleted ${name}`,
  saved: ({ name }) => `Saved ${name}`,
  record_restored: ({ label }) => `Restored ${describeRecord(label)}`,
  record_changed: ({ label }) => `Changed ${describeRecord(label)}`,
  record_deleted: ({ label }) => `Deleted ${describeRecord(label)}`,
  trip_created: 'Created the trip',
  trip_edited: 'Edited the trip',
  trip_deleted: 'Deleted the trip',
  dates_changed: "Changed the trip's dates",
  day_note_changed: ({ dayNumber, isRemoved }) =>
    `${isRemoved ? 'Removed' : 'Saved'} the note for Day ${dayNumber}`,
  day_optimized: ({ dayNumber }) => `Optimised Day ${dayNumber}`,
  leg_changed: ({ name }) => `Changed the travel to ${name}`,
  issue_dismissed: 'Dismissed an issue',
  issue_restored: 'Brought back an issue',
  days_swapped: ({ dayNumber, otherDayNumber }) =>
    `Swapped Day ${dayNumber} and Day ${otherDayNumber}`,
  day_moved: ({ dayNumber, otherDayNumber }) => `Moved Day ${dayNumber} to Day ${otherDayNumber}`,
  day_inserted: ({ dayNumber }) => `Added a new Day ${dayNumber}`,
  day_removed: ({ dayNumber }) => `Removed Day ${dayNumber}`,
  days_restored: ({ count }) => `Restored ${formatCount(count, 'day')}`,
  route_changed: 'Changed the route',
  cards_applied: ({ count }) => `Applied ${formatCount(count, 'change')}`,
  booking_updated: ({ name }) => `Updated the booking for ${name}`,
  comment_added: ({ name }) => `Commented on ${name}`,
  comment_deleted: 'Deleted your comment',
  visit_added: ({ name, dayNumber }) => `Added ${name} to Day ${dayNumber}`,
  places_imported: ({ count }) => `Imported ${formatCount(count, 'place')}`,
  place_list_deleted: 'Deleted an uploaded list of places',
  place_unsaved: ({ name }) => `Removed ${name} from saved places`,
  place_note_changed: ({ name, isRemoved }) =>
    `${isRemoved ? 'Removed' : 'Saved'} the note for ${name}`,
  vote_changed: ({ name, isRemoved }) =>
    `${isRemoved ? 'Took back your vote' : 'Voted'} for ${name}`,
  items_added: ({ count }) => `Added ${formatCount(count, 'item')}`,
  item_packed: ({ name, isPacked }) => `${isPacked ? 'Packed' : 'Unpacked'} ${name}`,
  item_sharing_changed: ({ name, isShared }) =>
    isShared ? `Shared ${name}` : `Made ${name} personal`,
  todo_saved: ({ name, isNew }) => `${isNew ? 'Added' : 'Edited'} “${name}”`,
  todo_checked: ({ name, isDone }) => `${isDone ? 'Finished' : 'Reopened'} “${name}”`,
  todo_deleted: ({ name }) => `Deleted “${name}”`,
  suggestion_dismissed: 'Dismissed a suggestion',
  budget_limit_changed: 'Changed the budget limit',
  currency_changed: ({ currency }) => `Changed the currency to ${currency}`,
  expense_saved: ({ note, isNew }) => `${isNew ? 'Added' : 'Edited'} ${note || 'an expense'}`,
  expense_deleted: ({ note }) => `Deleted ${note || 'an expense'}`,
  payment_added: ({ payerName, recipientName, formattedAmount }) =>
    capitalizeText(`${payerName} paid ${recipientName} ${formattedAmount}`),
  payment_deleted: 'Deleted a payment',
  payments_confirmed: 'Kept the payments as separate',
  name_claimed: ({ name, memberName }) => `Moved ${name}'s expenses to ${memberName}`,
  name_released: ({ name }) => `Moved the expenses back to ${name}`,
  traveller_removed: ({ name }) => `Removed ${name}`,
  notices_dismissed: 'Dismissed a notice',
  files_added: ({ entity, count }) => `Added ${formatCount(count, FILE_NOUNS[entity])}`,
  file_deleted: ({ entity }) => `Deleted a ${FILE_NOUNS[entity]}`,
  caption_changed: ({ isRemoved }) => `${isRemoved ? 'Removed' : 'Saved'} a caption`,
  cover_changed: ({ isRemoved }) => `${isRemoved ? 'Removed' : 'Set'} the cover photo`,
};

/** Returns a change in the user's words and in the past tense, such as "Moved Tram 28". */
export function describeChange(description: ChangeDescription): string {
  return applyWording(CHANGE_WORDING, description);
}
