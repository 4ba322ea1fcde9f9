import type { Pace } from '../schemas/index.ts';
import { isOvernightJourney } from './nights.ts';
import type { PlanDay } from './trip-plan.ts';

/** A day with more planned minutes than this is overloaded. */
export const PACE_LIMIT_MINUTES: Record<Pace, number> = { relaxed: 420, normal: 600, packed: 780 };

/** Sums the durations of the day's events, timed or not, without stays and overnight journeys. */
export function computePlannedMinutes(day: PlanDay): number {
  return day.events
    .filter((event) => event.type !== 'lodging' && !isOvernightJourney(event))
    .reduce((minutes, event) => minutes + event.durationMin, 0);
}
