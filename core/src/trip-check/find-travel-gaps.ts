import {
  isTimedEvent,
  listBlockingEvents,
  listPlanEvents,
  type TimedPlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import type { TravelMode } from '../schemas/index.ts';
import { MS_PER_MINUTE } from '../time/index.ts';
import { changesLocation, findLeg, getFinalPlace, isJourney } from '../travel/index.ts';
import type { TravelGapIssue } from './trip-issue.ts';

/** The shortest connection that airlines sell. */
const MIN_BOARDING_MINUTES = 30;
/** A visit this near to the flight's place is at the airport, and may be its check-in. */
const AIRPORT_RADIUS_M = 3_000;

/** Splits the plan into segments at each untimed journey, across which no estimate is valid. */
function mapSegmentIndexByEventId(plan: TripPlan): Map<string, number> {
  const segmentIndexByEventId = new Map<string, number>();
  let segmentIndex = 0;
  for (const event of listPlanEvents(plan)) {
    if (isJourney(event) && !isTimedEvent(event)) {
      segmentIndex++;
    }
    segmentIndexByEventId.set(event.id, segmentIndex);
  }
  return segmentIndexByEventId;
}

function checkGap(
  firstEvent: TimedPlanEvent,
  secondEvent: TimedPlanEvent,
  travelMode: TravelMode,
): TravelGapIssue | null {
  const gapMinutes = (secondEvent.startInstant - firstEvent.endInstant) / MS_PER_MINUTE;
  const { minutes: travelMinutes = 0, distanceM = 0 } =
    findLeg(getFinalPlace(firstEvent), secondEvent, travelMode) ?? {};
  const needsBoardingTime =
    secondEvent.type === 'flight' && (isJourney(firstEvent) || distanceM > AIRPORT_RADIUS_M);
  const boardingMinutes = needsBoardingTime ? MIN_BOARDING_MINUTES : 0;
  const excessMinutes = travelMinutes + boardingMinutes - gapMinutes;
  // A negative gap is reported as an overlap.
  if (gapMinutes < 0 || excessMinutes <= 0) {
    return null;
  }
  return {
    id: `travel_gap:${firstEvent.id}:${secondEvent.id}`,
    kind: 'travel_gap',
    severity: 'warn',
    dayId: secondEvent.dayId,
    date: secondEvent.date,
    eventIds: [firstEvent.id, secondEvent.id],
    excessMinutes,
    firstEvent,
    secondEvent,
    gapMinutes,
    travelMinutes,
    boardingMinutes,
  };
}

/**
 * Finds each event that cannot be reached in time from the last known place. Visits without a place
 * may happen on the way, so their time counts as part of the gap.
 */
export function findTravelGaps(plan: TripPlan): TravelGapIssue[] {
  const segmentIndexes = mapSegmentIndexByEventId(plan);
  const issues: TravelGapIssue[] = [];
  let origin: TimedPlanEvent | undefined;
  for (const event of listBlockingEvents(plan).filter(changesLocation)) {
    const issue = origin && checkGap(origin, event, plan.travelMode);
    if (issue && segmentIndexes.get(issue.firstEvent.id) === segmentIndexes.get(event.id)) {
      issues.push(issue);
    }
    if (!origin || event.endInstant >= origin.endInstant) {
      origin = event;
    }
  }
  return issues;
}
