import type { PlanDay, PlanEvent, TripPlan } from './trip-plan.ts';

export function getNightCount(stay: { nightCount: number | null }): number {
  return stay.nightCount ?? 1;
}

/** Returns, per day index, the stay that covers the night after it. The latest check-in wins. */
export function listNightStays(plan: Pick<TripPlan, 'days'>): (PlanEvent | null)[] {
  const stays = plan.days.map((): PlanEvent | null => null);
  for (const day of plan.days) {
    for (const stay of day.events.filter((event) => event.type === 'lodging')) {
      stays.fill(stay, day.index, day.index + getNightCount(stay));
    }
  }
  return stays;
}

/** Counts the nights from `day` until the next stay, the next destination or the trip's end. */
export function suggestNightCount(plan: TripPlan, day: PlanDay): number {
  const checkOutDay = plan.days
    .slice(day.index + 1)
    .find(
      ({ events, destination }) =>
        destination !== day.destination || events.some(({ type }) => type === 'lodging'),
    );
  return Math.max((checkOutDay?.index ?? plan.days.length - 1) - day.index, 1);
}
