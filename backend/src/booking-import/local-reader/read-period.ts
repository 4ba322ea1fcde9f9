import { addDaysToDate, countDaysBetween, type BookingWarning } from '@daybyday/core';
import type { ExtractedBooking } from '../booking-reader.ts';
import { completeDate, preferMatching } from '../proposals/resolve-dates.ts';
import { hasConcept } from '../vocabulary/find-terms.ts';
import type { Concept } from '../vocabulary/vocabulary.ts';
import {
  findTokens,
  type BookingDocument,
  type Line,
  type ScheduleValue,
} from './document/document.ts';
import { findFieldValues, getPhrase, includesConcept } from './document/labels.ts';
import { findRentalCompany } from './fields/find-rental-company.ts';
import { findVenue } from './fields/find-venue.ts';
import { findStops } from './journeys/find-stops.ts';
import { createEndpoint, isSameValue, listScheduleWarnings } from './reading.ts';

/** The labels of each end, in order of preference. */
interface PeriodLabels {
  start: Concept[];
  end: Concept[];
}

type Pair = [start: ScheduleValue | undefined, end: ScheduleValue | undefined];
type Period = Required<Pick<ExtractedBooking, 'start' | 'end' | 'warnings'>>;

const STAY_LABELS: PeriodLabels = {
  start: ['checkIn', 'start', 'arrival'],
  end: ['checkOut', 'departure', 'end', 'outbound'],
};
const RENTAL_LABELS: PeriodLabels = {
  start: ['pickUp', 'start', 'departure', 'outbound'],
  end: ['dropOff', 'inbound', 'end'],
};
const GENERAL_LABELS: readonly (Concept | undefined)[] = [undefined, 'dateOrTime', 'from', 'until'];
const MAX_LOCATION_DISTANCE_LINES = 3;

function listLabeled(
  values: readonly ScheduleValue[],
  labels: readonly Concept[],
): ScheduleValue[] {
  return labels.flatMap((label) => values.filter((value) => value.label === label));
}

/** Takes the labelled dates, else a range, else the first two dates. */
function findDatePair({ dates }: BookingDocument, labels: PeriodLabels): Pair {
  const candidates = dates.filter(({ label }) => label !== 'preparation');
  const startsRange = (date: ScheduleValue): boolean =>
    Boolean(candidates[candidates.indexOf(date) + 1]?.isRangeEnd);
  const labeledEnd = listLabeled(candidates, labels.end).find((date) => !startsRange(date));
  const starts = preferMatching(
    candidates.filter((date) => !date.isRangeEnd && date !== labeledEnd),
    ({ isNearTrip }) => Boolean(isNearTrip),
  );
  const start = listLabeled(starts, labels.start).at(0) ?? starts.find(startsRange) ?? starts.at(0);
  const laterDates = start ? candidates.slice(candidates.indexOf(start) + 1) : [];
  const nextDate = laterDates.find(
    (date) =>
      date.isRangeEnd || (!isSameValue(date, start) && date.isNearTrip === start?.isNearTrip),
  );
  const isDeadline = start?.label === 'until';
  return [
    isDeadline ? { ...start, warning: { code: 'uncertain_date' } } : start,
    labeledEnd ?? nextDate,
  ];
}

/** Lists the times with no label of their own that stand by a date, or in a sentence about the room. */
function listUnlabeledTimes({ lines, times }: BookingDocument, dates: Pair): ScheduleValue[] {
  return times.filter(
    ({ label, lineIndex }) =>
      GENERAL_LABELS.includes(label) &&
      (dates.some((date) => date && Math.abs(lineIndex - date.lineIndex) <= 1) ||
        (label !== undefined && includesConcept(lines[lineIndex].terms, 'stayHint'))),
  );
}

/** Finds the last time of "Pick-up 3 June 10:00 – 5 June 16:00". */
function findRangeEndTime(
  { times }: BookingDocument,
  endDate: ScheduleValue | undefined,
): ScheduleValue | undefined {
  const [first, second] = times.filter(({ lineIndex }) => lineIndex === endDate?.lineIndex);
  return endDate?.isRangeEnd && second && first.index < endDate.index ? second : undefined;
}

/** Of a window such as "07:00 – 11:00", the start takes the first time and the end the second. */
function findTimePair(document: BookingDocument, labels: PeriodLabels, dates: Pair): Pair {
  const { times } = document;
  const unlabeledTimes = listUnlabeledTimes(document, dates);
  const labeledEnd = listLabeled(times, labels.end).at(0);
  const nextTime = labeledEnd && times.at(times.indexOf(labeledEnd) + 1);
  const start =
    listLabeled(times, labels.start).at(0) ?? unlabeledTimes.find(({ label }) => label !== 'until');
  return [
    start,
    (nextTime?.isRangeEnd ? nextTime : labeledEnd) ??
      findRangeEndTime(document, dates[1]) ??
      unlabeledTimes.findLast((time) => time !== start),
  ];
}

