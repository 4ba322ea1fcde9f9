import type { TripState } from '../change-sets/index.ts';
import type { Todo } from '../schemas/index.ts';
import {
  convertToInstant,
  convertToWallClock,
  type Instant,
  type LocalDate,
} from '../time/index.ts';
import { listOwnDatedTodos } from '../todos/index.ts';
import { MAX_SCHEDULED_REMINDERS } from './limit-reminders.ts';
import { LATE_REMINDER_DELAY_MS } from './list-reminders.ts';

export const TODO_REMINDER_TIME = '09:00';
const LATE_TODO_REMINDER_TIME = '18:00';
/** Today's, which may have fired, those that a phone can hold, and the first that it cannot. */
const MAX_DUE_DATE_COUNT = MAX_SCHEDULED_REMINDERS + 2;

export interface TodoReminder {
  dueDate: LocalDate;
  todos: Todo[];
  fireAt: Instant;
  /** When it fires if it was set after `fireAt`. */
  lateFireAt: Instant;
}

interface TodoReminderOptions {
  userId: string;
  /** The phone's zone, since most to-dos are due before the trip. */
  timezone: string;
  now: Instant;
}

/** Returns one reminder per due date from today on, so that a long list cannot crowd out events. */
export function listTodoReminders(
  state: TripState,
  { userId, timezone, now }: TodoReminderOptions,
): TodoReminder[] {
  const today = convertToWallClock(now, timezone).date;
  const todos = listOwnDatedTodos(state, userId).filter(({ dueDate }) => dueDate >= today);
  const dueDates = Array.from(new Set(todos.map(({ dueDate }) => dueDate)));
  return dueDates.slice(0, MAX_DUE_DATE_COUNT).map((dueDate) => ({
    dueDate,
    todos: todos.filter((todo) => todo.dueDate === dueDate),
    fireAt: convertToInstant(dueDate, TODO_REMINDER_TIME, timezone),
    lateFireAt: Math.max(
      convertToInstant(dueDate, LATE_TODO_REMINDER_TIME, timezone),
      now + LATE_REMINDER_DELAY_MS,
    ),
  }));
}
