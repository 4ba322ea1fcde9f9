import type { BookingWarning } from '@daybyday/core';
import type { TripDates } from '../../booking-reader.ts';
import type { TextMatch } from '../../text/find-dates.ts';
import type { Language, Term } from '../../vocabulary/find-terms.ts';
import type { Concept } from '../../vocabulary/vocabulary.ts';

/** A part of one line. `index` and `endIndex` count from the start of that line. */
export interface Token extends TextMatch {
  lineIndex: number;
  value: string;
}

/** A date, as in `DateMatch`, or a time. */
export interface ScheduleValue extends Token {
  kind: 'date' | 'time';
  isOrderAmbiguous?: boolean;
  /** For a date, whether it is in the trip or within a few days of it. */
  isNearTrip?: boolean;
  /** The days that a marker such as "+1" adds to a time. */
  dayOffset?: number;
  /** Applies to a booking that uses this value. */
  warning?: BookingWarning;
  label?: Concept;
  /** True if `label` is on an earlier line. */
  isLabelInherited?: boolean;
  /** True for the second value of "3 June – 5 June" or "14:00 to 22:00". */
  isRangeEnd?: boolean;
}

export interface Phrase {
  text: string;
  terms: Term[];
}

/** One sentence, heading or field. */
export interface Line extends Phrase {
  lineIndex: number;
  values: ScheduleValue[];
}

export interface ReadContext {
  language: Language;
  trip: TripDates;
}

export interface BookingDocument extends ReadContext {
  lines: Line[];
  /** Without those that a label marks as unrelated, such as a payment date. */
  dates: ScheduleValue[];
  times: ScheduleValue[];
}

export function compareTokens(first: Token, second: Token): number {
  return first.lineIndex - second.lineIndex || first.index - second.index;
}

export function isOverlapping(range: TextMatch, others: readonly TextMatch[]): boolean {
  return others.some(({ index, endIndex }) => index < range.endIndex && range.index < endIndex);
}

/** Returns each match of the global `pattern` in `line` that is not part of a date or a time. */
export function findTokens({ text, lineIndex, values }: Line, pattern: RegExp): Token[] {
  return [...text.matchAll(pattern)]
    .map(({ 0: value, index }) => ({ lineIndex, index, endIndex: index + value.length, value }))
    .filter((token) => !isOverlapping(token, values));
}
