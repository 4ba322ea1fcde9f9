import { formatDuration } from '../format-text.ts';
import { getWeekday, type LocalDate, type LocalTime, type Weekday } from '../time/index.ts';

/** The phone passes formatters for its locale. */
export interface TextFormatters {
  formatTime: (time: LocalTime) => string;
  /** Returns the full name of the date's weekday. */
  formatWeekday: (date: LocalDate) => string;
  /** Returns the day and the month. */
  formatDate: (date: LocalDate) => string;
  /** Returns the short weekday, the day and the month. */
  formatDayAndDate: (date: LocalDate) => string;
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

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function formatDate(date: LocalDate): string {
  return `${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]}`;
}

/** English with a 24-hour clock. */
export const DEFAULT_TEXT_FORMATTERS: TextFormatters = {
  formatTime: (time) => time,
  formatWeekday: (date) => WEEKDAY_NAMES[getWeekday(date)],
  formatDate,
  formatDayAndDate: (date) => `${WEEKDAY_NAMES[getWeekday(date)].slice(0, 3)} ${formatDate(date)}`,
  formatDuration,
};
