import {
  isTodoDone,
  listTodos,
  listTodoSuggestions,
  type Todo,
  type TodoSuggestion,
  type TripState,
} from '@daybyday/core';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenList,
  SectionHeader,
  SHORT_ROW_PROPS,
} from '../../components';
import { useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useDeviceDate } from '../../hooks/useDeviceDate';
import type { RouteProps } from '../../routes/routes';
import { SuggestionCard } from './SuggestionCard';
import { TodoRow } from './TodoRow';
import { TodoSheet } from './TodoSheet';

type ListItem =
  | { type: 'header'; id: string; count: number }
  | { type: 'todo'; id: string; todo: Todo }
  | { type: 'suggestion'; id: string; suggestion: TodoSuggestion };

function buildListItems(state: TripState, suggestions: TodoSuggestion[]): ListItem[] {
  const todoItems = listTodos(state).map((todo) => ({ type: 'todo' as const, id: todo.id, todo }));
  const itemsByTitle: Record<string, ListItem[]> = {
    'To do': todoItems.filter(({ todo }) => !isTodoDone(state, todo)),
    Suggested: suggestions.map((suggestion) => ({
      type: 'suggestion',
      id: suggestion.todoId,
      suggestion,
    })),
    Done: todoItems.filter(({ todo }) => isTodoDone(state, todo)),
  };
  return Object.entries(itemsByTitle).flatMap(([title, items]): ListItem[] =>
    items.length > 0 ? [{ type: 'header', id: title, count: items.length }, ...items] : [],
  );
}

export function TodosScreen({ route }: RouteProps<'Todos'>): ReactElement {
  const { tripId } = route.params;
  const { title } = useTripPlan(tripId);
  const state = useTripState(tripId);
  const canEdit = useCanEdit(tripId);
  const today = useDeviceDate();
  const [sheetProps, setSheetProps] = useState<{ todo?: Todo } | null>(null);
  const editTodo = useCallback((todo: Todo) => setSheetProps({ todo }), []);
  const items = useMemo(
    () => buildListItems(state, canEdit ? listTodoSuggestions(state, today) : []),
    [state, canEdit, today],
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'header':
        return <SectionHeader title={item.id} detail={String(item.count)} />;
      case 'suggestion':
        return <SuggestionCard suggestion={item.suggestion} />;
      case 'todo':
        return (
          <Card padding="rows">
            <TodoRow todo={item.todo} today={today} onEdit={editTodo} />
          </Card>
        );
    }
  }

  return (
    <Screen
      title="To-dos"
      subtitle={title}
      body="fixed"
      footer={
        canEdit && (
          <Button label="Add to-do" icon={Plus} size="large" onPress={() => setSheetProps({})} />
        )
      }
    >
      <ScreenList
        data={items}
        overrideProps={SHORT_ROW_PROPS}
        keyExtractor={({ type, id }) => `${type}/${id}`}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title="Nothing to do yet"
            message={
              canEdit
                ? 'Add what to book, buy or renew, and get a reminder on its due date.'
                : 'To-dos that your companions add will show here.'
            }
          />
        }
      />
      {sheetProps && (
        <TodoSheet tripId={tripId} {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </Screen>
  );
}
