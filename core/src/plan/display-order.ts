import { isJourney, isSameRegion } from '../travel/index.ts';
import { isTimedEvent, type PlanDay, type PlanEvent } from './trip-plan.ts';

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

/** Between two timed events, only timed events trade indexes, so untimed ones stay as dropped. */
function moveStay(events: PlanEvent[], stay: PlanEvent, journey: PlanEvent): PlanEvent[] {
  const isAffected = (event: PlanEvent): boolean =>
    isTimedEvent(event) || !isTimedEvent(stay) || !isTimedEvent(journey);
  const affectedEvents = events.filter((event) => event !== stay && isAffected(event));
  affectedEvents.splice(affectedEvents.indexOf(journey) + 1, 0, stay);
  let affectedIndex = 0;
  return events.map((event) => (isAffected(event) ? affectedEvents[affectedIndex++] : event));
}

/**
 * Returns the day's events in the order that the traveller meets them. A check-in time is only the
 * earliest one, so a stay "from 15:00" comes after the 18:00 flight that leads to it.
 */
export function listEventsInDisplayOrder(day: PlanDay): PlanEvent[] {
  let events = [...day.events];
  for (const stay of day.events.filter((event) => event.type === 'lodging')) {
    const journey = findInboundJourney(events, stay);
    events = journey ? moveStay(events, stay, journey) : events;
  }
  return events;
}
