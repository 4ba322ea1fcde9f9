import { getOpeningHours } from '../opening-hours/index.ts';
import {
  computePlannedMinutes,
  getPlanDay,
  isBlockingEvent,
  isTimedEvent,
  isVisit,
  PACE_LIMIT_MINUTES,
  type PlanDay,
  type PlanEvent,
  type TimedPlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import { convertToWallClock, MS_PER_MINUTE, type Instant } from '../time/index.ts';
import { estimateTravelMinutes, getFinalPlace } from '../travel/index.ts';
import type { OverloadedDayIssue, TripIssue } from '../trip-check/index.ts';
import { roundDownStart, roundUpStart } from './compute-start-times.ts';
import { createMove, type EventMove } from './event-moves.ts';
import { convertEventToStop } from './event-stop.ts';
import { scheduleDay } from './schedule-day.ts';
import { shiftEvents } from './shift-events.ts';
import { intersectWindows, listDateWindows, listOpenWindows } from './start-windows.ts';

/** Computes the moves of one possible fix when called; none if it does not apply. */
export type FixCandidate = () => EventMove[];

interface FixContext {
  plan: TripPlan;
  now: Instant;
}

const MAX_DAY_DISTANCE = 3;
/** More added travel than this means that the other day is spent somewhere else. */
const MAX_DETOUR_MINUTES = 120;

/** Starts `event` at `earliestStart` or once `previousEvent` allows, and shifts what follows. */
function shiftEvent(
  plan: TripPlan,
  event: TimedPlanEvent,
  earliestStart: Instant,
  previousEvent?: TimedPlanEvent,
): EventMove[] {
  const dayEvents = getPlanDay(plan, event.dayId).events.filter(isBlockingEvent);
  const otherEvents = dayEvents.filter(({ id }) => id !== event.id && id !== previousEvent?.id);
  const order = [
    ...otherEvents
      .filter((other) => other.startInstant < earliestStart)
      .concat(previousEvent ?? []),
    event,
    ...otherEvents.filter((other) => other.startInstant >= earliestStart),
  ];
  const result = shiftEvents(order, new Map([[event, earliestStart]]), plan.travelMode);
  return result.status === 'scheduled'
    ? result.starts.map((start) => createMove(start.event, { startTime: start.startTime }))
    : [];
}

function moveToFreeSlot({ plan, now }: FixContext, event: PlanEvent, day: PlanDay): EventMove[] {
  const addedMinutes = day.id === event.dayId ? 0 : event.durationMin;
  const isDayFull =
    addedMinutes > 0 && computePlannedMinutes(day) + addedMinutes > PACE_LIMIT_MINUTES[plan.pace];
  if (!isVisit(event) || event.booking || isDayFull) {
    return [];
  }
  const stop = convertEventToStop(event);
  const { date, time } = convertToWallClock(now, event.startZone);
  const earliestStart =
    date === day.date && time > (stop.earliestStart ?? '') ? time : stop.earliestStart;
  const { scheduled, addedTravelMinutes } = scheduleDay(plan, day.index, [
    { ...stop, earliestStart },
  ]);
  if (
    scheduled.length === 0 ||
    (day.id !== event.dayId && addedTravelMinutes > MAX_DETOUR_MINUTES)
  ) {
    return [];
  }
  const startTime = isTimedEvent(event) ? scheduled[0].startTime : null;
  return [createMove(event, { dayId: day.id, date: day.date, startTime })];
}

/** Returns the moves of `event` to the days around its own, nearest first. */
function listOtherDayCandidates(context: FixContext, event: PlanEvent): FixCandidate[] {
  const { plan } = context;
  const { index } = getPlanDay(plan, event.dayId);
  return Array.from({ length: MAX_DAY_DISTANCE }, (_, offset) => offset + 1)
    .flatMap((distance) => [plan.days[index + distance], plan.days[index - distance]])
    .filter(Boolean)
    .map((day) => () => moveToFreeSlot(context, event, day));
}

function listCollisionCandidates(
  context: FixContext,
  first: TimedPlanEvent,
  second: TimedPlanEvent,
): FixCandidate[] {
  const { plan } = context;
  const leadMinutes =
    first.durationMin +
    estimateTravelMinutes(getFinalPlace(first), second.place, plan.travelMode, second.legOverrides);
  const freeSlotCandidates = [second, first].map(
    (event) => () => moveToFreeSlot(context, event, getPlanDay(plan, event.dayId)),
  );
  // Only the search for a free slot leaves time at the airport.
  if (first.type === 'flight' || second.type === 'flight') {
    return freeSlotCandidates;
  }
  return [
    () => shiftEvent(plan, second, second.startInstant, first),
    () =>
      shiftEvent(plan, first, roundDownStart(second.startInstant - leadMinutes * MS_PER_MINUTE)),
    ...freeSlotCandidates,
  ];
}

/** Returns, per period in which the place is open, the start nearest to the current one. */
function listOpenStarts(event: TimedPlanEvent): Instant[] {
  const { date, place, startInstant, startZone, durationMin } = event;
  return intersectWindows(
    listDateWindows(date, startZone),
    listOpenWindows(
      getOpeningHours(place, date) ?? {},
      date,
      place?.timezone ?? startZone,
      durationMin,
    ),
  )
    .map(({ earliest, latest }) =>
      startInstant < earliest ? roundUpStart(earliest) : roundDownStart(latest),
    )
    .sort((first, second) => Math.abs(first - startInstant) - Math.abs(second - startInstant));
}

function listClosedPlaceCandidates(context: FixContext, event: PlanEvent): FixCandidate[] {
  const { plan } = context;
  const shiftCandidates = isTimedEvent(event)
    ? listOpenStarts(event).map((start) => () => shiftEvent(plan, event, start))
    : [];
  return [
    ...shiftCandidates,
    () => moveToFreeSlot(context, event, getPlanDay(plan, event.dayId)),
    ...listOtherDayCandidates(context, event),
  ];
}

/** Moves the shortest visit that is long enough. Meals stay, because every day needs its own. */
function listOverloadCandidates(context: FixContext, issue: OverloadedDayIssue): FixCandidate[] {
  const { plan } = context;
  return getPlanDay(plan, issue.dayId)
    .events.filter((event) => event.type !== 'meal' && event.durationMin >= issue.excessMinutes)
    .sort((first, second) => first.durationMin - second.durationMin)
    .flatMap((event) => listOtherDayCandidates(context, event));
}

/** Returns the possible fixes of `issue`, least disruptive first. They are not yet verified. */
export function listFixCandidates(context: FixContext, issue: TripIssue): FixCandidate[] {
  switch (issue.kind) {
    case 'overlap':
    case 'travel_gap':
      return issue.eventIds.length === 2
        ? listCollisionCandidates(context, issue.firstEvent, issue.secondEvent)
        : [];
    case 'closed_place':
      return listClosedPlaceCandidates(context, issue.event);
    case 'overloaded_day':
      return listOverloadCandidates(context, issue);
    default:
      return [];
  }
}
