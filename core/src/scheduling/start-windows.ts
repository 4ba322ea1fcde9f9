import { listOpenRanges } from '../opening-hours/index.ts';
import type { OpeningHours } from '../schemas/index.ts';
import {
  convertMinutesToInstant,
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type LocalDate,
} from '../time/index.ts';
import type { StartWindow } from './compute-start-times.ts';

/** Clocks change at a multiple of this. */
const CLOCK_CHANGE_STEP_MINUTES = 15;

/** Returns the starts that every one of the ordered lists allows. */
export function intersectWindows(...windowLists: StartWindow[][]): StartWindow[] {
  return windowLists.reduce((firstList, secondList) =>
    firstList
      .flatMap((first) =>
        secondList.map((second) => ({
          earliest: Math.max(first.earliest, second.earliest),
          latest: Math.min(first.latest, second.latest),
        })),
      )
      .filter(({ earliest, latest }) => earliest <= latest),
  );
}

/**
 * Returns the instants that a start time on `date` can name. When the clocks go back, that leaves
 * out the second occurrence of the repeated hour.
 */
export function listDateWindows(date: LocalDate, timezone: string): StartWindow[] {
  const getInstant = (minute: number): number => convertMinutesToInstant(date, minute, timezone);
  const earliest = getInstant(0);
  const latest = getInstant(MINUTES_PER_DAY) - MS_PER_MINUTE;
  const repeatedMs = getInstant(MINUTES_PER_DAY) - earliest - MS_PER_DAY;
  if (repeatedMs <= 0) {
    return [{ earliest, latest }];
  }
  let minute = 0;
  while (getInstant(minute) === earliest + minute * MS_PER_MINUTE) {
    minute += CLOCK_CHANGE_STEP_MINUTES;
  }
  const repeatEnd = getInstant(minute);
  return [
    { earliest, latest: repeatEnd - repeatedMs - MS_PER_MINUTE },
    { earliest: repeatEnd, latest },
  ];
}

/** Returns the starts around `date` from which a visit of `durationMin` is inside the hours. */
export function listOpenWindows(
  openingHours: OpeningHours,
  date: LocalDate,
  timezone: string,
  durationMin: number,
): StartWindow[] {
  // A visit without a duration must still start before closing time.
  const durationMs = Math.max(durationMin, 1) * MS_PER_MINUTE;
  return listOpenRanges(openingHours, date).map(({ startMinute, endMinute }) => ({
    earliest: convertMinutesToInstant(date, startMinute, timezone),
    latest: convertMinutesToInstant(date, endMinute, timezone) - durationMs,
  }));
}
