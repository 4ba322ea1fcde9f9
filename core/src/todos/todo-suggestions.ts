import { listLiveRecords, type TripState } from '../change-sets/index.ts';
import { deriveId } from '../create-id.ts';
import { getTripPlan, listPlanEvents, type PlanEvent } from '../plan/index.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import { addDaysToDate, type LocalDate } from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import { collectBookedEventIds } from './booked-events.ts';

export const BOOKING_LEAD_DAYS = 14;
/** The deadline's day may end hours earlier at the hotel than on the phone. */
const CANCELLATION_LEAD_DAYS = 1;

export interface TodoSuggestion {
  kind: 'book_ahead' | 'free_cancellation';
  /** The id of the to-do that accepting creates. Every phone derives the same. */
  todoId: string;
  event: PlanEvent;
  /** The date of the visit, or the last date of free cancellation. */
  deadline: LocalDate;
  dueDate: LocalDate;
}

function findSuggestion(event: PlanEvent): TodoSuggestion | undefined {
  const deadline = event.booking?.freeCancellationDate;
  if (deadline) {
    return {
      kind: 'free_cancellation',
      todoId: deriveId(`freeCancellation/${event.id}/${deadline}`),
      event,
      deadline,
      dueDate: addDaysToDate(deadline, -CANCELLATION_LEAD_DAYS),
    };
  }
  if (isJourney(event) || !event.place?.tags.includes('book_ahead')) {
    return undefined;
  }
  return {
    kind: 'book_ahead',
    todoId: event.id,
    event,
    deadline: event.date,
    dueDate: addDaysToDate(event.date, -BOOKING_LEAD_DAYS),
  };
}

/** Cached, because deriving ids again after each tick would take a frame on a long trip. */
const listEventSuggestions = memoizeByIdentity((event: PlanEvent): TodoSuggestion[] => {
  const suggestion = findSuggestion(event);
  return suggestion ? [suggestion] : [];
});

/** Returns, by deadline, the suggestions that nobody has accepted or dismissed. None is due before `today`. */
export function listTodoSuggestions(state: TripState, today: LocalDate): TodoSuggestion[] {
  const bookedEventIds = collectBookedEventIds(state);
  const decidedIds = new Set([
    ...listLiveRecords(state.todo).map(({ id }) => id),
    ...listLiveRecords(state.todoDismissal).map(({ todoId }) => todoId),
  ]);
  return listPlanEvents(getTripPlan(state))
    .flatMap((event) => listEventSuggestions(event))
    .filter(({ kind, event }) => kind !== 'book_ahead' || !bookedEventIds.has(event.id))
    .filter(({ todoId, deadline }) => deadline >= today && !decidedIds.has(todoId))
    .map((suggestion) =>
      suggestion.dueDate < today ? { ...suggestion, dueDate: today } : suggestion,
    )
    .sort((first, second) => Date.parse(first.deadline) - Date.parse(second.deadline));
}
