import {
  findAssignee,
  hasCompanions,
  isTodoBooked,
  type LocalDate,
  type Todo,
} from '@daybyday/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import {
  Checkbox,
  IconButton,
  ListRow,
  SwipeToDelete,
  useShowToast,
  type ListRowProps,
} from '../../components';
import { joinDetails, useFormatters } from '../../format';
import { useOpenTrip } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useParticipants } from '../../hooks/useParticipants';
import { describeDueDate } from './describe-todo';
import { useTodoActions } from './useTodoActions';

export interface TodoRowProps {
  todo: Todo;
  today: LocalDate;
  /** Without it, the row can only be ticked. */
  onEdit?: (todo: Todo) => void;
}

export const TodoRow = memo(function TodoRow({ todo, today, onEdit }: TodoRowProps): ReactElement {
  const { tripId, text, dueDate } = todo;
  const formatters = useFormatters();
  const { getLabel } = useParticipants(tripId);
  const showToast = useShowToast();
  const canEdit = useCanEdit(tripId);
  const { setTodoDone, deleteTodo } = useTodoActions(tripId);
  const assignee = useOpenTrip(
    tripId,
    ({ state }) => hasCompanions(state) && findAssignee(state, todo),
  );
  const isBooked = useOpenTrip(tripId, ({ state }) => isTodoBooked(state, todo));
  const isDone = todo.isDone || isBooked;
  const isOverdue = !isDone && dueDate !== null && dueDate < today;
  const rowProps: Pick<ListRowProps, 'title' | 'subtitle' | 'tone'> = {
    title: text,
    tone: isOverdue ? 'error' : undefined,
    subtitle: joinDetails(
      isBooked ? 'Booked' : dueDate !== null && describeDueDate(dueDate, today, formatters),
      assignee && getLabel(assignee.id),
    ),
  };

  function changeIsDone(value: boolean): void {
    if (isBooked) {
      showToast({ message: 'This stays ticked while its event has a booking or a ticket.' });
    } else {
      setTodoDone(todo, value);
    }
  }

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
          onChange={changeIsDone}
          action={
            onEdit && (
              <IconButton
                icon={Pencil}
                label={`Edit ${text}`}
                variant="plain"
                onPress={() => onEdit(todo)}
              />
            )
          }
        />
      )}
    </SwipeToDelete>
  );
});
