import {
  findPlannedReturn,
  isTimedEvent,
  listPlanEvents,
  type TimedPlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import { MS_PER_MINUTE, type Instant } from '../time/index.ts';
import {
  limitReminders,
  MAX_SCHEDULED_REMINDERS,
  type ReminderPriority,
} from './limit-reminders.ts';

/** The system refuses a time that passes while the notification is being scheduled. */
export const LATE_REMINDER_DELAY_MS = 10_000;
const MAX_LATE_REMINDER_OFFSET_MS = 60 * MS_PER_MINUTE;

export interface Reminder extends ReminderPriority {
  event: TimedPlanEvent;
}

/**
 * Returns the reminders that a phone needs at `now`: those whose `fireAt` has passed although their
 * event is still ahead, those that `limitReminders` keeps, and the first that it omits.
 */
export function listReminders(plan: TripPlan, defaultOffsetMin: number, now: Instant): Reminder[] {
  const reminders = listPlanEvents(plan)
    .flatMap((event) => [event, findPlannedReturn(plan, event) ?? []].flat())
    .filter(isTimedEvent)
    .filter((event) => event.startInstant > now)
    .map((event) => ({
      event,
      fireAt: event.startInstant - (event.reminderOffsetMin ?? defaultOffsetMin) * MS_PER_MINUTE,
      isBooked: event.booking !== null,
    }));
  const overdue = reminders.filter(({ fireAt }) => fireAt <= now).slice(0, MAX_SCHEDULED_REMINDERS);
  const { kept, renewal } = limitReminders(reminders.filter(({ fireAt }) => fireAt > now));
  return overdue.concat(kept, renewal?.firstOmitted ?? []);
}

/** Returns when a reminder fires that was set after its `fireAt`: an hour before, else at once. */
export function getLateFireAt({ event }: Reminder, now: Instant): Instant {
  return Math.max(event.startInstant - MAX_LATE_REMINDER_OFFSET_MS, now + LATE_REMINDER_DELAY_MS);
}
