import {
  isTimedEvent,
  listBlockingEvents,
  listPlanEvents,
  type TimedPlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import type { TravelMode } from '../schemas/index.ts';
import { MS_PER_MINUTE } from '../time/index.ts';
import { estimateTravelMinutes, getFinalPlace, isJourney } from '../travel/index.ts';
import type { TravelGapIssue } from './trip-issue.ts';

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
  const travelMinutes = estimateTravelMinutes(
    getFinalPlace(firstEvent),
    secondEvent.place,
    travelMode,
  );
  // A negative gap is reported as an overlap.
  if (gapMinutes < 0 || gapMinutes >= travelMinutes) {
    return null;
  }
  return {
    id: `travel_gap:${firstEvent.id}:${secondEvent.id}`,
    kind: 'travel_gap',
    severity: 'warn',
    dayId: secondEvent.dayId,
    date: secondEvent.date,
    eventIds: [firstEvent.id, secondEvent.id],
    excessMinutes: travelMinutes - gapMinutes,
    firstEvent,
    secondEvent,
    gapMinutes,
    travelMinutes,
  };
}

/** Finds each event that cannot be reached in time from the event that ends last before it. */
export function findTravelGaps(plan: TripPlan): TravelGapIssue[] {
  const segmentIndexes = mapSegmentIndexByEventId(plan);
  const issues: TravelGapIssue[] = [];
  let previousEvent: TimedPlanEvent | undefined;
  for (const event of listBlockingEvents(plan)) {
    const issue = previousEvent && checkGap(previousEvent, event, plan.travelMode);
    if (issue && segmentIndexes.get(issue.firstEvent.id) === segmentIndexes.get(event.id)) {
      issues.push(issue);
    }
    if (!previousEvent || event.endInstant >= previousEvent.endInstant) {
      previousEvent = event;
    }
  }
  return issues;
}
