import { buildCreateOp, buildDeleteOp, type TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import type { Op, Todo } from '../schemas/index.ts';
import type { TodoSuggestion } from './todo-suggestions.ts';

export function buildAcceptSuggestionOps(
  state: TripState,
  { todoId, event, dueDate }: TodoSuggestion,
  text: string,
): Op[] {
  return [buildCreateOp(state, 'todo', todoId, { text, dueDate, eventId: event.id })];
}

export function buildDismissSuggestionOps(state: TripState, todoId: string): Op[] {
  return [buildCreateOp(state, 'todoDismissal', createId(), { todoId })];
}

/** A to-do that came from a suggestion is not suggested again. */
export function buildDeleteTodoOps(state: TripState, { id, eventId }: Todo): Op[] {
  const dismissalOps = eventId === null ? [] : buildDismissSuggestionOps(state, id);
  return [buildDeleteOp(state, 'todo', id), ...dismissalOps];
}
