import { findAssignee, hasCompanions, type LocalDate, type Todo } from '@daybyday/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Checkbox, IconButton, ListRow, SwipeToDelete, type ListRowProps } from '../../components';
import { joinDetails, useFormatters } from '../../format';
import { useOpenTrip } from '../../hooks/open-trip-hooks';
import { useUser } from '../../hooks/session-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { describeAssignee, describeDueDate } from './describe-todo';
import { useTodoActions } from './useTodoActions';

export interface TodoRowProps {
  todo: Todo;
  today: LocalDate;
  /** Without it, the row can only be ticked. */
  onEdit?: () => void;
}

export function TodoRow({ todo, today, onEdit }: TodoRowProps): ReactElement {
  const { tripId, text, dueDate, isDone } = todo;
  const formatters = useFormatters();
  const userId = useUser().id;
  const canEdit = useCanEdit(tripId);
  const { setTodoDone, deleteTodo } = useTodoActions(tripId);
  const assignee = useOpenTrip(
    tripId,
    ({ state }) => hasCompanions(state) && findAssignee(state, todo),
  );
  const isOverdue = !isDone && dueDate !== null && dueDate < today;
  const rowProps: Pick<ListRowProps, 'title' | 'subtitle' | 'tone'> = {
    title: text,
    tone: isOverdue ? 'error' : undefined,
    subtitle: joinDetails(
      dueDate !== null && describeDueDate(dueDate, today, formatters),
      assignee && describeAssignee(assignee, userId),
    ),
  };

  if (!canEdit) {
    return <ListRow {...rowProps} />;
  }
  return (
    <SwipeToDelete key={todo.id} itemName={text} onDelete={onEdit && (() => deleteTodo(todo))}>
      {(accessibilityProps) => (
        <Checkbox
          {...accessibilityProps}
          {...rowProps}
          value={isDone}
          onChange={(value) => setTodoDone(todo, value)}
          action={
            onEdit && (
              <IconButton icon={Pencil} label={`Edit ${text}`} variant="plain" onPress={onEdit} />
            )
          }
        />
      )}
    </SwipeToDelete>
  );
}
