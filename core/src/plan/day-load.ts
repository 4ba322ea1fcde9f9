import type { Pace } from '../schemas/index.ts';
import { isJourney } from '../travel/index.ts';
import { isOvernightJourney } from './nights.ts';
import type { PlanDay, PlanEvent } from './trip-plan.ts';

/** The minutes that a day is planned to hold. */
export const PACE_LIMIT_MINUTES: Record<Pace, number> = { relaxed: 420, normal: 600, packed: 780 };

/** What a day may hold besides its journeys, however long they are. */
const TRAVEL_DAY_VISIT_MINUTES = 180;

function sumDurations(events: readonly PlanEvent[]): number {
  return events
    .filter((event) => event.type !== 'lodging' && !isOvernightJourney(event))
    .reduce((minutes, event) => minutes + event.durationMin, 0);
}

/** Sums the durations of the day's events, timed or not, without stays and overnight journeys. */
export function computePlannedMinutes(day: PlanDay): number {
  return sumDurations(day.events);
}

/** Returns the planned minutes above which `day` is overloaded. Nobody can shorten a flight. */
export function computeDayLimitMinutes(day: PlanDay, pace: Pace): number {
  const journeyMinutes = sumDurations(day.events.filter(isJourney));
  return Math.max(PACE_LIMIT_MINUTES[pace], journeyMinutes + TRAVEL_DAY_VISIT_MINUTES);
}
