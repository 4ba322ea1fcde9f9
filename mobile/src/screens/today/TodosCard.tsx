import { isTodoDone, listOwnDatedTodos, listTodos, listTodoSuggestions } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, type ReactElement } from 'react';
import { Card, ListRow } from '../../components';
import { formatCount, joinDetails } from '../../format';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useUser } from '../../hooks/session-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useDeviceDate } from '../../hooks/useDeviceDate';
import { TodoRow } from '../todos/TodoRow';
import { useFocusedValue } from './useFocusedValue';

export interface TodosCardProps {
  tripId: string;
  /** Shows the card only while a to-do is due. */
  isDueOnly?: boolean;
}

const MAX_ROW_COUNT = 5;

/** The user's due and overdue to-dos, below a link to the list. */
export function TodosCard({ tripId, isDueOnly = false }: TodosCardProps): ReactElement | null {
  const navigation = useNavigation();
  const state = useFocusedValue(useTripState(tripId));
  const userId = useUser().id;
  const canEdit = useCanEdit(tripId);
  const today = useDeviceDate();
  const { dueTodos, openCount, suggestionCount } = useMemo(
    () => ({
      dueTodos: listOwnDatedTodos(state, userId).filter(({ dueDate }) => dueDate <= today),
      openCount: listTodos(state).filter((todo) => !isTodoDone(state, todo)).length,
      suggestionCount: canEdit ? listTodoSuggestions(state, today).length : 0,
    }),
    [state, userId, canEdit, today],
  );

  if (isDueOnly ? dueTodos.length === 0 : openCount + suggestionCount === 0) {
    return null;
  }
  return (
    <Card padding="rows">
      <ListRow
        icon={ListChecks}
        title={dueTodos.length > 0 ? `${formatCount(dueTodos.length, 'to-do')} due` : 'To-dos'}
        subtitle={joinDetails(
          openCount > 0 && `${openCount} open`,
          suggestionCount > 0 && `${suggestionCount} suggested`,
        )}
        hasChevron
        onPress={() => navigation.navigate('Todos', { tripId })}
      />
      {dueTodos.slice(0, MAX_ROW_COUNT).map((todo) => (
        <TodoRow key={todo.id} todo={todo} today={today} />
      ))}
    </Card>
  );
}
