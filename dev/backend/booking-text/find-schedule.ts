import {
  findDates,
  type DateMatch,
  type TextMatch,
} from '@daybyday/backend/booking-import/text/find-dates';
import { findTimes, type TimeMatch } from '@daybyday/backend/booking-import/text/find-times';

const UNRELATED_LABEL =
  /PURCHAS|ISSUE|BOOKED ON|(?:BOOKING|ORDER) DATE|\bPAID|PAYMENT|REFUND|CANCEL\b|CHECK[ -]?IN|BAG DROP|BOARD(?:ING|S)(?! PASS)|OPENS|CLOSES|DURATION|(?:FLIGHT|TRAVEL|FLYING) TIME|LAYOVER|\bUNTIL|BIRTH|EXPIR/;
const SCHEDULE_LABEL = /DEPART|ARRIV|LEAVES|LANDS/;
/** What may stand between a date and its time. */
const CONNECTOR = /^(?:[ ,|·•()–-]|AT|ON|(?:MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]{0,6}){0,8}$/;
const MAX_LABEL_LENGTH = 70;

export interface Schedule {
  dates: DateMatch[];
  times: TimeMatch[];
}

export function areAdjacent(text: string, first: TextMatch, second: TextMatch): boolean {
  return first.endIndex <= second.index && CONNECTOR.test(text.slice(first.endIndex, second.index));
}

/** Finds the dates and times, apart from those that a label marks as being about something else. */
export function findSchedule(text: string): Schedule {
  const dates = findDates(text);
  // In English, "2h15" is a duration.
  const times = findTimes(text).filter(
    ({ index, endIndex }) => !text.slice(index, endIndex).includes('H'),
  );
  const matches = [...dates, ...times].sort((first, second) => first.index - second.index);
  const unrelatedMatches = new Set<TextMatch>();
  for (const [matchIndex, match] of matches.entries()) {
    const previous: TextMatch | undefined = matches[matchIndex - 1];
    const precedingText = text.slice(previous?.endIndex, match.index).slice(-MAX_LABEL_LENGTH);
    const label =
      precedingText
        .split(/\n(?!$)|[.!?] /)
        .at(-1)
        ?.split(SCHEDULE_LABEL)
        .at(-1) ?? '';
    if (
      UNRELATED_LABEL.test(label) ||
      (unrelatedMatches.has(previous) && areAdjacent(text, previous, match))
    ) {
      unrelatedMatches.add(match);
    }
  }
  return {
    dates: dates.filter((match) => !unrelatedMatches.has(match)),
    times: times.filter((match) => !unrelatedMatches.has(match)),
  };
}
