import { isJourney, isSameRegion } from '../travel/index.ts';
import type { PlanDay, PlanEvent } from './trip-plan.ts';

function departsFromOtherRegion(journey: PlanEvent, stay: PlanEvent): boolean {
  if (stay.place && journey.place) {
    return !isSameRegion(journey.place, stay.place);
  }
  return journey.type === 'flight';
}

/** Returns the last of the journeys after `stay` that the traveller needs in order to reach it. */
function findInboundJourney(events: readonly PlanEvent[], stay: PlanEvent): PlanEvent | undefined {
  const journeys = events.slice(events.indexOf(stay)).filter(isJourney);
  const inboundJourneys = journeys.filter((journey) => departsFromOtherRegion(journey, stay));
  const startsAtStay = journeys[0]?.place && stay.place && journeys[0] !== inboundJourneys[0];
  return startsAtStay ? undefined : inboundJourneys.at(-1);
}

/**
 * Returns the day's events in the order that the traveller meets them. A check-in time is only the
 * earliest one, so a stay "from 15:00" comes after the 18:00 flight that leads to it.
 */
export function listEventsInDisplayOrder(day: PlanDay): PlanEvent[] {
  const events = [...day.events];
  for (const stay of day.events.filter((event) => event.type === 'lodging')) {
    const journey = findInboundJourney(events, stay);
    if (journey) {
      events.splice(events.indexOf(stay), 1);
      events.splice(events.indexOf(journey) + 1, 0, stay);
    }
  }
  return events;
}
