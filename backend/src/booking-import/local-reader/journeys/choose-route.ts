import { createComparisonKey } from '../../text/normalize-text.ts';
import { hasConcept } from '../../vocabulary/find-terms.ts';
import { compareTokens, type Line, type Token } from '../document/document.ts';
import { includesConcept, slicePhrase } from '../document/labels.ts';
import { findBest, sumWeights } from '../find-best.ts';
import { findStopRole } from './find-stops.ts';
import type { Leg } from './pair-times.ts';

export type StopPair = [start: Token, end: Token];

const MAX_CANDIDATE_COUNT = 14;
const MIN_ROUTE_SCORE = 1;
/** For an arrow or "to" between two stops. */
const EXPLICIT_ROUTE_SCORE = 7;
const MAX_PENALIZED_DISTANCE_LINES = 5;

/** Scores what joins two neighbouring stops on one line: an arrow, "to", a dash or a column gap. */
function scoreSeparator(line: Line, [start, end]: StopPair): number {
  const gap = slicePhrase(line, start.endIndex, end.index);
  const lastTerm = gap.terms.findLast((term) => !hasConcept(term, 'particle'));
  if (/[→>]/.test(gap.text) || hasConcept(lastTerm, 'to')) {
    return EXPLICIT_ROUTE_SCORE;
  }
  if (/[-–—/]/.test(gap.text)) {
    return 4.5;
  }
  return gap.text.includes('  ') ? 3.5 : 0;
}

/** Scores how alike each stop lies to its time, as when both are on the line below. */
function scoreAlignment([start, end]: StopPair, { first, last }: Leg): number {
  const offset = start.lineIndex - first.lineIndex;
  if (first === last || offset !== end.lineIndex - last.lineIndex) {
    return 0;
  }
  if (first.lineIndex !== last.lineIndex) {
    return sumWeights([Math.abs(offset) <= 2, 7], [offset === 0, 2]);
  }
  const isAlternating = start.index < last.index && first.index < end.index;
  return offset === 0 && isAlternating ? 4 : 1;
}

/** Lists the stops of headings such as "Piraeus → Naxos", which pair with no stop of another line. */
function listHeadingStops(lines: readonly Line[], stops: readonly Token[]): Token[] {
  return stops.slice(1).flatMap((end, index) => {
    const start = stops[index];
    const line = lines[start.lineIndex];
    const isHeading =
      end.lineIndex === start.lineIndex &&
      line.values.length === 0 &&
      scoreSeparator(line, [start, end]) === EXPLICIT_ROUTE_SCORE;
    return isHeading ? [start, end] : [];
  });
}

function scoreStop(
  lines: readonly Line[],
  stop: Token,
  role: 'start' | 'end',
  time: Token,
): number {
  const line = lines[stop.lineIndex];
  const stopRole = findStopRole(lines, stop);
  const distance = Math.abs(stop.lineIndex - time.lineIndex);
  const { terms } = slicePhrase(line, stop.index, stop.endIndex);
  // As in "London (LHR)" and "London LHR".
  const followsName =
    line.text[stop.endIndex] === ')' || /\p{Lu}\p{Ll}+ $/u.test(line.text.slice(0, stop.index));
  return sumWeights(
    [stopRole === role, 4],
    [stopRole && stopRole !== role, -3],
    [includesConcept(terms, 'stop'), 1],
    [/^[A-Z]{3}$/.test(stop.value), followsName ? 3 : 1.5],
    [line.text[stop.endIndex] === ':', stop.index > 0 ? -6 : -2],
    [stop.value.length === line.text.length, 1],
    [true, -0.4 * Math.min(distance, MAX_PENALIZED_DISTANCE_LINES)],
  );
}

/** Chooses the two of `stops` that are most likely the ends of `leg`. */
export function chooseRoute(
  lines: readonly Line[],
  leg: Leg,
  stops: readonly Token[],
): StopPair | undefined {
  const measureDistance = ({ lineIndex }: Token): number =>
    Math.min(...[leg.first, leg.last].map((time) => Math.abs(lineIndex - time.lineIndex)));
  const candidates = stops
    .toSorted((first, second) => measureDistance(first) - measureDistance(second))
    .slice(0, MAX_CANDIDATE_COUNT)
    .sort(compareTokens);
  const startScores = candidates.map((stop) => scoreStop(lines, stop, 'start', leg.first));
  const endScores = candidates.map((stop) => scoreStop(lines, stop, 'end', leg.last));
  const headingStops = listHeadingStops(lines, candidates);
  const routes = candidates.flatMap((start, startIndex) =>
    candidates.map((end, endIndex) => {
      const pair: StopPair = [start, end];
      const isNeighbor = start.lineIndex === end.lineIndex && endIndex === startIndex + 1;
      const score = sumWeights(
        [true, startScores[startIndex] + endScores[endIndex]],
        [!headingStops.includes(start), scoreAlignment(pair, leg)],
        [isNeighbor, isNeighbor ? scoreSeparator(lines[start.lineIndex], pair) : 0],
        [endIndex < startIndex, -6],
        [createComparisonKey(start.value) === createComparisonKey(end.value), -Infinity],
      );
      return { pair, score };
    }),
  );
  const route = findBest(routes, ({ score }) => score);
  return route && route.score >= MIN_ROUTE_SCORE ? route.pair : undefined;
}

/** Returns the indexes of the lines with a route that starts where an earlier line's route ends. */
export function findOnwardRouteLines(lines: readonly Line[], stops: readonly Token[]): number[] {
  const destinationKeys = new Set<string>();
  const lineIndexes: number[] = [];
  for (const [index, end] of stops.slice(1).entries()) {
    const start = stops[index];
    if (
      start.lineIndex === end.lineIndex &&
      scoreSeparator(lines[end.lineIndex], [start, end]) > 0
    ) {
      if (destinationKeys.has(createComparisonKey(start.value))) {
        lineIndexes.push(start.lineIndex);
      }
      destinationKeys.add(createComparisonKey(end.value));
    }
  }
  return lineIndexes;
}

/** Returns the whole name of `stop`, such as "Madrid - Puerta de Atocha" or "Lyon, Perrache". */
export function getFullName(
  lines: readonly Line[],
  stop: Token,
  route: StopPair,
  stops: readonly Token[],
): string {
  const { text } = lines[stop.lineIndex];
  const isJoined = (first: Token | undefined, second: Token | undefined): boolean =>
    first?.lineIndex === second?.lineIndex &&
    !route.every((end) => end === first || end === second) &&
    /^(?:, | [-–] )$/.test(text.slice(first?.endIndex, second?.index)) &&
    !/^ \d+(?![\d:.h])/.test(text.slice(second?.endIndex));
  const [previous, next] = [-1, 1].map((offset) => stops[stops.indexOf(stop) + offset]);
  return text.slice(
    (isJoined(previous, stop) ? previous : stop).index,
    (isJoined(stop, next) ? next : stop).endIndex,
  );
}
