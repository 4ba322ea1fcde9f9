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
const FOOTER_OFFSET_LINES = 6;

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

function isInOrder(
  labels: readonly (Concept | undefined)[],
  first: Concept,
  second: Concept,
): boolean {
  return labels.includes(first) && labels.indexOf(first) < labels.indexOf(second);
}

function scoreFlightData({ lines }: BookingDocument): number {
  const airportCodes = new Set(findAirportCodes(lines, []).map(({ value }) => value));
  const hasNumber = findServiceNumbers(lines, true).length > 0;
  return sumWeights(
    [hasNumber, 0.5],
    [airportCodes.size > 1, 1.5],
    [hasNumber && airportCodes.size > 1, 5],
  );
}

/** Scores the evidence that `document` is a booking of `kind`: its terms and its labelled values. */
export function scoreKind(document: BookingDocument, kind: BookingKind): number {
  const dateLabels = document.dates.map(({ label }) => label);
  const timeLabels = document.times.map(({ label }) => label);
  const labels = new Set([...dateLabels, ...timeLabels]);
  const termScore =
    TERM_WEIGHT * countTerms(document, kind) + HINT_WEIGHT * countTerms(document, `${kind}Hint`);
  // A journey departs before it arrives, whereas a guest arrives first.
  const journeyScore = sumWeights(
    [isInOrder(timeLabels, 'departure', 'arrival'), 3],
    [document.lines.some(({ text }) => /\D → \D/.test(text)), 1.5],
  );
  switch (kind) {
    case 'flight':
      return termScore + journeyScore + scoreFlightData(document);
    case 'ground':
      return (
        termScore +
        journeyScore +
        sumWeights([journeyScore, 0.75], [labels.has('pickUp') && termScore >= TERM_WEIGHT, 4])
      );
    case 'stay':
      return (
        termScore +
        sumWeights(
          [labels.has('checkOut'), 8],
          [termScore > 0 && document.dates.some(({ isRangeEnd }) => isRangeEnd), 3],
          [isInOrder(dateLabels, 'arrival', 'departure'), 3],
        )
      );
    case 'car':
      return (
        termScore +
        sumWeights([
          isInOrder(dateLabels, 'pickUp', 'dropOff') || isInOrder(dateLabels, 'pickUp', 'inbound'),
          8,
        ])
      );
    default:
      return termScore;
  }
}
