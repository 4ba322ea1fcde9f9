import {
  getEventEnd,
  isTimedEvent,
  listNightStays,
  type PlanDay,
  type PlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import type { DanglingFlightIssue } from './trip-issue.ts';

/** A traveller who lands before this time goes to the stay of the night before. */
const MORNING_START_TIME = '06:00';

/** Finds each flight that ends its day, with no stay to go to and nothing after it where it lands. */
export function findDanglingFlights(plan: TripPlan): DanglingFlightIssue[] {
  const stays = listNightStays(plan);

  function hasPlanAfterLanding(flight: PlanEvent, day: PlanDay): boolean {
    if (!isTimedEvent(flight)) {
      return stays[day.index] !== null;
    }
    const { dayOffset, time } = getEventEnd(flight);
    const landingIndex = day.index + dayOffset;
    if (stays[landingIndex] || (time < MORNING_START_TIME && stays[landingIndex - 1])) {
      return true;
    }
    const landingDayEvents = dayOffset === 0 ? [] : (plan.days[landingIndex]?.events ?? []);
    return landingDayEvents.some((event) =>
      isTimedEvent(event) ? event.startInstant > flight.startInstant : dayOffset > 0,
    );
  }

  return plan.days.flatMap((day) => {
    const event = day.events.at(-1);
    if (event?.type !== 'flight' || hasPlanAfterLanding(event, day)) {
      return [];
    }
    return {
      id: `dangling_flight:${event.id}`,
      kind: 'dangling_flight',
      severity: 'info',
      dayId: day.id,
      date: day.date,
      eventIds: [event.id],
      excessMinutes: 0,
      event,
    };
  });
}
