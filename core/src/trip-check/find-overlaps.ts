import { listBlockingEvents, type TimedPlanEvent, type TripPlan } from '../plan/index.ts';
import { MS_PER_MINUTE } from '../time/index.ts';
import type { OverlapIssue } from './trip-issue.ts';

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

/** Finds each pair of events in which each starts before the other ends, across days and zones. */
export function findOverlaps(plan: TripPlan): OverlapIssue[] {
  const events = listBlockingEvents(plan);
  const issues: OverlapIssue[] = [];
  events.forEach((event, index) => {
    let laterIndex = index + 1;
    while (laterIndex < events.length && events[laterIndex].startInstant < event.endInstant) {
      issues.push(createIssue(event, events[laterIndex]));
      laterIndex++;
    }
  });
  return issues;
}
