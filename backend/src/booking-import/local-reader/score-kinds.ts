import type { Concept } from '../vocabulary/vocabulary.ts';
import type { BookingDocument } from './document/document.ts';
import { sumWeights } from './find-best.ts';
import { findServiceNumbers } from './journeys/find-service-numbers.ts';
import { findAirportCodes } from './journeys/find-stops.ts';

/** Of kinds with equal evidence, the first is chosen. */
export const BOOKING_KINDS = ['activity', 'meal', 'stay', 'ground', 'flight', 'car'] as const;
export type BookingKind = (typeof BOOKING_KINDS)[number];

const TERM_WEIGHT = 3;
const HINT_WEIGHT = 1;
/** What follows the last date or time is mostly advice and advertising. */
const FOOTER_FACTOR = 0.4;
const FOOTER_OFFSET_LINES = 3;

/** Each distinct term counts once. */
function countTerms({ lines, dates, times }: BookingDocument, concept: Concept): number {
  const footerIndex =
    Math.max(dates.at(-1)?.lineIndex ?? 0, times.at(-1)?.lineIndex ?? 0) + FOOTER_OFFSET_LINES;
  const countByKey = new Map<string, number>();
  for (const { terms, lineIndex } of lines.toReversed()) {
    for (const { key } of terms.filter(({ concepts }) => concepts.has(concept))) {
      countByKey.set(key, lineIndex > footerIndex ? FOOTER_FACTOR : 1);
    }
  }
  return [...countByKey.values()].reduce((sum, count) => sum + count, 0);
}

function hasFlightData({ lines }: BookingDocument): boolean {
  const airportCodes = new Set(findAirportCodes(lines, []).map(({ value }) => value));
  return airportCodes.size > 1 && findServiceNumbers(lines, true).length > 0;
}

/** Scores the evidence that `document` is a booking of `kind`: its terms and its labelled values. */
export function scoreKind(document: BookingDocument, kind: BookingKind): number {
  const labels = new Set([...document.dates, ...document.times].map(({ label }) => label));
  const dateLabels = new Set(document.dates.map(({ label }) => label));
  return sumWeights(
    [true, TERM_WEIGHT * countTerms(document, kind)],
    [true, HINT_WEIGHT * countTerms(document, `${kind}Hint`)],
    [kind === 'stay' && labels.has('checkOut'), 8],
    [
      kind === 'car' &&
        dateLabels.has('pickUp') &&
        (dateLabels.has('dropOff') || dateLabels.has('inbound')),
      8,
    ],
    [kind === 'ground' && labels.has('pickUp') && countTerms(document, kind) > 0, 4],
    [kind === 'flight' && hasFlightData(document), 7],
  );
}
