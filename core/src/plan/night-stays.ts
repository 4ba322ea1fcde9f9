import type { PlanEvent, TripPlan } from './trip-plan.ts';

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
