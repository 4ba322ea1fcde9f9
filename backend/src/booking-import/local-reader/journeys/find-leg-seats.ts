import type { ExtractedBooking } from '../../booking-reader.ts';
import { findCoach, findSeats } from '../../structured/find-seats.ts';
import { createComparisonKey } from '../../text/normalize-text.ts';
import { hasConcept } from '../../vocabulary/find-terms.ts';
import { findTokens, type Line, type Token } from '../document/document.ts';
import { findLineAbove, includesConcept, isLabel, listLabelTerms } from '../document/labels.ts';
import { translateSeatLabels } from '../fields/translate-seat-labels.ts';
import { assignToLegs } from './assign-to-legs.ts';
import type { Leg } from './pair-times.ts';

type LegSeats = Required<Pick<ExtractedBooking, 'seats' | 'warnings'>> &
  Pick<ExtractedBooking, 'coach'>;

const MAX_NAME_DISTANCE_LINES = 3;
const MAX_SEAT_COUNT = 200;
const AIRCRAFT_SEAT = /(?<![\p{L}\d])0?\d\d?[A-L](?![\p{L}\d])/giu;

function listLabeledSeats(lines: readonly Line[]): Token[] {
  return lines.flatMap((line) => {
    const { text, lineIndex } = line;
    const lineAbove = findLineAbove(lines, lineIndex);
    const label = lineAbove && isLabel(lineAbove) ? translateSeatLabels(lineAbove) : '';
    return findSeats(`${label}\n${translateSeatLabels(line)}`).map((value) => {
      const index = Math.max(text.toUpperCase().lastIndexOf(value), 0);
      return { lineIndex, index, endIndex: index + value.length, value };
    });
  });
}

/** A seat such as 14C needs no label, but must not have that of a terminal or a gate. */
function listAircraftSeats(lines: readonly Line[]): Token[] {
  return lines
    .flatMap((line) => findTokens(line, AIRCRAFT_SEAT))
    .filter((token) => {
      const { text, terms } = lines[token.lineIndex];
      const label = listLabelTerms(lines, token).at(0);
      const isOtherNumber =
        hasConcept(label, 'platform', 'otherField', 'service') ||
        /^ ?\d{3}/.test(text.slice(token.endIndex));
      const isLabeled =
        hasConcept(label, 'seat') ||
        terms.some((term) => term.index < token.index && hasConcept(term, 'seat'));
      return (
        !isOtherNumber &&
        (isLabeled || (/[A-K]$/.test(token.value) && !includesConcept(terms, 'street')))
      );
    })
    .map((token) => ({ ...token, value: token.value.toUpperCase() }));
}

/** Returns the comparison keys with which a passenger list names the leg of `booking`. */
function listLegKeys({ start, end, serviceNumber }: ExtractedBooking): string[] {
  const [origin, destination] = [start, end].map((stop) =>
    createComparisonKey(stop.airportCode ?? stop.locationName),
  );
  const routeKeys =
    origin && destination ? [origin + destination, `${origin}TO${destination}`] : [];
  return [...routeKeys, createComparisonKey(serviceNumber)].filter((key) => key.length > 3);
}

/** Returns the index of the leg that is named last before `seat` in its paragraph, as in "SEA-BOS 21A". */
function findNamedLegIndex(
  lines: readonly Line[],
  seat: Token,
  keysByLeg: readonly string[][],
): number {
  const textBefore = [
    ...lines
      .slice(Math.max(seat.lineIndex - MAX_NAME_DISTANCE_LINES, 0), seat.lineIndex)
      .map(({ text }) => text),
    lines[seat.lineIndex].text.slice(0, seat.index),
  ].join('\n');
  const paragraphKey = createComparisonKey(textBefore.split('\n\n').at(-1));
  const positions = keysByLeg.map((keys) =>
    Math.max(-1, ...keys.map((key) => paragraphKey.lastIndexOf(key))),
  );
  return positions.some((position) => position >= 0)
    ? positions.indexOf(Math.max(...positions))
    : -1;
}

function findNearbyCoach(lines: readonly Line[], { lineIndex }: Token): string | undefined {
  const nearbyLines = lines.slice(Math.max(lineIndex - 3, 0), lineIndex + 2);
  return (
    findCoach(translateSeatLabels(lines[lineIndex])) ??
    findCoach(nearbyLines.map(translateSeatLabels).join('\n'))
  );
}

/** Returns the seats of each of `legs`, whose other values are in `bookings`. */
export function findLegSeats(
  lines: readonly Line[],
  legs: readonly Leg[],
  bookings: readonly ExtractedBooking[],
): LegSeats[] {
  const allSeats = (
    bookings[0].type === 'flight' ? listAircraftSeats(lines) : listLabeledSeats(lines)
  ).slice(0, MAX_SEAT_COUNT);
  const seatsByLeg = assignToLegs(lines, legs, allSeats);
  const isPassengerList =
    legs.length > 1 &&
    allSeats.length > 0 &&
    (allSeats.every(({ lineIndex }) => lineIndex > legs[legs.length - 1].last.lineIndex) ||
      allSeats.every(({ lineIndex }) => lineIndex < legs[0].first.lineIndex));
  const keysByLeg = bookings.map(listLegKeys);
  const namedIndexes = allSeats.map((seat) => findNamedLegIndex(lines, seat, keysByLeg));
  const isAmbiguous = isPassengerList && namedIndexes.includes(-1);
  // A list that names no legs most likely gives their seats in turn.
  const legIndexes = isAmbiguous ? allSeats.map((_, index) => index % legs.length) : namedIndexes;
  return legs.map((_, legIndex) => {
    const seats = isPassengerList
      ? allSeats.filter((_seat, index) => legIndexes[index] === legIndex)
      : seatsByLeg[legIndex];
    return {
      seats: seats.map(({ value }) => value),
      coach: seats.length > 0 ? findNearbyCoach(lines, seats[0]) : undefined,
      warnings: isAmbiguous ? [{ code: 'ambiguous_seats' }] : [],
    };
  });
}
