import type { ScheduledNotification } from '../../src/platform/schedule-services';

/** Android's limit. iOS allows 64. */
const MAX_PENDING_COUNT = 50;

export function isDue(notification: ScheduledNotification): boolean {
  return notification.fireAt <= Date.now();
}

/** Returns `schedule` with `notification` added or replaced. Throws where a phone would fail. */
export function addToSchedule(
  schedule: ScheduledNotification[],
  notification: ScheduledNotification,
): ScheduledNotification[] {
  if (isDue(notification)) {
    throw new RangeError(`fireAt must be in the future, received ${notification.fireAt}`);
  }
  const others = schedule.filter((entry) => entry.id !== notification.id);
  if (others.filter((entry) => !isDue(entry)).length >= MAX_PENDING_COUNT) {
    throw new RangeError(`At most ${MAX_PENDING_COUNT} notifications can be pending`);
  }
  return [...others, notification];
}
