import { convertTimeToMinutes, MINUTES_PER_DAY } from '@daybyday/core';
import { hasConcept } from '../../vocabulary/find-terms.ts';
import type { Concept } from '../../vocabulary/vocabulary.ts';
import type { BookingDocument, Line, ScheduleValue } from '../document/document.ts';
import { isSameValue } from '../reading.ts';

/** The part of a document from a departure to its arrival. `first` is a date if there is no time. */
export interface Leg {
  first: ScheduleValue;
  last: ScheduleValue;
}

const START_LABELS: readonly (Concept | undefined)[] = [
  'departure',
  'pickUp',
  'start',
  'outbound',
  'inbound',
];
const END_LABELS: readonly (Concept | undefined)[] = ['arrival', 'dropOff', 'end'];
const OTHER_LABELS: readonly (Concept | undefined)[] = ['preparation', 'checkIn', 'checkOut'];
const MAX_LEG_LINES = 12;
const MAX_HEADING_OFFSET = 14;

export function isScheduled({ label }: ScheduleValue): boolean {
  return !OTHER_LABELS.includes(label);
}

/** "Arrival: Lisbon" above a time need not label it, so only the order counts there. */
export function getRole({
  label,
  isLabelInherited,
  isRangeEnd,
}: ScheduleValue): 'start' | 'end' | undefined {
  if (END_LABELS.includes(label) && !isLabelInherited) {
    return 'end';
  }
  return START_LABELS.includes(label) && !isRangeEnd ? 'start' : undefined;
}

/** Matches "Return", "Outbound flight" and "Flight 2". */
export function isLegHeading({ text, terms }: Line): boolean {
  return terms.some(
    (term) =>
      term.index <= MAX_HEADING_OFFSET &&
      !/[:\d]/.test(text.slice(0, term.index)) &&
      (hasConcept(term, 'outbound', 'inbound') ||
        (hasConcept(term, 'service', 'route') &&
          /^ [1-9](?:$|:| [-–·o]| {2})/.test(text.slice(term.endIndex)))),
  );
}

/** "3h05" is a duration if it is the difference of two times around it, in any zones. */
function isDuration(
  { lines }: BookingDocument,
  times: readonly ScheduleValue[],
  index: number,
): boolean {
  const getText = ({ lineIndex, index: startIndex, endIndex }: ScheduleValue): string =>
    lines[lineIndex].text.slice(startIndex, endIndex);
  const time = times[index];
  const neighbors = times
    .slice(Math.max(index - 2, 0), index + 3)
    .filter((other) => other !== time);
  const isOtherNotation =
    /\dh/i.test(getText(time)) &&
    !getText(time).includes(':') &&
    neighbors.filter((other) => getText(other).includes(':')).length > 1;
  const isDifference = neighbors.slice(1).some((end, neighborIndex) => {
    const minutes =
      convertTimeToMinutes(end.value) - convertTimeToMinutes(neighbors[neighborIndex].value);
    return (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY === convertTimeToMinutes(time.value);
  });
  const hasOwnLabel = getRole(time) && !time.isLabelInherited;
  return (
    !hasOwnLabel &&
    (isOtherNotation || (isDifference && /^\d ?[h:] ?\d\d ?h?$|^0[0-4]/.test(getText(time))))
  );
}

/** Lists the times that may be departures or arrivals. */
export function listJourneyTimes(document: BookingDocument): ScheduleValue[] {
  const hasNearDate = document.dates.some(({ isNearTrip }) => isNearTrip);
  // A lone time beside a date long before the trip is when the message was sent.
  const isTimestamp = (time: ScheduleValue): boolean => {
    const { values } = document.lines[time.lineIndex];
    return (
      hasNearDate &&
      !getRole(time) &&
      values.length === 2 &&
      values.some(({ isNearTrip }) => isNearTrip === false) &&
      document.dates.filter(({ isNearTrip }) => !isNearTrip).length === 1
    );
  };
  const times = document.times.filter((time) => isScheduled(time) && !isTimestamp(time));
  return times.filter((_, index) => !isDuration(document, times, index));
}

function canPair(lines: readonly Line[], start?: ScheduleValue, end?: ScheduleValue): boolean {
  return (
    start !== undefined &&
    end !== undefined &&
    getRole(start) !== 'end' &&
    // Where labels stand below their times, the arrival is under the departure's label.
    (getRole(end) !== 'start' || (Boolean(end.isLabelInherited) && !getRole(start))) &&
    (getRole(end) === 'end' || !isSameValue(start, end)) &&
    end.lineIndex - start.lineIndex <= MAX_LEG_LINES &&
    !lines.slice(start.lineIndex + 1, end.lineIndex + (getRole(end) ? 0 : 1)).some(isLegHeading)
  );
}

/** Pairs each departure with the arrival after it. A leg starts on each of `onwardLineIndexes`. */
export function pairTimes(
  lines: readonly Line[],
  times: readonly ScheduleValue[],
  onwardLineIndexes: readonly number[],
): Leg[] {
  if (times.length === 2 && getRole(times[0]) === 'end' && getRole(times[1]) === 'start') {
    return [{ first: times[0], last: times[1] }];
  }
  const legs: Leg[] = [];
  for (let index = 0; index < times.length; index++) {
    const [first, second, third] = times.slice(index, index + 3);
    // Of an odd number of times, the one that lies apart from the next two is left alone.
    const isStray =
      (times.length - index) % 2 === 1 &&
      !getRole(first) &&
      canPair(lines, second, third) &&
      (getRole(second) === 'start' ||
        third.lineIndex - second.lineIndex < second.lineIndex - first.lineIndex);
    const isPaired =
      canPair(lines, first, second) &&
      !isStray &&
      (getRole(second) === 'end' ||
        !onwardLineIndexes.some(
          (lineIndex) => first.lineIndex < lineIndex && lineIndex <= second.lineIndex,
        ));
    legs.push({ first, last: isPaired ? times[++index] : first });
  }
  return legs;
}
