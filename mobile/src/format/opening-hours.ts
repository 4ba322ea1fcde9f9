import {
  capitalizeText,
  convertMinutesToTime,
  MINUTES_PER_DAY,
  parseDayHours,
} from '@daybyday/core';
import type { Formatters } from './create-formatters';

function describeRanges(dayHours: string, { formatTime }: Formatters): string {
  const ranges = parseDayHours(dayHours);
  if (ranges.some(({ startMinute, endMinute }) => endMinute - startMinute >= MINUTES_PER_DAY)) {
    return 'open all day';
  }
  const formatMinute = (minute: number): string =>
    formatTime(convertMinutesToTime(minute % MINUTES_PER_DAY));
  const rangeTexts = ranges.map(
    ({ startMinute, endMinute }) => `${formatMinute(startMinute)}–${formatMinute(endMinute)}`,
  );
  return ranges.length > 0 ? `open ${rangeTexts.join(', ')}` : 'closed that day';
}

/** "Open 10:00–13:00, 15:00–19:00" or "Usually open …" for one weekday of `OpeningHours`. */
export function describeDayHours(
  dayHours: string,
  place: { hasExactHours?: boolean },
  formatters: Formatters,
): string {
  const text = describeRanges(dayHours, formatters);
  return place.hasExactHours ? capitalizeText(text) : `Usually ${text}`;
}
