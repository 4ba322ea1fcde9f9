import { openingHoursSchema, WEEKDAYS, type OpeningHours, type Weekday } from '@daybyday/core';

const OSM_WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const DAY = `(?:${OSM_WEEKDAYS.join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const WEEKLY_RULE = new RegExp(`^(?:(${DAY_RANGE}(?:,${DAY_RANGE})*) )?(off|closed|[\\d:,-]+)$`);

/** Expands "Fr-Mo" or "We". */
function listWeekdays(dayRange: string): Weekday[] {
  const [firstIndex, lastIndex = firstIndex] = dayRange
    .split('-')
    .map((day) => OSM_WEEKDAYS.indexOf(day));
  const endIndex = lastIndex + 1 + (lastIndex < firstIndex ? WEEKDAYS.length : 0);
  return [...WEEKDAYS, ...WEEKDAYS].slice(firstIndex, endIndex);
}

/**
 * Parses an expression that has only weekdays and times, as most do, and returns null for any other.
 * The `opening_hours` library takes a millisecond for each, and ends Friday at midnight in
 * "Fr 18:00-02:00; Sa 12:00-02:00", which is not what mappers mean.
 */
export function parseWeeklyHours(expression: string): OpeningHours | null {
  const hours: OpeningHours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 'closed']));
  for (const rule of expression.replace(/;\s*$/, '').split(';')) {
    const match = WEEKLY_RULE.exec(rule.trim().replaceAll(', ', ','));
    if (!match) {
      return null;
    }
    const [, dayRanges = 'Mo-Su', times] = match;
    for (const weekday of dayRanges.split(',').flatMap(listWeekdays)) {
      hours[weekday] = times === 'off' ? 'closed' : times;
    }
  }
  return openingHoursSchema.safeParse(hours).data ?? null;
}
