import {
  addDaysToDate,
  convertMinutesToTime,
  MINUTES_PER_DAY,
  WEEKDAYS,
  type LocalTime,
  type Weekday,
} from '@daybyday/core';
import type { TripDates } from '../../booking-reader.ts';
import { completeDate, isNearTrip } from '../../proposals/resolve-dates.ts';
import { findDates } from '../../text/find-dates.ts';
import { findTimes } from '../../text/find-times.ts';
import { removeSymbols } from '../entries/clean-title.ts';

/** How a file writes 05/06. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

export interface DateCell {
  /** `YYYY-MM-DD`, or `MM-DD` if the cell has no year. A range has two. */
  dates: string[];
  isOrderAmbiguous: boolean;
  time?: LocalTime;
  /** The number in "Day 3", or a number alone. */
  dayNumber?: number;
  hasDayLabel: boolean;
  weekday?: Weekday;
}

const DAY_LABEL =
  /(?<!\p{L})(?:day|tag|jour|d[ií]a|giorno|dag|[dj])[ #.]*(\d{1,2})(?![\d/:]|\.\d)/iu;
const NUMERIC_DATE =
  /(?<![\d:./]|\d{4}-)(\d{1,2})([./-]) ?(\d{1,2})(?:\2 ?(\d{4}|\d\d))?(?![\d:])/g;
/** Without a year or a last dot, 9.30 and 9-11 may be times. */
const CERTAIN_NUMERIC_DATE = /^\d\d?(?:\/\d\d?|\. ?\d\d?\.|-\d\d?-\d\d)/;
const DAY_RANGE_BEFORE_MONTH =
  /(?<![\d./-])(\d\d?)(?:st|nd|rd|th|\.)? ?[-–] ?(\d\d?(?:st|nd|rd|th|\.)?) (\p{L}{3}.*)/u;
const DAY_RANGE_AFTER_MONTH = /(\p{L}{3,}\.?) (\d\d?) ?[-–] ?(\d\d?)((?:,? \d{4})?)$/u;
const SPREADSHEET_EPOCH = '1899-12-30';
const MONDAY = '2024-01-01';

const WEEKDAY_BY_NAME = new Map(
  ['nl', 'pt', 'it', 'es', 'fr', 'de', 'en'].flatMap((locale) =>
    (['long', 'short'] as const).flatMap((weekday) => {
      const { format } = new Intl.DateTimeFormat(locale, { weekday, timeZone: 'UTC' });
      return WEEKDAYS.map((name, index): [string, Weekday] => [
        format(new Date(addDaysToDate(MONDAY, index)))
          .toLowerCase()
          .replace('.', ''),
        name,
      ]);
    }),
  ),
)
  .set('tues', 'tue')
  .set('weds', 'wed')
  .set('thur', 'thu')
  .set('thurs', 'thu');

function splitWeekday(text: string): { weekday: Weekday | undefined; rest: string } {
  const [prefix = '', word = ''] = /^([\p{L}-]+)[.,]* */u.exec(text) ?? [];
  const weekday = WEEKDAY_BY_NAME.get(word.toLowerCase());
  return { weekday, rest: weekday ? text.slice(prefix.length) : text };
}

function formatSerialNumber(text: string): string {
  const minutes = Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
  const date = addDaysToDate(SPREADSHEET_EPOCH, Math.floor(minutes / MINUTES_PER_DAY));
  return `${date} ${convertMinutesToTime(minutes % MINUTES_PER_DAY)}`;
}

/** Rewrites a serial number, 20270603 and "3–5 June" as dates that are written out. */
function expandDates(text: string): string {
  return text
    .replace(/^[4-7]\d{4}(?:[.,]\d+)?$/, formatSerialNumber)
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(DAY_RANGE_BEFORE_MONTH, '$1 $3 – $2 $3')
    .replace(DAY_RANGE_AFTER_MONTH, '$1 $2$4 – $1 $3$4');
}

function formatNumericDate([, first, , second, year]: string[], order: DateOrder): string {
  const [month, day] = order === 'monthFirst' ? [first, second] : [second, first];
  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return year ? `${year.padStart(4, '20')}-${monthAndDay}` : monthAndDay;
}

export function parseDateCell(cell: string, order: DateOrder): DateCell {
  const plainText = removeSymbols(cell);
  const labeledNumber = DAY_LABEL.exec(plainText)?.[1];
  const dayNumber =
    labeledNumber ?? /^(\d\d?)(?:\.0?|st|nd|rd|th)?$/.exec(splitWeekday(plainText).rest)?.[1];
  const text = expandDates(plainText.replace(DAY_LABEL, '').trim());
  const namedDates = findDates(text).filter(({ index, endIndex }) =>
    /\p{L}|^\d{4}/u.test(text.slice(index, endIndex)),
  );
  const numericDates = namedDates.length > 0 ? [] : [...text.matchAll(NUMERIC_DATE)];
  const time = findTimes(text).at(0)?.time;
  return {
    dates: [
      ...namedDates.map(({ date }) => date),
      ...numericDates.map((match) => formatNumericDate(match, order)),
    ],
    isOrderAmbiguous: numericDates.length > 0 && order === 'unknown',
    // A spreadsheet exports a date as its midnight.
    time: time === '00:00' ? undefined : time,
    dayNumber: dayNumber ? Number(dayNumber) : undefined,
    hasDayLabel: labeledNumber !== undefined,
    weekday: splitWeekday(plainText).weekday,
  };
}

/** Tells whether a cell of any column starts with a date, "Day 3" or a weekday that stands alone. */
export function startsWithDay(cell: string): boolean {
  const text = removeSymbols(cell);
  const { weekday, rest } = splitWeekday(text);
  return (
    (weekday !== undefined && !/^\p{L}/u.test(rest)) ||
    text.search(DAY_LABEL) === 0 ||
    CERTAIN_NUMERIC_DATE.test(rest) ||
    (/\d/.test(text) &&
      [text, rest].some((part) => findDates(expandDates(part)).at(0)?.index === 0))
  );
}

/** Returns the order in which more of `cells` are valid dates, or else near the trip. */
export function inferDateOrder(cells: readonly string[], trip: TripDates): DateOrder {
  const [dayFirstDates, monthFirstDates] = (['dayFirst', 'monthFirst'] as const).map((order) =>
    [...new Set(cells)]
      .flatMap((cell) => parseDateCell(cell, order).dates)
      .flatMap((date) => completeDate(date, trip) ?? []),
  );
  const countNearDates = (dates: string[]): number =>
    dates.filter((date) => isNearTrip(date, trip)).length;
  const difference =
    dayFirstDates.length - monthFirstDates.length ||
    countNearDates(dayFirstDates) - countNearDates(monthFirstDates);
  if (difference === 0) {
    return 'unknown';
  }
  return difference > 0 ? 'dayFirst' : 'monthFirst';
}
