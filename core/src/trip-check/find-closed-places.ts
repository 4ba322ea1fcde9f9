import { findClosure, getOpeningHours, type Visit } from '../opening-hours/index.ts';
import {
  isTimedEvent,
  isVisit,
  listPlanEvents,
  type PlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import { convertToWallClock } from '../time/index.ts';
import type { ClosedPlaceIssue } from './trip-issue.ts';

function convertToVisit(event: PlanEvent): Visit {
  const timezone = event.place?.timezone ?? event.startZone;
  const { date, time } =
    isTimedEvent(event) && timezone !== event.startZone
      ? convertToWallClock(event.startInstant, timezone)
      : { date: event.date, time: event.startTime };
  return { date, startTime: time, durationMin: event.durationMin, timezone };
}

function checkEvent(event: PlanEvent): ClosedPlaceIssue[] {
  const { place } = event;
  if (!place || !isVisit(event)) {
    return [];
  }
  const visit = convertToVisit(event);
  const openingHours = getOpeningHours(place, visit.date);
  const closure = openingHours && findClosure(openingHours, visit);
  if (!closure) {
    return [];
  }
  return [
    {
      id: `closed_place:${event.id}:${event.dayId}`,
      kind: 'closed_place',
      severity: 'warn',
      dayId: event.dayId,
      date: event.date,
      eventIds: [event.id],
      excessMinutes: closure.excessMinutes,
      event,
      placeName: place.name,
      closure,
    },
  ];
}

/** The result depends on the event alone, so a check after an edit parses only the changed events. */
const getEventIssues = memoizeByIdentity(checkEvent);

/** Finds each visit that is not wholly inside its place's opening hours. */
export function findClosedPlaces(plan: TripPlan): ClosedPlaceIssue[] {
  return listPlanEvents(plan).flatMap(getEventIssues);
}