function readPeriod(document: BookingDocument, labels: PeriodLabels): Period {
  const dates = findDatePair(document, labels);
  const times = findTimePair(document, labels, dates);
  const [firstDay, lastDay] = dates.map((date) => date?.value.slice(-5) ?? '');
  // A list of nightly rates has the dates in between.
  const rivalDates = document.dates.filter(
    ({ value, label }) =>
      !dates[1]?.label ||
      label === dates[1].label ||
      value.slice(-5) < firstDay ||
      value.slice(-5) > lastDay,
  );
  // Another time raises doubt if it has a chosen one's label, or none while a time is missing.
  const rivalTimes = document.times.filter(
    (time, index) =>
      (!time.label && times.includes(undefined)) ||
      (!time.isRangeEnd &&
        !document.times[index + 1]?.isRangeEnd &&
        times.some((chosen) => chosen && chosen.label === time.label)),
  );
  return {
    start: createEndpoint(dates[0], times[0]),
    end: createEndpoint(dates[1], times[1]),
    warnings: listScheduleWarnings([...dates, ...times], [...rivalDates, ...rivalTimes]),
  };
}

function findNightCount(lines: readonly Line[]): number | undefined {
  const counts = lines.flatMap((line) =>
    findTokens(line, /(?<![\d.,])\d\d?(?=[ -]\p{L})/gu).filter(
      ({ endIndex }) =>
        !includesConcept(line.terms, 'cancellation', 'condition', 'issue') &&
        line.terms.some((term) => term.index === endIndex + 1 && hasConcept(term, 'nights')),
    ),
  );
  const token = [...findFieldValues(lines, 'nights'), ...counts].find(({ value }) =>
    /^\d\d?$/.test(value),
  );
  return token && Number(token.value);
}

export function readStay(document: BookingDocument): ExtractedBooking[] {
  const { start, end, warnings } = readPeriod(document, STAY_LABELS);
  const nightCount = findNightCount(document.lines);
  const [startDate, endDate] = [start, end].map(({ date, isDateOrderAmbiguous }) =>
    isDateOrderAmbiguous ? undefined : completeDate(date, document.trip),
  );
  const countedEndDate = startDate && nightCount ? addDaysToDate(startDate, nightCount) : undefined;
  const nightWarnings: BookingWarning[] =
    endDate && countedEndDate && countDaysBetween(endDate, countedEndDate) !== 0
      ? [{ code: 'night_count_conflict' }]
      : [];
  return [
    {
      type: 'lodging',
      ...findVenue(document.lines, 'stay'),
      start,
      end: { ...end, date: end.date ?? countedEndDate },
      warnings: [...warnings, ...nightWarnings],
    },
  ];
}

/** Finds the first name after one of `labels`. */
function findRentalLocation(
  document: BookingDocument,
  labels: readonly Concept[],
): string | undefined {
  const allLabels = [...RENTAL_LABELS.start, ...RENTAL_LABELS.end];
  return findStops(document.lines, []).find(({ lineIndex, index }) => {
    const label = document.lines
      .slice(Math.max(lineIndex - MAX_LOCATION_DISTANCE_LINES, 0), lineIndex + 1)
      .flatMap((line) =>
        line.terms.filter(
          (term) =>
            (line.lineIndex < lineIndex || term.index < index) &&
            (term.index === 0 || hasConcept(term, ...allLabels)),
        ),
      )
      .findLast((term) =>
        hasConcept(term, ...allLabels, 'otherField', 'total', 'booking', 'person'),
      );
    return hasConcept(label, ...labels) && !includesConcept(document.lines[lineIndex].terms, 'car');
  })?.value;
}

export function readRental(document: BookingDocument): ExtractedBooking[] {
  const { start, end, warnings } = readPeriod(document, RENTAL_LABELS);
  const stations = findStops(document.lines, [])
    .filter((stop) => includesConcept(getPhrase(document.lines, stop).terms, 'stop'))
    .map(({ value }) => value);
  return [
    {
      type: 'transport',
      isRental: true,
      provider: findRentalCompany(document.lines),
      start: {
        ...start,
        locationName: findRentalLocation(document, RENTAL_LABELS.start) ?? stations.at(0),
      },
      end: {
        ...end,
        locationName: findRentalLocation(document, RENTAL_LABELS.end) ?? stations.at(1),
      },
      warnings,
    },
  ];
}
