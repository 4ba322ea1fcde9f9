import type { Entity, RecordLabel } from '@daybyday/core';

/** A sentence that version 1 stored in place of a code. */
export interface StoredText {
  code: 'text';
  text: string;
}

type DescribeLabel = (label: RecordLabel) => string;

function quoteNameOr(noun: string): DescribeLabel {
  return ({ name }) => (name ? `“${name}”` : noun);
}

function describeParent({ parent }: RecordLabel): string {
  return parent ? describeRecord(parent) : 'an event';
}

const RECORD_WORDING: Record<Entity, DescribeLabel> = {
  trip: () => 'the trip details',
  tripMember: () => 'the trip details',
  lostValue: () => 'a notice',
  day: ({ name }) => (name ? `Day ${name}` : 'a day'),
  event: quoteNameOr('an event'),
  place: quoteNameOr('a place'),
  issueDismissal: () => 'a dismissed Trip check issue',
  packingItem: quoteNameOr('a packing item'),
  personalPackingItem: quoteNameOr('a packing item'),
  placeVote: () => 'a vote for a place',
  todo: quoteNameOr('a to-do'),
  todoDismissal: () => 'a dismissed to-do suggestion',
  namedTraveller: quoteNameOr('a traveller'),
  expense: quoteNameOr('an expense'),
  photo: quoteNameOr('a photo'),
  attachment: quoteNameOr('a ticket'),
  booking: (label) => `the booking for ${describeParent(label)}`,
  comment: (label) => `a comment on ${describeParent(label)}`,
};

/** Returns a record's name for use inside a sentence, such as `the booking for “Tram 28”`. */
export function describeRecord(label: RecordLabel | StoredText): string {
  return 'text' in label ? label.text : RECORD_WORDING[label.entity](label);
}
