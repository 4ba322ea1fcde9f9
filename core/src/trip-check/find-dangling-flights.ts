import {
  getEventEnd,
  isLongJourney,
  isTimedEvent,
  listNightStays,
  listPlanEvents,
  type PlanDay,
  type PlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import { isInRegion } from '../plan/long-journeys.ts';
import type { DanglingFlightIssue } from './trip-issue.ts';

/** A traveller who lands before this time goes to the stay of the night before. */
const MORNING_START_TIME = '06:00';

/** Returns the last long journey if it ends where the first began, so that it is known to lead home. */
function findReturnJourney(plan: TripPlan): PlanEvent | undefined {
  const [firstJourney, ...laterJourneys] = listPlanEvents(plan).filter(isLongJourney);
  const lastJourney = laterJourneys.at(-1);
  return lastJourney && isInRegion(lastJourney.endPlace, firstJourney.place)
    ? lastJourney
    : undefined;
}

function departsBeforeMorning(event: PlanEvent): boolean {
  return isLongJourney(event) && isTimedEvent(event) && event.startTime < MORNING_START_TIME;
}

/** Finds each flight that ends its day, with no stay to go to and nothing after it where it lands. */
export function findDanglingFlights(plan: TripPlan): DanglingFlightIssue[] {
  const stays = listNightStays(plan);
  const returnJourney = findReturnJourney(plan);

  function hasPlanAfterLanding(flight: PlanEvent, day: PlanDay): boolean {
    if (!isTimedEvent(flight)) {
      return stays[day.index] !== null;
    }
    const { dayOffset, time } = getEventEnd(flight);
    const landingIndex = day.index + dayOffset;
    if (stays[landingIndex] || (time < MORNING_START_TIME && stays[landingIndex - 1])) {
      return true;
    }
    if (
      plan.days[landingIndex + 1]?.events.some(
        (event) => event !== flight && departsBeforeMorning(event),
      )
    ) {
      return true;
    }
    const landingDayEvents = dayOffset === 0 ? [] : (plan.days[landingIndex]?.events ?? []);
    return landingDayEvents.some((event) =>
      isTimedEvent(event) ? event.startInstant > flight.startInstant : dayOffset > 0,
    );
  }

  return plan.days.flatMap((day) => {
    const event = day.events.at(-1);
    if (event?.type !== 'flight' || event === returnJourney || hasPlanAfterLanding(event, day)) {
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
