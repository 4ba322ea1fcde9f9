import {
  isOvernightJourney,
  isVisit,
  listBlockingEvents,
  type TimedPlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import { MS_PER_MINUTE } from '../time/index.ts';
import type { OverlapIssue } from './trip-issue.ts';

/** A day on which more events than this start during another has one issue for all of them. */
const MAX_SEPARATE_OVERLAPS = 10;

function createIssue(firstEvent: TimedPlanEvent, secondEvent: TimedPlanEvent): OverlapIssue {
  const eventIds = [firstEvent.id, secondEvent.id];
  const overlapEnd = Math.min(firstEvent.endInstant, secondEvent.endInstant);
  return {
    id: `overlap:${[...eventIds].sort().join(':')}`,
    kind: 'overlap',
    severity: 'warn',
    dayId: secondEvent.dayId,
    date: secondEvent.date,
    eventIds,
    excessMinutes: (overlapEnd - secondEvent.startInstant) / MS_PER_MINUTE,
    firstEvent,
    secondEvent,
  };
}

/** Dinner on a sleeper train, or a day ashore on a cruise, is part of that journey. */
function isOnBoard(event: TimedPlanEvent, journey: TimedPlanEvent): boolean {
  return (
    journey.type === 'transport' &&
    isVisit(event) &&
    event.endInstant <= journey.endInstant &&
    (journey.extraDayCount > 0 || (!event.place && isOvernightJourney(journey)))
  );
}

/** Pairs each event that starts during others with the one of those that ends last. */
function groupOverlapsByDay(events: readonly TimedPlanEvent[]): OverlapIssue[][] {
  const issuesByDayId = new Map<string, OverlapIssue[]>();
  let [latestEvent] = events;
  for (const event of events.slice(1)) {
    if (event.startInstant < latestEvent.endInstant && !isOnBoard(event, latestEvent)) {
      const issues = issuesByDayId.get(event.dayId) ?? [];
      issues.push(createIssue(latestEvent, event));
      issuesByDayId.set(event.dayId, issues);
    }
    latestEvent = event.endInstant > latestEvent.endInstant ? event : latestEvent;
  }
  return [...issuesByDayId.values()];
}

function listEarlierOverlaps(
  events: readonly TimedPlanEvent[],
  event: TimedPlanEvent,
): OverlapIssue[] {
  return events
    .slice(0, events.indexOf(event))
    .filter(({ endInstant }) => event.startInstant < endInstant)
    .map((earlierEvent) => createIssue(earlierEvent, event));
}

function combineIssues(issues: readonly OverlapIssue[]): OverlapIssue {
  return {
    ...issues[0],
    id: `overlap:${issues[0].dayId}`,
    eventIds: [...new Set(issues.flatMap((issue) => issue.eventIds))],
    excessMinutes: issues.reduce((minutes, issue) => minutes + issue.excessMinutes, 0),
  };
}

/** Finds each pair of events in which each starts before the other ends, across days and zones. */
export function findOverlaps(plan: TripPlan): OverlapIssue[] {
  const events = listBlockingEvents(plan);
  return groupOverlapsByDay(events).flatMap((issues) =>
    issues.length > MAX_SEPARATE_OVERLAPS
      ? combineIssues(issues)
      : issues.flatMap(({ secondEvent }) => listEarlierOverlaps(events, secondEvent)),
  );
}
