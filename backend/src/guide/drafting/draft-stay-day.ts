import {
  AIRPORT_BUFFER_MINUTES,
  DEFAULT_DAY_START,
  estimateTravelMinutes,
  getEventEnd,
  isLongJourney,
  listBlockingEvents,
  MS_PER_MINUTE,
  shiftTime,
  UNKNOWN_TRANSFER_MINUTES,
  type LocalTime,
  type TimedPlanEvent,
  type TravelMode,
} from '@daybyday/core';
import { isSight, type Candidate } from '../planning/candidate.ts';
import { computeNearestMinutes, type Area } from './area.ts';
import type { DayDrafter } from './day-drafter.ts';
import type { Segment } from './plan-segment.ts';
import { getBufferMinutes } from './transfers.ts';
import { filterWholeVisits, isMajorSight } from './visits.ts';

const CHECK_IN_MINUTES = 30;
const LATEST_READY_TIME = '20:45';
const LONG_FLIGHT_MINUTES = 6 * 60;
const JET_LAG_BUDGET = { minutes: 150, maxMinutes: 150, count: 2 };
const MAX_JET_LAG_VISIT_MINUTES = 90;
const MAX_APPROACH_MINUTES_AFTER_ARRIVAL = 40;
const MIN_DISTANT_VISIT_MINUTES = 60;

export interface Arrival {
  /** When the luggage is at the hotel. */
  readyTime: LocalTime;
  isAfterLongFlight: boolean;
}

/** For a traveller who says only when they land. */
export function createStatedArrival(time: LocalTime): Arrival {
  const minutes = AIRPORT_BUFFER_MINUTES.after + UNKNOWN_TRANSFER_MINUTES + CHECK_IN_MINUTES;
  return { readyTime: shiftTime(time, minutes), isAfterLongFlight: false };
}

function isLongFlight({ type, startInstant, endInstant }: TimedPlanEvent): boolean {
  return type === 'flight' && endInstant - startInstant >= LONG_FLIGHT_MINUTES * MS_PER_MINUTE;
}

export function createArrival(
  journey: TimedPlanEvent,
  drafter: DayDrafter,
  { center }: Area,
): Arrival {
  const transferMinutes = journey.endPlace
    ? estimateTravelMinutes(journey.endPlace, center, drafter.plan.travelMode)
    : UNKNOWN_TRANSFER_MINUTES;
  const bufferMinutes = getBufferMinutes(journey.type).after;
  return {
    readyTime: shiftTime(
      getEventEnd(journey).time,
      bufferMinutes + transferMinutes + CHECK_IN_MINUTES,
    ),
    isAfterLongFlight: listBlockingEvents(drafter.plan).some(
      (event) =>
        isLongFlight(event) &&
        getEventEnd(event).date === drafter.day.date &&
        event.endInstant <= journey.endInstant,
    ),
  };
}

/** Returns the last long journey that ends on the day and nearer to the area than it starts. */
export function findArrival(drafter: DayDrafter, area: Area): Arrival | undefined {
  const { plan, day } = drafter;
  const getMinutes = (place: TimedPlanEvent['place']): number =>
    place ? computeNearestMinutes(place, [area.center], plan.travelMode) : LONG_FLIGHT_MINUTES / 2;
  const isInbound = ({ place, endPlace }: TimedPlanEvent): boolean =>
    place || endPlace ? getMinutes(endPlace) < getMinutes(place) : day.index < plan.days.length - 1;
  const journey = listBlockingEvents(plan).findLast(
    (event) => isLongJourney(event) && getEventEnd(event).date === day.date && isInbound(event),
  );
  return journey && createArrival(journey, drafter, area);
}

/** On a short stay, a long major visit or a group is worth twice the way. */
function suitsArrival(
  place: Candidate,
  area: Area,
  arrival: Arrival,
  travelMode: TravelMode,
): boolean {
  const isWorthWay =
    place.placeGroupId || (isMajorSight(place) && place.visitMinutes >= MIN_DISTANT_VISIT_MINUTES);
  const factor = area.remainingDayCount <= 2 && isWorthWay ? 2 : 1;
  const isDemanding =
    place.visitMinutes > MAX_JET_LAG_VISIT_MINUTES || place.tags.includes('book_ahead');
  return (
    computeNearestMinutes(place, [area.center], travelMode) <=
      MAX_APPROACH_MINUTES_AFTER_ARRIVAL * factor && !(arrival.isAfterLongFlight && isDemanding)
  );
}

/** Plans a day in one area. After an arrival it starts at the hotel and stays near it. */
export async function draftStayDay(
  drafter: DayDrafter,
  area: Area,
  arrival?: Arrival,
  segment: Segment = {},
): Promise<void> {
  const earliestStart = [
    arrival?.readyTime ?? '',
    segment.earliestStart ?? '',
    area.preferences.earliestStart ?? DEFAULT_DAY_START,
  ].sort()[2];
  if (earliestStart > LATEST_READY_TIME || earliestStart >= (segment.latestEnd ?? '24:00')) {
    return;
  }
  const candidates = filterWholeVisits(
    area.candidates,
    (place) =>
      !arrival || !isSight(place) || suitsArrival(place, area, arrival, drafter.plan.travelMode),
  );
  const budget = arrival?.isAfterLongFlight ? JET_LAG_BUDGET : segment.budget;
  const planner = await drafter.planSegment(
    { ...area, candidates },
    { ...segment, earliestStart, budget },
  );
  // An otherwise empty day gets no cards that only say "Lunch" and "Dinner".
  if (planner.listPlaces().length > 0 || drafter.day.events.length > 0) {
    drafter.addSegment(planner);
  }
}
