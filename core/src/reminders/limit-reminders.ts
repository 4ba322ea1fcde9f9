import { MS_PER_MINUTE, type Instant } from '../time/index.ts';

/** Android holds 50 pending notifications per app, and iOS 64. The renewal takes one more. */
export const MAX_SCHEDULED_REMINDERS = 48;
/** This many of the nearest reminders are kept, however many bookings lie ahead. */
const NEAREST_REMINDER_COUNT = 24;

export interface ReminderPriority {
  fireAt: Instant;
  isBooked: boolean;
}

export interface LimitedReminders<R> {
  /** In the order in which they fire. */
  kept: R[];
  /** When to ask the user to open the app, so that `firstOmitted` gets scheduled. */
  renewal: { fireAt: Instant; firstOmitted: R } | null;
}

/** Keeps as many as a phone can hold: the nearest, then those of bookings, then the next nearest. */
export function limitReminders<R extends ReminderPriority>(
  reminders: readonly R[],
): LimitedReminders<R> {
  const sorted = [...reminders].sort((first, second) => first.fireAt - second.fireAt);
  const prioritized = new Set([
    ...sorted.slice(0, NEAREST_REMINDER_COUNT),
    ...sorted.filter(({ isBooked }) => isBooked),
    ...sorted,
  ]);
  const kept = new Set([...prioritized].slice(0, MAX_SCHEDULED_REMINDERS));
  const omittedIndex = sorted.findIndex((reminder) => !kept.has(reminder));
  if (omittedIndex === -1) {
    return { kept: sorted, renewal: null };
  }
  // Just after another reminder, the user is awake and has the phone at hand.
  const firstOmitted = sorted[omittedIndex];
  const fireAt = Math.min(sorted[omittedIndex - 1].fireAt + MS_PER_MINUTE, firstOmitted.fireAt);
  return {
    kept: sorted.filter((reminder) => kept.has(reminder)),
    renewal: { fireAt, firstOmitted },
  };
}
