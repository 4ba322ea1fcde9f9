import { capitalizeText, convertMinutesToTime, MINUTES_PER_DAY } from '@daybyday/core';
import { findMonthIndex } from '../../parsing/month-names.ts';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
const DAY_NAMES = 'mondays tuesdays wednesdays thursdays fridays saturdays sundays'.split(' ');
const TOKENS_BY_WORD = new Map([
  ['daily', 'Mo-Su'],
  ['weekdays', 'Mo-Fr'],
  ['weekends', 'Sa-Su'],
  ['holidays', 'PH'],
  ['closed', 'off'],
  ...['open', 'from', 'on', 'and', 'public'].map((word) => [word, ''] as const),
]);

const CLOCK_TIME = String.raw`(\d{1,2})(?:[:.](\d\d))?\s*([ap]m)?`;
const CLOCK_RANGE = new RegExp(String.raw`\b${CLOCK_TIME}-${CLOCK_TIME}`, 'g');
const DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)';
const DAYS = `(?:${DAY}(?:-${DAY})? )+`;
const TIMES = String.raw`(?:\d\d:\d\d-\d\d:\d\d )+`;
const TRAILING_DAYS = new RegExp(`^(${TIMES})(${DAYS})(?=$|off ${DAY})`);
const EXCEPTED_DAYS = new RegExp(`except (${DAYS})(.*)`);
const RULE = new RegExp(
  `(?<closure>off ${DAYS}|${DAYS}off )|(?<months>[A-Z][a-z]{2}-[A-Z][a-z]{2} )?(?<days>${DAYS})?(?<times>${TIMES})`,
  'g',
);
/** In "closed M, Tu-Su 10:00-17:00", nothing marks where the closed days end. */
const AMBIGUOUS_CLOSURE = new RegExp(`off ${DAY}(?:-${DAY})? ${DAYS}${TIMES}`);

/** Converts the groups of a `CLOCK_RANGE` match. "9-5" is ambiguous, so it stays as it is. */
function convertClockRange(range: string, ...groups: (string | undefined)[]): string {
  const [startHour, startMinute, startSuffix, endHour, endMinute, endSuffix] = groups;
  const countMinutes = (hour?: string, minute = '0', suffix?: string): number =>
    (suffix ? Number(hour) % 12 : Number(hour)) * 60 +
    Number(minute) +
    (suffix === 'pm' ? HALF_DAY_MINUTES : 0);
  if (!endSuffix && !(startMinute && endMinute && endHour?.length === 2)) {
    return range;
  }
  const end = countMinutes(endHour, endMinute, endSuffix) % MINUTES_PER_DAY;
  let start = countMinutes(startHour, startMinute, startSuffix ?? endSuffix);
  if (endSuffix && !startSuffix && start >= end) {
    // In "11-2pm", the start is in the other half of the day.
    start += HALF_DAY_MINUTES;
  }
  return `${convertMinutesToTime(start % MINUTES_PER_DAY)}-${end === 0 ? '24:00' : convertMinutesToTime(end)} `;
}

function convertWord(word: string): string {
  const dayNames = DAY_NAMES.filter((name) => name.startsWith(word));
  if (dayNames.length === 1) {
    return capitalizeText(dayNames[0].slice(0, 2));
  }
  return findMonthIndex(word) >= 0
    ? capitalizeText(word.slice(0, 3))
    : (TOKENS_BY_WORD.get(word) ?? word);
}

/** Rewrites days, months and times as OpenStreetMap does, each followed by one space. */
function normalizeHours(text: string): string {
  const tokens = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(last [^)]*\)|last (entry|entrance|admission|orders?)( at)? [\d:]+\s*([ap]m)?/g, '')
    .replace(/\b24 ?(hours|hrs?)\b|24\/7/g, '00:00-24:00')
    .replace(/\s*([-–—~〜]|\bto\b)\s*/g, '-')
    .replace(/\bnoon\b/g, '12pm')
    .replace(/\bmidnight\b/g, '12am')
    .replace(CLOCK_RANGE, convertClockRange)
    .replace(/[a-z]+/g, convertWord);
  return `${tokens} `.replace(/([\s,;.&]|(?<!\d):)+/g, ' ').trimStart();
}

function formatRule(parts: string[]): string {
  return parts
    .filter(Boolean)
    .map((part) => part.trim().replaceAll(' ', ','))
    .join(' ');
}

/**
 * Converts free text, such as "M-Th noon-9PM, closed Su", to OpenStreetMap syntax. Returns undefined
 * unless every word is understood, because a skipped remark could change the meaning.
 */
export function convertListingHours(text: string): string | undefined {
  const clauses = text
    .split(';')
    .map((clause) =>
      normalizeHours(clause).replace(EXCEPTED_DAYS, '$2off $1').replace(TRAILING_DAYS, '$2$1'),
    );
  if (clauses.some((clause) => clause.replace(RULE, '') !== '' || AMBIGUOUS_CLOSURE.test(clause))) {
    return undefined;
  }
  const openRules: string[] = [];
  const closedRules: string[] = [];
  let months = '';
  for (const { groups = {} } of clauses.flatMap((clause) => [...clause.matchAll(RULE)])) {
    months = groups.months ?? months;
    if (groups.times) {
      openRules.push(formatRule([months, groups.days, groups.times]));
    } else {
      closedRules.push(formatRule([groups.closure.replace('off ', ''), 'off']));
    }
  }
  // A later rule overrides an earlier one.
  return openRules.length > 0 ? [...openRules, ...closedRules].join('; ') : undefined;
}
