import { addDaysToDate, countDaysBetween } from '@daybyday/core';
import { completeDate } from '../../proposals/resolve-dates.ts';
import { compareTokens, type BookingDocument, type ScheduleValue } from '../document/document.ts';
import { findBest, sumWeights } from '../find-best.ts';
import { assignToLegs } from './assign-to-legs.ts';
import { getRole, isScheduled, type Leg } from './pair-times.ts';

export interface LegSchedule {
  startDate?: ScheduleValue;
  startTime?: ScheduleValue;
  endDate?: ScheduleValue;
  endTime?: ScheduleValue;
}

/** An unlabelled date further from the departure is not the arrival's. */
const MAX_UNLABELED_DAYS = 2;

function chooseStartDate(
  dates: readonly ScheduleValue[],
  { first, last }: Leg,
): ScheduleValue | undefined {
  const precedingDate = dates.findLast(
    (date) => compareTokens(date, first) < 0 && isScheduled(date),
  );
  return findBest(dates, (date) =>
    sumWeights(
      [date.isNearTrip, 3],
      [date.lineIndex === first.lineIndex && (first === last || compareTokens(date, last) < 0), 6],
      [date.lineIndex === precedingDate?.lineIndex, 1],
      [date.lineIndex > first.lineIndex && date.lineIndex < last.lineIndex && !precedingDate, 1],
      [getRole(date) === 'start', 2],
      [getRole(date) === 'end' || date.isRangeEnd, -4],
      [!isScheduled(date), -2],
    ),
  );
}

function shiftDate(
  { trip }: BookingDocument,
  date: ScheduleValue,
  dayCount: number,
): ScheduleValue | undefined {
  const fullDate = date.isOrderAmbiguous ? undefined : completeDate(date.value, trip);
  return fullDate ? { ...date, value: addDaysToDate(fullDate, dayCount) } : undefined;
}

function chooseEndDate(
  document: BookingDocument,
  dates: readonly ScheduleValue[],
  { startDate, startTime, endTime }: LegSchedule,
): ScheduleValue | undefined {
  if (!startDate || !startTime || !endTime) {
    return undefined;
  }
  if (endTime.dayOffset) {
    return shiftDate(document, startDate, endTime.dayOffset);
  }
  const getFullDate = ({ value }: ScheduleValue): string =>
    completeDate(value, document.trip) ?? document.trip.startDate;
  const laterDates = dates.filter(
    (date) => compareTokens(date, startDate) > 0 && isScheduled(date),
  );
  const labeledDate = laterDates.find(
    (date) =>
      getRole(date) === 'end' ||
      (date.lineIndex === endTime.lineIndex && date.lineIndex !== startTime.lineIndex),
  );
  const nearbyDate = laterDates.find((date) => {
    const dayCount = countDaysBetween(getFullDate(startDate), getFullDate(date));
    return dayCount > 0 && dayCount <= MAX_UNLABELED_DAYS;
  });
  if (
    labeledDate &&
    Math.abs(countDaysBetween(getFullDate(startDate), getFullDate(labeledDate))) >
      MAX_UNLABELED_DAYS
  ) {
    return { ...labeledDate, warning: { code: 'several_dates' } };
  }
  if (labeledDate || !nearbyDate || endTime.value < startTime.value) {
    return labeledDate ?? nearbyDate;
  }
  // The arrival's time is later in the day, so the other date may be that of something else.
  return Math.abs(nearbyDate.lineIndex - endTime.lineIndex) <= 2
    ? { ...nearbyDate, warning: { code: 'several_dates' } }
    : undefined;
}

/** A connection without a date leaves after the leg before it arrives, which may be the next day. */
function continueDate(
  document: BookingDocument,
  previous: LegSchedule | undefined,
  startTime: ScheduleValue | undefined,
): ScheduleValue | undefined {
  const [date, time] = previous?.endDate
    ? [previous.endDate, previous.endTime]
    : [previous?.startDate, previous?.startTime];
  if (!date || !time || !startTime || startTime.value >= time.value) {
    return date;
  }
  return { ...(shiftDate(document, date, 1) ?? date), warning: { code: 'uncertain_date' } };
}

/** If the departure has a label, a time without one on another line may not be the arrival. */
function checkEndTime(
  startTime?: ScheduleValue,
  endTime?: ScheduleValue,
): ScheduleValue | undefined {
  const hasOwnLabel = startTime?.label === 'departure' && !startTime.isLabelInherited;
  return hasOwnLabel && endTime && !endTime.label && endTime.lineIndex !== startTime.lineIndex
    ? { ...endTime, warning: { code: 'several_times' } }
    : endTime;
}

/** Returns the dates and times of each of `legs`. */
export function scheduleLegs(document: BookingDocument, legs: readonly Leg[]): LegSchedule[] {
  const datesByLeg = assignToLegs(document.lines, legs, document.dates);
  const schedules: LegSchedule[] = [];
  for (const [index, leg] of legs.entries()) {
    const times = [...new Set([leg.first, leg.last])].filter(({ kind }) => kind === 'time');
    const [startTime, endTime] = getRole(leg.first) === 'end' ? [times.at(1), times.at(0)] : times;
    const startDate =
      chooseStartDate(datesByLeg[index], leg) ??
      continueDate(document, schedules.at(-1), startTime) ??
      chooseStartDate(document.dates, leg);
    const schedule = { startDate, startTime, endTime: checkEndTime(startTime, endTime) };
    schedules.push({ ...schedule, endDate: chooseEndDate(document, datesByLeg[index], schedule) });
  }
  return schedules;
}
