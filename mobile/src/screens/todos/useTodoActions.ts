import {
  buildAcceptSuggestionOps,
  buildDeleteTodoOps,
  buildDismissSuggestionOps,
  buildUpdateOps,
  type Todo,
  type TodoSuggestion,
} from '@daybyday/core';
import { useRunAction } from '../../components';
import type { CommitRequest } from '../../database/trip-store';
import { useCommitChangeSet } from '../../hooks/edit-hooks';

/** Each shows a failure in a toast, and never rejects. */
interface TodoActions {
  setTodoDone: (todo: Todo, isDone: boolean) => Promise<void>;
  deleteTodo: (todo: Todo) => Promise<void>;
  acceptSuggestion: (suggestion: TodoSuggestion, text: string) => Promise<void>;
  dismissSuggestion: (suggestion: TodoSuggestion) => Promise<void>;
}

export function useTodoActions(tripId: string): TodoActions {
  const commitChangeSet = useCommitChangeSet(tripId);
  const runAction = useRunAction();
  const runCommit = (request: CommitRequest): Promise<void> =>
    runAction(() => commitChangeSet(request));

  return {
    setTodoDone: ({ id, text }, isDone) =>
      runCommit({
        description: { code: 'todo_checked', name: text, isDone },
        buildOps: (state) => buildUpdateOps(state, 'todo', id, { isDone }),
      }),
    deleteTodo: (todo) =>
      runCommit({
        description: { code: 'todo_deleted', name: todo.text },
        buildOps: (state) => buildDeleteTodoOps(state, todo),
      }),
    acceptSuggestion: (suggestion, text) =>
      runCommit({
        description: { code: 'todo_saved', name: text, isNew: true },
        buildOps: (state) => buildAcceptSuggestionOps(state, suggestion, text),
      }),
    dismissSuggestion: ({ todoId }) =>
      runCommit({
        description: { code: 'suggestion_dismissed' },
        buildOps: (state) => buildDismissSuggestionOps(state, todoId),
      }),
  };
}
