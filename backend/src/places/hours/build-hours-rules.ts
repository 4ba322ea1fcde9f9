import { hoursRulesSchema, type HoursRule } from '@daybyday/core';
import { LRUCache } from 'lru-cache';
import OsmOpeningHours, { type nominatim_object } from 'opening_hours';
import { evaluateOpeningHours } from './evaluate-opening-hours.ts';
import { CLOSED_WEEK, parseWeeklyRule, splitRules } from './parse-weekly-hours.ts';

type DateRanges = NonNullable<HoursRule['dateRanges']>;

interface Calendar {
  /** Dates that differ each year are listed for this year and the next. */
  year: number;
  countryCode: string | null;
}

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const MONTH = `(${MONTHS.join('|')})`;
const ANNUAL_RANGE = String.raw`${MONTH}(?: (\d\d?))?(?:-${MONTH}? ?(\d\d?)??)?`;
const ANNUAL_RULE = new RegExp(
  `^(?:(?<ranges>${ANNUAL_RANGE}(?:,${ANNUAL_RANGE})*):? )?(?<weeklyRule>.+)$`,
);
const SELECTOR_RULE = /^([^:]+) (off|closed|[\d:,-]+)$/;
const DATE_SELECTOR = new RegExp(String.raw`\b(${MONTH}|[PS]H|easter|week)\b|\[`, 'i');

const rulesCache = new LRUCache<string, HoursRule[]>({ max: 20_000 });
const dateRangesCache = new LRUCache<string, DateRanges>({ max: 2_000 });

function formatMonthDay(monthIndex: number, day: number | string): string {
  return [monthIndex + 1, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function formatLocalDate(date: Date): string {
  return `${date.getFullYear()}-${formatMonthDay(date.getMonth(), date.getDate())}`;
}

/** Parses "Apr", "Apr-Sep", "Dec 25", "Dec 24-26" or "Apr 15-Nov 05". */
function parseAnnualRange(range: string): [string, string] {
  const [, firstMonth, firstDay, lastMonth, lastDay] =
    new RegExp(`^${ANNUAL_RANGE}$`).exec(range) ?? [];
  return [
    formatMonthDay(MONTHS.indexOf(firstMonth), firstDay || 1),
    formatMonthDay(
      MONTHS.indexOf(lastMonth || firstMonth),
      lastDay || (!lastMonth && firstDay) || 31,
    ),
  ];
}

function evaluateSelector(selector: string, { year, countryCode }: Calendar): DateRanges {
  const location = { address: { country_code: countryCode?.toLowerCase() } };
  try {
    return new OsmOpeningHours(selector, location as nominatim_object)
      .getOpenIntervals(new Date(year, 0), new Date(year + 2, 0))
      .map(([start, end]) => [
        formatLocalDate(start),
        formatLocalDate(new Date(end.getTime() - 1)),
      ]);
  } catch {
    // The library throws for holidays that it does not know, which leaves the ordinary hours.
    return [];
  }
}

/** Lists the dates of a selector such as "PH", "easter" or "Su[-1]". */
function listSelectorDates(selector: string, calendar: Calendar): DateRanges {
  const cacheKey = `${calendar.year} ${calendar.countryCode} ${selector}`;
  const dateRanges = dateRangesCache.get(cacheKey) ?? evaluateSelector(selector, calendar);
  dateRangesCache.set(cacheKey, dateRanges);
  return dateRanges;
}

function parseRule(rule: string, calendar: Calendar): HoursRule | null {
  const { ranges = '', weeklyRule = '' } = ANNUAL_RULE.exec(rule)?.groups ?? {};
  const weeklyHours = parseWeeklyRule(weeklyRule);
  if (weeklyHours) {
    return {
      dateRanges: ranges ? ranges.split(',').map(parseAnnualRange) : null,
      hours: weeklyHours,
    };
  }
  const [, selector = '', times = ''] = SELECTOR_RULE.exec(rule) ?? [];
  const hours = parseWeeklyRule(times);
  return hours && { dateRanges: listSelectorDates(selector, calendar), hours };
}

/** Splits "Sa,Su,PH 10:00-14:00" into a rule for its weekdays and one for the holidays. */
function splitHolidayRule(rule: string): string[] {
  const weekdayRule = rule.replace(/,PH\b|^PH,/, '');
  return weekdayRule === rule ? [rule] : [weekdayRule, rule.replace(/\S*\bPH\b\S*/, 'PH')];
}

/** For an expression that only the library reads: each month takes the hours of its second week. */
function sampleMonths(expression: string, year: number): HoursRule[] {
  return MONTHS.map((month, monthIndex) => ({
    dateRanges: [parseAnnualRange(month)],
    hours: evaluateOpeningHours(expression, `${year}-${formatMonthDay(monthIndex, 8)}`, null) ?? {},
  }));
}

function convertExpression(expression: string, calendar: Calendar): HoursRule[] {
  const rules = splitRules(expression)
    .flatMap(splitHolidayRule)
    .map((rule) => parseRule(rule, calendar));
  const result = hoursRulesSchema.safeParse([{ dateRanges: null, hours: CLOSED_WEEK }, ...rules]);
  return result.data ?? sampleMonths(expression, calendar.year);
}

/**
 * Converts an OpenStreetMap `opening_hours` expression to rules that the phone evaluates offline.
 * Returns no rule if every week has the same hours.
 */
export function buildHoursRules(expression: string, calendar: Calendar): HoursRule[] {
  if (!DATE_SELECTOR.test(expression)) {
    return [];
  }
  const cacheKey = `${calendar.year} ${calendar.countryCode} ${expression}`;
  const rules = rulesCache.get(cacheKey) ?? convertExpression(expression, calendar);
  rulesCache.set(cacheKey, rules);
  return rules;
}
