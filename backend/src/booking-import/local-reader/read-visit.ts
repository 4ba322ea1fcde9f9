import type { BookingWarning } from '@daybyday/core';
import type { ExtractedBooking } from '../booking-reader.ts';
import { findSeats } from '../structured/find-seats.ts';
import type { Concept } from '../vocabulary/vocabulary.ts';
import type { BookingDocument, ScheduleValue } from './document/document.ts';
import { findVenue } from './fields/find-venue.ts';
import { translateSeatLabels } from './fields/translate-seat-labels.ts';
import { findBest, sumWeights } from './find-best.ts';
import { createEndpoint, isSameValue, listScheduleWarnings } from './reading.ts';

/** A value with a label that is not listed here has weight 0. */
const LABEL_WEIGHTS: Partial<Record<Concept, number>> = {
  start: 3,
  departure: 2,
  dateOrTime: 2,
  pickUp: -3,
  arrival: -3,
  checkIn: -4,
  preparation: -4,
};
const END_LABELS: readonly (Concept | undefined)[] = ['end', 'until', 'inbound', 'dropOff'];
/** Beside a start, these raise no doubt. */
const OTHER_TIME_LABELS: readonly (Concept | undefined)[] = ['checkIn', 'arrival'];
/** "Dinner at 7:30" means the evening. */
const UNMARKED_EVENING_TIME = /^[1-9][:.]\d\d$/;

function isEnd({ label, isRangeEnd }: ScheduleValue): boolean {
  return Boolean(isRangeEnd) || END_LABELS.includes(label);
}

function getLabelWeight({ label, isLabelInherited }: ScheduleValue): number {
  return ((label && LABEL_WEIGHTS[label]) ?? 0) / (isLabelInherited ? 2 : 1);
}

/** Reads a table or a ticket: one date, a start, and perhaps an end. */
export function readVisit(
  document: BookingDocument,
  type: 'meal' | 'activity',
): ExtractedBooking[] {
  const { lines, dates, language } = document;
  const date = findBest(dates, (value) =>
    sumWeights(
      [true, getLabelWeight(value)],
      [value.isNearTrip, 10],
      [isEnd(value), -5],
      [lines[value.lineIndex].values.some(({ kind }) => kind === 'time'), 2.5],
    ),
  );
  // A time beside another date belongs to that date.
  const times = document.times.filter(({ lineIndex }) => {
    const lineDates = lines[lineIndex].values.filter(({ kind }) => kind === 'date');
    return lineDates.length === 0 || lineDates.some((other) => isSameValue(other, date));
  });
  const time = findBest(
    times.filter((value) => !isEnd(value)),
    (value) => {
      const distance = Math.abs(value.lineIndex - (date?.lineIndex ?? 0));
      return sumWeights([true, getLabelWeight(value)], [distance === 0, 1.5], [distance <= 1, 1]);
    },
  );
  const findEnd = (values: ScheduleValue[], start?: ScheduleValue): ScheduleValue | undefined =>
    start &&
    values
      .slice(values.indexOf(start) + 1)
      .find((value, index) =>
        value.isRangeEnd
          ? index === 0
          : isEnd(value) &&
            value.value > start.value &&
            (value.label !== 'until' || value.lineIndex === start.lineIndex),
      );
  const [endDate, endTime] = [findEnd(dates, date), findEnd(times, time)];
  const rivalTimes = times.filter(
    (value) => !isEnd(value) && !OTHER_TIME_LABELS.includes(value.label),
  );
  const timeText = time && lines[time.lineIndex].text.slice(time.index, time.endIndex);
  const clockWarnings: BookingWarning[] =
    language === 'en' && UNMARKED_EVENING_TIME.test(timeText ?? '')
      ? [{ code: 'missing_meridiem' }]
      : [];
  return [
    {
      type,
      ...findVenue(lines, type),
      seats: type === 'activity' ? findSeats(lines.map(translateSeatLabels).join('\n')) : [],
      start: createEndpoint(date, time),
      end: createEndpoint(endDate, endTime),
      warnings: [
        ...listScheduleWarnings([date, time, endDate, endTime], [...dates, ...rivalTimes]),
        ...clockWarnings,
      ],
    },
  ];
}
