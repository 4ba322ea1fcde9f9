import { getWeekday, type LocalDate, type LocalTime, type Weekday } from '../time/index.ts';

/** The phone passes formatters for its locale. */
export interface TextFormatters {
  formatTime: (time: LocalTime) => string;
  /** Returns the full name of the date's weekday. */
  formatWeekday: (date: LocalDate) => string;
  formatDuration: (minutes: number) => string;
}

const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** English with a 24-hour clock. */
export const DEFAULT_TEXT_FORMATTERS: TextFormatters = {
  formatTime: (time) => time,
  formatWeekday: (date) => WEEKDAY_NAMES[getWeekday(date)],
  formatDuration,
};
