import { openingHoursSchema, WEEKDAYS, type OpeningHours, type Weekday } from '@daybyday/core';

const OSM_WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const DAY = `(?:${OSM_WEEKDAYS.join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const WEEKLY_RULE = new RegExp(`^(?:(${DAY_RANGE}(?:,${DAY_RANGE})*) )?(off|closed|[\\d:,-]+)$`);

export const CLOSED_WEEK: OpeningHours = Object.fromEntries(
  WEEKDAYS.map((weekday) => [weekday, 'closed']),
);

/** Expands "Fr-Mo" or "We". */
function listWeekdays(dayRange: string): Weekday[] {
  const [firstIndex, lastIndex = firstIndex] = dayRange
    .split('-')
    .map((day) => OSM_WEEKDAYS.indexOf(day));
  const endIndex = lastIndex + 1 + (lastIndex < firstIndex ? WEEKDAYS.length : 0);
  return [...WEEKDAYS, ...WEEKDAYS].slice(firstIndex, endIndex);
}

/** Returns the hours of the weekdays that a rule such as "Tu-Su 09:00-17:00" or "Mo off" names. */
export function parseWeeklyRule(rule: string): OpeningHours | null {
  const match = WEEKLY_RULE.exec(rule);
  if (!match) {
    return null;
  }
  const [, dayRanges = 'Mo-Su', times] = match;
  const weekdays = dayRanges.split(',').flatMap(listWeekdays);
  return Object.fromEntries(
    weekdays.map((weekday) => [weekday, times === 'off' ? 'closed' : times]),
  );
}

export function splitRules(expression: string): string[] {
  return expression
    .replace(/;\s*$/, '')
    .split(';')
    .map((rule) => rule.trim().replaceAll(', ', ','));
}

/**
 * Parses an expression that has only weekdays and times, as most do, and returns null for any other.
 * The `opening_hours` library takes a millisecond for each, and ends Friday at midnight in
 * "Fr 18:00-02:00; Sa 12:00-02:00", which is not what mappers mean.
 */
export function parseWeeklyHours(expression: string): OpeningHours | null {
  const hours = { ...CLOSED_WEEK };
  for (const rule of splitRules(expression)) {
    const ruleHours = parseWeeklyRule(rule);
    if (!ruleHours) {
      return null;
    }
    Object.assign(hours, ruleHours);
  }
  return openingHoursSchema.safeParse(hours).data ?? null;
}
