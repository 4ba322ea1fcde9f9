import { convertMinutesToTime, MINUTES_PER_DAY, type LocalTime } from '@daybyday/core';

export interface TimeCell {
  startTime: LocalTime;
  endTime?: LocalTime;
  /** True for "2:00", which may be on a 12-hour clock, unlike "02:00" and "2 pm". */
  isClockAmbiguous: boolean;
  /** True if words follow the time. */
  hasRemark?: boolean;
}

interface ClockReading {
  hour: number;
  minute: number;
  meridiem: string | undefined;
}

/** 9, 9:30, 9:30:00, 9.30, 9h30 and 0930, each with or without am or pm. A spreadsheet turns 9.30 into 9.3. */
const CLOCK = String.raw`(2[0-4]|[01]?\d)(?:[:.,h] ?([0-5]\d?)(?::\d\d(?:\.\d+)?)?|([0-5]\d))?(?: ?([ap])\.?(?: ?m\b\.?|\b)| ?(?:uhr|uur|hrs?|h)\b)?`;
const APPROXIMATION = String.raw`(?:[~≈@']|(?:ca?|approx)\.?|about|around|from|at|by|ab|um|om|vers|às?|(?:alle )?ore|alle|a las)? ?`;
const TIME_RANGE = new RegExp(
  String.raw`^${APPROXIMATION}${CLOCK}(?: ?(?:[-–—~]|to|until|till|bis|à) ?${APPROXIMATION}${CLOCK})?(?<rest>.*)`,
  'is',
);
/** A spreadsheet's time without its format. */
const DAY_FRACTION = /^0[.,]\d+$/;

function readClock([hour, separatedMinute, joinedMinute, meridiem]: string[]): ClockReading {
  const minute = (separatedMinute ?? joinedMinute ?? '0').padEnd(2, '0');
  return { hour: Number(hour), minute: Number(minute), meridiem: meridiem?.toLowerCase() };
}

function countMinutes({ hour, minute, meridiem }: ClockReading): number {
  const fullHour = meridiem && hour <= 12 ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return fullHour * 60 + minute;
}

/** The start of "1-3pm" is in the afternoon, and that of "11-1pm" is not. */
function countStartMinutes(start: ClockReading, end: ClockReading | undefined): number {
  const sharedMinutes = countMinutes({ ...start, meridiem: start.meridiem ?? end?.meridiem });
  return end && sharedMinutes <= countMinutes(end) ? sharedMinutes : countMinutes(start);
}

/** Reads a cell that starts with a time or a range of times. */
export function parseTimeCell(cell: string): TimeCell | undefined {
  if (DAY_FRACTION.test(cell)) {
    const minutes = Math.round(Number(cell.replace(',', '.')) * MINUTES_PER_DAY);
    return { startTime: convertMinutesToTime(minutes), isClockAmbiguous: false };
  }
  const text = cell
    .replace(/(?:12(?::00)? ?)?\b(?:noon|midday)\b/i, '12pm')
    .replace(/\bmidnight\b/i, '24:00');
  const match = TIME_RANGE.exec(text);
  const rest = match?.groups?.rest ?? '';
  // In "2 tickets" and "3 June", the number is no time.
  const isBareNumber = !/[:h]\d\d|\d ?[ap]/i.test(text.slice(0, text.length - rest.length));
  if (!match || /^[./-]?\d/.test(rest) || (isBareNumber && !/^(?:-?ish)?$/i.test(rest))) {
    return undefined;
  }
  const start = readClock(match.slice(1, 5));
  const end = match[5] ? readClock(match.slice(5, 9)) : undefined;
  return {
    // An event at 24:00 stays on its row's date.
    startTime: convertMinutesToTime(Math.min(countStartMinutes(start, end), MINUTES_PER_DAY - 1)),
    endTime: end && convertMinutesToTime(countMinutes(end) % MINUTES_PER_DAY),
    isClockAmbiguous: /^[1-9]$/.test(match[1]) && !start.meridiem && !end?.meridiem,
    hasRemark: /\p{L}/u.test(rest),
  };
}

/** Reads "1h30", "1.5 hours", "1:30" and "90 min". A bare number is in the unit of `header`, else hours up to 12. */
export function parseDurationCell(cell: string, header: string): number | undefined {
  const text = cell.replace(',', '.').replace(/^\D+/, '');
  const [, hours, extraMinutes = '0'] =
    /^([\d.]+) ?(?::|h\p{L}*|std\.?|stunden?|ore?|uur) ?(\d\d?)?/iu.exec(text) ?? [];
  const [, number, minuteUnit] = /^([\d.]+) ?(?:(m|min\p{L}*\.?|')$|$)/iu.exec(text) ?? [];
  const isInMinutes =
    Boolean(minuteUnit) ||
    /min/i.test(header) ||
    (!/\bh(?:ou)?r?s?\b/i.test(header) && Number(number) > 12);
  const minutes = hours
    ? Number(hours) * 60 + Number(extraMinutes)
    : Number(number) * (isInMinutes ? 1 : 60);
  return minutes > 0 && minutes < MINUTES_PER_DAY ? Math.round(minutes) : undefined;
}
