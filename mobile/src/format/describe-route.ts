import type { PlanDay, PlanEvent, TripPlan } from '@daybyday/core';
import type { Formatters } from './create-formatters';
import { joinDetails } from './text';

const MAX_LISTED_EVENT_COUNT = 8;

/** "Lisbon" for "Lisbon, Portugal". */
export function getDestinationName(destination: string): string {
  return destination.split(',')[0].trim();
}

export function formatRoute(stopNames: readonly string[]): string {
  return stopNames.join(' → ');
}

/** "Kyoto", or "Tokyo → Kyoto" on the day of the journey. Empty if the day has no destination. */
export function describeDayDestination(
  { days }: Pick<TripPlan, 'days'>,
  { index, destination }: PlanDay,
): string {
  if (!destination) {
    return '';
  }
  const previousName = days[index - 1]?.destination?.name ?? destination.name;
  return formatRoute([...new Set([previousName, destination.name])]);
}

/** Returns a line such as "Flight home · Thu 15 Apr" per event, for the message of a dialog. */
export function listEventLines(events: readonly PlanEvent[], formatters: Formatters): string[] {
  const lines = events.map(({ title, date }) =>
    joinDetails(title, formatters.formatDayAndDate(date)),
  );
  const omittedCount = lines.length - MAX_LISTED_EVENT_COUNT;
  return omittedCount > 1
    ? [...lines.slice(0, MAX_LISTED_EVENT_COUNT), `and ${omittedCount} more`]
    : lines;
}
