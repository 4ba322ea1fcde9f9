import { createId } from '../create-id.ts';
import type { PlanDay, TripPlan } from '../plan/index.ts';
import { createMoveLayout, createSwapLayout, type DayLayout } from '../route/index.ts';
import type { DayMove, ProposalPayload } from './proposal.ts';

function findDays(
  { days }: TripPlan,
  { date, targetDate }: DayMove,
): [PlanDay, PlanDay] | undefined {
  const [day, targetDay] = [date, targetDate].map((dayDate) =>
    days.find((candidate) => candidate.date === dayDate),
  );
  return day && targetDay && day !== targetDay ? [day, targetDay] : undefined;
}

/** Returns undefined unless `dayMove` names two different days of `plan`. */
export function findDayMoveLayout(plan: TripPlan, dayMove: DayMove): DayLayout | undefined {
  const days = findDays(plan, dayMove);
  const createLayout = dayMove.kind === 'swap' ? createSwapLayout : createMoveLayout;
  return days && createLayout(plan, days[0].id, days[1].id);
}

/** Changes whenever an event of either day does. */
export function getEventsKey(plan: TripPlan, dayMove: DayMove): string {
  return (findDays(plan, dayMove) ?? [])
    .map(({ id, events }) => [id, ...events.map((event) => event.revisionId)].join())
    .join(' ');
}

/** Returns undefined unless `dayMove` names two different days of `plan`. */
export function buildDayMovePayload(plan: TripPlan, dayMove: DayMove): ProposalPayload | undefined {
  const [dayNumber, targetNumber] = findDays(plan, dayMove)?.map(({ index }) => index + 1) ?? [];
  if (!dayNumber) {
    return undefined;
  }
  const title =
    dayMove.kind === 'swap'
      ? `Swap Day ${dayNumber} and Day ${targetNumber}`
      : `Move Day ${dayNumber} to Day ${targetNumber}`;
  return {
    eventId: createId(),
    baseRevisionId: null,
    before: null,
    date: dayMove.date,
    event: { title },
    place: null,
    endPlace: null,
    booking: null,
    dayMove: { ...dayMove, eventsKey: getEventsKey(plan, dayMove) },
  };
}
