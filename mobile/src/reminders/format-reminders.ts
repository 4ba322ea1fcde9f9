import {
  convertToWallClock,
  type Instant,
  type Reminder,
  type ReminderPriority,
  type TodoReminder,
  type TripPlan,
} from '@daybyday/core';
import type { Formatters } from '../format/create-formatters';
import { describeStart } from '../format/describe-start';
import { joinDetails } from '../format/text';
import type { ScheduledNotification } from '../platform/schedule-services';

export interface FormattedReminder extends ReminderPriority {
  content: Omit<ScheduledNotification, 'fireAt' | 'isExact'>;
  /** Replaces `fireAt` if that had passed when this phone first saw the reminder. */
  lateFireAt?: Instant;
}

const MAX_NAMED_TODO_COUNT = 3;

/** Leaves out the confirmation code, because a notification shows on the lock screen. */
export function formatEventReminder(
  tripId: string,
  { event, fireAt, isBooked }: Reminder,
  formatters: Formatters,
): FormattedReminder {
  const { id: eventId, title, date, place } = event;
  const body = joinDetails(
    convertToWallClock(fireAt, event.startZone).date !== date && formatters.formatDayAndDate(date),
    describeStart(event, formatters.formatTime(event.startTime)),
    place?.name !== title && place?.name,
  );
  return {
    fireAt,
    isBooked,
    content: {
      id: `${tripId}:${eventId}${event.isReturn ? ':return' : ''}`,
      tripId,
      eventId,
      title,
      body,
    },
  };
}

export function formatTodoReminder(
  { id: tripId, title: tripTitle }: TripPlan,
  { dueDate, todos, fireAt }: TodoReminder,
): FormattedReminder {
  const texts = todos.slice(0, MAX_NAMED_TODO_COUNT).map(({ text }) => text);
  const wording =
    todos.length === 1
      ? { title: texts[0], body: joinDetails('Due today', tripTitle) }
      : {
          title: joinDetails(`${todos.length} to-dos due today`, tripTitle),
          body: joinDetails(...texts, todos.length > texts.length && '…'),
        };
  return {
    fireAt,
    isBooked: false,
    content: { id: `${tripId}:todos:${dueDate}`, tripId, eventId: null, ...wording },
  };
}
