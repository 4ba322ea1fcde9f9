import { listLiveRecords, type TripState } from '../change-sets/index.ts';
import type { Todo, TripMember } from '../schemas/index.ts';
import { addDaysToDate, type LocalDate } from '../time/index.ts';
import { collectBookedEventIds } from './booked-events.ts';
import { BOOKING_LEAD_DAYS } from './todo-suggestions.ts';

export type DatedTodo = Todo & { dueDate: LocalDate };

const LAST_DATE = '9999-12-31';

function getSortKey({ dueDate, createdAt, id }: Todo): string {
  return (dueDate ?? LAST_DATE) + createdAt + id;
}

/** A to-do to book an event has that event's id. It follows a visit that moves before its due date. */
function limitDueDate(state: TripState, todo: Todo): Todo {
  const event = state.event.get(todo.id);
  const visitDate = event?.isDeleted === false && state.day.get(event.dayId)?.date;
  return visitDate && todo.dueDate && visitDate < todo.dueDate
    ? { ...todo, dueDate: addDaysToDate(visitDate, -BOOKING_LEAD_DAYS) }
    : todo;
}

/** Returns the to-dos by due date, then those without one; oldest first within each. */
export function listTodos(state: TripState): Todo[] {
  return listLiveRecords(state.todo)
    .map((todo) => limitDueDate(state, todo))
    .map((todo) => ({ todo, sortKey: getSortKey(todo) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ todo }) => todo);
}

/** Whether `todo` is to book an event, and so has its id, and that event has a booking or a ticket. */
export function isTodoBooked(state: TripState, todo: Todo): boolean {
  return collectBookedEventIds(state).has(todo.id);
}

export function isTodoDone(state: TripState, todo: Todo): boolean {
  return todo.isDone || isTodoBooked(state, todo);
}

/** A to-do whose assignee has left the trip counts as unassigned. */
export function findAssignee(state: TripState, todo: Todo): TripMember | undefined {
  const member = state.tripMember.get(todo.assigneeMemberId ?? '');
  return member && !member.isDeleted && member.status !== 'removed' ? member : undefined;
}

/** A to-do is everybody's until it has an assignee who has joined the trip. */
function isResponsible(state: TripState, todo: Todo, userId: string): boolean {
  const assignee = findAssignee(state, todo);
  return assignee?.status !== 'active' || assignee.userId === userId;
}

/** Returns, by due date, the open to-dos with a due date for which `userId` is responsible. */
export function listOwnDatedTodos(state: TripState, userId: string): DatedTodo[] {
  return listTodos(state)
    .filter((todo): todo is DatedTodo => todo.dueDate !== null)
    .filter((todo) => !isTodoDone(state, todo) && isResponsible(state, todo, userId));
}
