import { isTimedEvent, listPlanEvents, type TimedPlanEvent, type TripPlan } from '../plan/index.ts';
import { MS_PER_MINUTE, type Instant } from '../time/index.ts';

/** Android holds 50 pending notifications per app, and iOS 64. */
const MAX_SCHEDULED_REMINDERS = 48;

export interface ReminderPriority {
  fireAt: Instant;
  isBooked: boolean;
}

export interface Reminder extends ReminderPriority {
  event: TimedPlanEvent;
}

/** Returns as many of `reminders` as a phone can hold: those of booked events, then the nearest. */
export function limitReminders<R extends ReminderPriority>(reminders: readonly R[]): R[] {
  return [...reminders]
    .sort(
      (first, second) =>
        Number(second.isBooked) - Number(first.isBooked) || first.fireAt - second.fireAt,
    )
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

/** Returns the reminders of `plan` that fire after `now`, limited by `limitReminders`. */
export function listReminders(plan: TripPlan, defaultOffsetMin: number, now: Instant): Reminder[] {
  const reminders = listPlanEvents(plan)
    .filter(isTimedEvent)
    .map((event) => ({
      event,
      fireAt: event.startInstant - (event.reminderOffsetMin ?? defaultOffsetMin) * MS_PER_MINUTE,
      isBooked: event.booking !== null,
    }));
  return limitReminders(reminders.filter(({ fireAt }) => fireAt > now));
}
