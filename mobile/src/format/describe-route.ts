import {
  getEventEnd,
  isJourney,
  isTimedEvent,
  type PlanDay,
  type PlanEvent,
  type TripPlan,
} from '@daybyday/core';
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

function isSpentOnBoard(days: readonly PlanDay[], { index, date }: PlanDay): boolean {
  const endsLater = (event: PlanEvent): boolean =>
    isJourney(event) && isTimedEvent(event) && getEventEnd(event).date > date;
  return days.slice(0, index).some(({ events }) => events.some(endsLater));
}

/**
 * "Kyoto", "Tokyo → Kyoto" on the day of the journey, or "On the way to Kyoto" on a day on board.
 * Empty if the day has no destination.
 */
export function describeDayDestination({ days }: Pick<TripPlan, 'days'>, day: PlanDay): string {
  const { index, destination } = day;
  if (!destination) {
    return '';
  }
  const previousName = days[index - 1]?.destination?.name ?? destination.name;
  if (previousName !== destination.name) {
    return formatRoute([previousName, destination.name]);
  }
  return isSpentOnBoard(days, day) ? `On the way to ${destination.name}` : destination.name;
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
