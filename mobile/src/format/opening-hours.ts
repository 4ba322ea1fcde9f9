import { convertMinutesToTime, MINUTES_PER_DAY, parseDayHours } from '@daybyday/core';
import type { Formatters } from './create-formatters';

/** "Open 10:00–13:00, 15:00–19:00" for one weekday's value of `OpeningHours`. */
export function describeDayHours(dayHours: string, { formatTime }: Formatters): string {
  const ranges = parseDayHours(dayHours);
  if (ranges.some(({ startMinute, endMinute }) => endMinute - startMinute >= MINUTES_PER_DAY)) {
    return 'Open all day';
  }
  const formatMinute = (minute: number): string =>
    formatTime(convertMinutesToTime(minute % MINUTES_PER_DAY));
  const rangeTexts = ranges.map(
    ({ startMinute, endMinute }) => `${formatMinute(startMinute)}–${formatMinute(endMinute)}`,
  );
  return ranges.length > 0 ? `Open ${rangeTexts.join(', ')}` : 'Closed that day';
}
