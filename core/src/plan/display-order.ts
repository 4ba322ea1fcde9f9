import { isJourney, isSameRegion } from '../travel/index.ts';
import { isTimedEvent, type PlanDay, type PlanEvent } from './trip-plan.ts';

type JourneyByStay = ReadonlyMap<PlanEvent, PlanEvent>;

function departsFromOtherRegion(journey: PlanEvent, stay: PlanEvent): boolean {
  if (stay.place && journey.place) {
    return !isSameRegion(journey.place, stay.place);
  }
  return journey.type === 'flight';
}

/** Returns the last journey that leads to `stay`. `laterJourneys` is in reverse order. */
function findInboundJourney(laterJourneys: PlanEvent[], stay: PlanEvent): PlanEvent | undefined {
  const nextJourney = laterJourneys.at(-1);
  const startsAtStay =
    nextJourney?.place && stay.place && !departsFromOtherRegion(nextJourney, stay);
  return startsAtStay
    ? undefined
    : laterJourneys.find((journey) => departsFromOtherRegion(journey, stay));
}

function mapInboundJourneyByStay(events: readonly PlanEvent[]): JourneyByStay {
  const journeyByStay = new Map<PlanEvent, PlanEvent>();
  const laterJourneys: PlanEvent[] = [];
  for (const event of [...events].reverse()) {
    const inboundJourney = event.type === 'lodging' && findInboundJourney(laterJourneys, event);
    if (inboundJourney) {
      journeyByStay.set(event, inboundJourney);
    } else if (isJourney(event)) {
      laterJourneys.push(event);
    }
  }
  return journeyByStay;
}

/** Moves each stay that precedes its journey in `events` to just after it. */
function moveStays(events: readonly PlanEvent[], journeyByStay: JourneyByStay): PlanEvent[] {
  const indexByEvent = new Map(events.map((event, index) => [event, index]));
  return events
    .map((event, index) => {
      const journeyIndex = indexByEvent.get(journeyByStay.get(event) ?? event) ?? index;
      return { event, sortKey: journeyIndex > index ? journeyIndex + 0.5 : index };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ event }) => event);
}

/**
 * Returns the day's events in the order that the traveller meets them. A check-in time is only the
 * earliest one, so a stay "from 15:00" comes after the 18:00 flight that leads to it.
 */
export function listEventsInDisplayOrder({ events }: PlanDay): PlanEvent[] {
  const journeyByStay = mapInboundJourneyByStay(events);
  // Timed events first trade indexes among themselves, so that untimed ones stay as dropped.
  const timedEvents = moveStays(events.filter(isTimedEvent), journeyByStay);
  let timedIndex = 0;
  return moveStays(
    events.map((event) => (isTimedEvent(event) ? timedEvents[timedIndex++] : event)),
    journeyByStay,
  );
}
