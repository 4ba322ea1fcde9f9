import {
  addDaysToDate,
  convertMinutesToTime,
  convertToWallClock,
  formatCount,
  getWeekday,
  type LocalTime,
  type PlanDay,
  type StartLimits,
  type TripPlan,
} from '@daybyday/core';
import { ClarificationError } from '../clarification.ts';
import { formatWeekday } from '../format-text.ts';
import { extractPhrase, NUMBER_SOURCE, parseNumber, type PhraseRule } from './phrases.ts';

export interface When {
  /** Empty if no day is named. A weekday can name several days of a long trip. */
  days: PlanDay[];
  time?: LocalTime;
  partOfDay?: Required<StartLimits>;
  /** The text without the day and the time. */
  rest: string;
}

type DayFilter = (day: PlanDay, plan: TripPlan) => boolean;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;
const DAY_OF_MONTH = String.raw`(\d{1,2})(?:st|nd|rd|th)?`;
const WEEKDAY = "(mon|tue|wed|thu|fri|sat|sun)(?:s|nes|rs|ur)?(?:day(?:'?s)?|$)";
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
/** "At 3" means the afternoon, and "at 9" the morning. */
const FIRST_MORNING_HOUR = 8;

function createRule<Value>(source: string, parse: PhraseRule<Value>['parse']): PhraseRule<Value> {
  const lead = '(?:(?:on|for|to|from|of|in|at|until|till) )?(?:(?:the|my|our|this) )?';
  return { pattern: new RegExp(String.raw`\b${lead}${source}\b`, 'i'), parse };
}

function createDateFilter(dayOfMonth: string, month?: string): DayFilter {
  return ({ date }) =>
    Number(date.slice(8)) === Number(dayOfMonth) &&
    (!month || MONTHS[Number(date.slice(5, 7)) - 1] === month);
}

function createRelativeFilter(dayOffset: number): DayFilter {
  return (day, plan) =>
    day.date === addDaysToDate(convertToWallClock(Date.now(), plan.timezone).date, dayOffset);
}

function createRangeFilter(firstNumber: string, separator: string, lastNumber: string): DayFilter {
  const [firstIndex, lastIndex] = [firstNumber, lastNumber].map((word) => parseNumber(word) - 1);
  return ({ index }) =>
    separator === 'and'
      ? index === firstIndex || index === lastIndex
      : firstIndex <= index && index <= lastIndex;
}

const DAY_RULES = [
  createRule(`days (${NUMBER_SOURCE}) ?(and|to|[-–]) ?(${NUMBER_SOURCE})`, createRangeFilter),
  createRule<DayFilter>(
    `day ?(${NUMBER_SOURCE})(?:'s)?`,
    (number) => (day) => day.index + 1 === parseNumber(number),
  ),
  createRule<DayFilter>(
    String.raw`(${ORDINALS.join('|')}|\d+)(?:st|nd|rd|th)? (?:day|night)`,
    (ordinal) => (day) => day.index + 1 === (ORDINALS.indexOf(ordinal) + 1 || Number(ordinal)),
  ),
  createRule<DayFilter>(
    '(?:last|final) (?:day|night)',
    () => (day, plan) => day.date === plan.endDate,
  ),
  createRule('day after tomorrow', () => createRelativeFilter(2)),
  createRule("tomorrow(?:'?s)?", () => createRelativeFilter(1)),
  createRule("(?:today|tonight)(?:'?s)?", () => createRelativeFilter(0)),
  // Either order of day and month is meant, whichever is in the trip.
  createRule<DayFilter>(
    String.raw`(\d{1,2})/(\d{1,2})`,
    (first, second) => (day) =>
      [`${first}-${second}`, `${second}-${first}`].some(
        (monthAndDay) => monthAndDay.replace(/\b\d\b/g, '0$&') === day.date.slice(5),
      ),
  ),
  createRule<DayFilter>(String.raw`(\d{4}-\d\d-\d\d)`, (date) => (day) => day.date === date),
  createRule(`(?:[a-z]+day,? )?${DAY_OF_MONTH} (?:of )?${MONTH}`, createDateFilter),
  createRule(`(?:[a-z]+day,? )?${MONTH} ${DAY_OF_MONTH}`, (month, dayOfMonth) =>
    createDateFilter(dayOfMonth, month),
  ),
  createRule(String.raw`the (\d{1,2})(?:st|nd|rd|th)`, createDateFilter),
  createRule<DayFilter>(WEEKDAY, (weekday) => (day) => getWeekday(day.date) === weekday),
  createRule<DayFilter>(
    'the weekend',
    () => (day) => ['sat', 'sun'].includes(getWeekday(day.date)),
  ),
];

const EVENING = { earliestStart: '18:00', latestStart: '22:00' };
const PART_OF_DAY_RULES = [
  createRule('morning', () => ({ earliestStart: '09:00', latestStart: '11:45' })),
  createRule('afternoon', () => ({ earliestStart: '13:00', latestStart: '17:30' })),
  createRule(String.raw`(?:evening|(?<=(?:at|day|\d|tomorrow) )night)`, () => EVENING),
];

function parseTime(hours: string, minutes = '00', meridiem = ''): LocalTime {
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  if (Number(hours) > 23 || Number(minutes) > 59) {
    throw new ClarificationError(`${hours}:${minutes} isn't a time of day. When did you mean?`);
  }
  return convertMinutesToTime(hour * 60 + Number(minutes));
}

function listTimeRules(text: string, currentTime: LocalTime): PhraseRule<LocalTime>[] {
  const isEvening = /(dinner|drinks?|evening|night)\b/i.test(text) || currentTime >= '19:00';
  const parseBareTime = (hours: string, minutes?: string): LocalTime => {
    const isMorning =
      hours.startsWith('0') || /\b(morning|breakfast|flight|run|sunrise)\b/i.test(text);
    const isLate = Number(hours) < FIRST_MORNING_HOUR || isEvening;
    return parseTime(hours, minutes, isLate && !isMorning ? 'p' : '');
  };
  return [
    createRule(String.raw`half past (\d{1,2})`, (hours) => parseBareTime(hours, '30')),
    createRule(String.raw`(\d{1,2})(?:[:.](\d\d))? ?([ap])\.?m`, parseTime),
    createRule(String.raw`(\d{1,2})[:.h](\d\d)`, parseBareTime),
    createRule(String.raw`(?:at|around) (\d{1,2})(?:h| o'clock)?`, parseBareTime),
    createRule(String.raw`to (\d{1,2})$`, parseBareTime),
    createRule('(?:noon|midday)', () => '12:00'),
  ];
}

/**
 * Throws a `ClarificationError` for a day that the trip does not have. `currentTime` is the start of
 * the event that `text` is about, since "to 9" means the evening for an evening event.
 */
export function parseWhen(text: string, plan: TripPlan, currentTime?: LocalTime | null): When {
  const time = extractPhrase(text, listTimeRules(text, currentTime ?? ''));
  const partOfDay = extractPhrase(time.rest, PART_OF_DAY_RULES);
  const { value: isNamedDay, rest } = extractPhrase(partOfDay.rest, DAY_RULES);
  const days = plan.days.filter((day) => isNamedDay?.(day, plan));
  if (isNamedDay && days.length === 0) {
    const length = formatCount(plan.days.length, 'day');
    throw new ClarificationError(
      `That day isn't in this trip, which starts on a ${formatWeekday(plan.startDate)} and has ${length}. Which day did you mean?`,
    );
  }
  const isTonight = /\btonight\b/i.test(text);
  return { days, time: time.value, partOfDay: isTonight ? EVENING : partOfDay.value, rest };
}
