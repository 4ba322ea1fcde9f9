/** A wall-clock time as `HH:mm`. These strings sort chronologically. */
export type LocalTime = string;

export const MINUTES_PER_DAY = 1_440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** Returns the minutes from midnight to `time` on the wall clock. */
export function convertTimeToMinutes(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function convertMinutesToTime(minuteOfDay: number): LocalTime {
  if (!Number.isInteger(minuteOfDay) || minuteOfDay < 0 || minuteOfDay >= MINUTES_PER_DAY) {
    throw new RangeError(
      `minuteOfDay must be an integer between 0 and ${MINUTES_PER_DAY - 1}, received ${minuteOfDay}`,
    );
  }
  const hour = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour}:${minute}`;
}

/** Returns `time` plus `offsetMinutes`, clamped to 00:00 and 23:59. */
export function shiftTime(time: LocalTime, offsetMinutes: number): LocalTime {
  const minuteOfDay = convertTimeToMinutes(time) + offsetMinutes;
  return convertMinutesToTime(Math.min(Math.max(minuteOfDay, 0), MINUTES_PER_DAY - 1));
}
