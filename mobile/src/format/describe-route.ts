import type { PlanEvent } from '@daybyday/core';
import type { Formatters } from './create-formatters';
import { joinDetails } from './text';

export { describeDayDestination, formatRoute } from '@daybyday/core';

const MAX_LISTED_EVENT_COUNT = 8;

/** "Lisbon" for "Lisbon, Portugal". */
export function getDestinationName(destination: string): string {
  return destination.split(',')[0].trim();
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
