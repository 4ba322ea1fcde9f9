import {
  scheduleDay,
  type DayLimits,
  type LocalDate,
  type LocalTime,
  type PlanDay,
  type Stop,
  type TripPlan,
  type UnscheduledReason,
} from '@daybyday/core';

export type SlotResult =
  | { status: 'found'; date: LocalDate; startTime: LocalTime; timezone: string }
  /** `date` is the first day that was tried, and `reason` applies to it. */
  | { status: 'none'; date: LocalDate; reason: UnscheduledReason };

/** Returns a start that raises no issue on the first of `days` that has one. */
export function findSlot(
  plan: TripPlan,
  days: readonly PlanDay[],
  stop: Stop,
  limits?: DayLimits,
): SlotResult {
  const results = days.map(({ index, date }): SlotResult => {
    const { scheduled, unscheduled } = scheduleDay(plan, index, [stop], limits);
    if (scheduled.length === 0) {
      return { status: 'none', date, reason: unscheduled[0].reason };
    }
    const [{ startTime, timezone }] = scheduled;
    return { status: 'found', date, startTime, timezone };
  });
  return results.find(({ status }) => status === 'found') ?? results[0];
}
