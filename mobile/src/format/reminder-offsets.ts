import { DEFAULT_TEXT_FORMATTERS, formatCount, MINUTES_PER_DAY } from '@daybyday/core';

/** The offsets that the user can choose, in minutes before an event. */
export const REMINDER_OFFSETS = [0, 10, 15, 30, 60, 120, 180, MINUTES_PER_DAY];

/** "At the start", "30 min before", "1 day before". */
export function formatReminderOffset(minutes: number): string {
  if (minutes === 0) {
    return 'At the start';
  }
  return minutes % MINUTES_PER_DAY === 0
    ? `${formatCount(minutes / MINUTES_PER_DAY, 'day')} before`
    : `${DEFAULT_TEXT_FORMATTERS.formatDuration(minutes)} before`;
}
