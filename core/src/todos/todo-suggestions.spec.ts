import { describe, expect, it } from 'vitest';
import {
  buildTripState,
  commitOps,
  COMPANION,
  tryUndo,
  type EventInput,
} from '../../test/build-trip.ts';
import { listAcceptedOps } from '../../test/plan-summary.ts';
import { buildCreateOp, buildUpdateOps, listLiveRecords } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { buildDateChangeOps } from '../trip-dates/index.ts';
import { listOwnDatedTodos } from './todo-list.ts';
import {
  buildAcceptSuggestionOps,
  buildDeleteTodoOps,
  buildDismissSuggestionOps,
} from './todo-ops.ts';
import { listTodoSuggestions } from './todo-suggestions.ts';

const TODAY = '2027-05-01';
/** On 3 June. */
const PALACE: EventInput = { id: createId(), place: { name: 'Palace', tags: ['book_ahead'] } };
const HOTEL: EventInput = { type: 'lodging', booking: { freeCancellationDate: '2027-05-28' } };

const STATE = buildTripState({ events: [PALACE] });
const [SUGGESTION] = listTodoSuggestions(STATE, TODAY);
const ACCEPT_OPS = buildAcceptSuggestionOps(STATE, SUGGESTION, 'Book Palace');

function listSuggestionsFor(event: EventInput, today = TODAY) {
  return listTodoSuggestions(buildTripState({ events: [event] }), today);
}

describe('listTodoSuggestions', () => {
  it('suggests booking a place tagged book_ahead two weeks before the visit', () => {
    expect(SUGGESTION).toMatchObject({ kind: 'book_ahead', dueDate: '2027-05-20' });
  });

  it('suggests a decision on the day before free cancellation ends', () => {
    expect(listSuggestionsFor(HOTEL)).toMatchObject([
      { kind: 'free_cancellation', dueDate: '2027-05-27' },
    ]);
  });

  it('gives no due date in the past', () => {
    expect(listSuggestionsFor(PALACE, '2027-06-01')).toMatchObject([{ dueDate: '2027-06-01' }]);
  });

  it.each<[string, EventInput, string]>([
    ['a place without the tag', { place: {} }, TODAY],
    ['a booked visit', { ...PALACE, booking: {} }, TODAY],
    ['a journey that leaves from the place', { ...PALACE, type: 'transport' }, TODAY],
    ['a past visit', PALACE, '2027-06-04'],
    ['a past cancellation deadline', HOTEL, '2027-05-29'],
  ])('suggests nothing for %s', (_name, event, today) => {
    expect(listSuggestionsFor(event, today)).toEqual([]);
  });

  it('suggests nothing for a visit with a ticket', () => {
    const ticketOp = buildCreateOp(STATE, 'attachment', createId(), { eventId: PALACE.id });

    expect(listTodoSuggestions(commitOps(STATE, [ticketOp]).state, TODAY)).toEqual([]);
  });

  it('suggests a dismissed cancellation again when its deadline changes', () => {
    const hotelState = buildTripState({ events: [HOTEL] });
    const [{ todoId, event }] = listTodoSuggestions(hotelState, TODAY);

    const { state } = commitOps(hotelState, [
      ...buildDismissSuggestionOps(hotelState, todoId),
      ...buildUpdateOps(hotelState, 'booking', event.booking.id, {
        freeCancellationDate: '2027-05-10',
      }),
    ]);

    expect(listTodoSuggestions(state, TODAY)).toMatchObject([{ deadline: '2027-05-10' }]);
  });
});

describe('a suggestion', () => {
  it('goes when it is accepted', () => {
    expect(listTodoSuggestions(commitOps(STATE, ACCEPT_OPS).state, TODAY)).toEqual([]);
  });

  it('goes when it is dismissed', () => {
    const { state } = commitOps(STATE, buildDismissSuggestionOps(STATE, SUGGESTION.todoId));

    expect(listTodoSuggestions(state, TODAY)).toEqual([]);
  });

  it.each([PALACE, HOTEL])('gives one to-do when two offline phones accept it', (event) => {
    const baseState = buildTripState({ events: [event] });
    const [firstOps, secondOps] = [TODAY, '2027-05-25'].map((today) =>
      buildAcceptSuggestionOps(baseState, listTodoSuggestions(baseState, today)[0], 'Decide'),
    );

    const { state } = commitOps(commitOps(baseState, firstOps).state, secondOps, {
      author: COMPANION,
    });

    expect(state.todo.size).toBe(1);
  });

  it.each(['booking', 'attachment'] as const)(
    'is no longer due once its event has a %s',
    (entity) => {
      const acceptedState = commitOps(STATE, ACCEPT_OPS).state;
      expect(listOwnDatedTodos(acceptedState, COMPANION.id)).toHaveLength(1);

      const { state } = commitOps(acceptedState, [
        buildCreateOp(STATE, entity, createId(), { eventId: PALACE.id }),
      ]);

      expect(listOwnDatedTodos(state, COMPANION.id)).toEqual([]);
    },
  );

  it('is still due before its visit when the trip moves a month earlier', () => {
    const acceptedState = commitOps(STATE, ACCEPT_OPS).state;
    const change = { startDate: '2027-05-03', endDate: '2027-05-05', mode: 'move_plan' } as const;

    const { state } = commitOps(
      acceptedState,
      listAcceptedOps(buildDateChangeOps(acceptedState, change)),
    );

    expect(listOwnDatedTodos(state, COMPANION.id)).toMatchObject([{ dueDate: '2027-04-19' }]);
  });

  it('returns when accepting it is undone', () => {
    const commit = commitOps(STATE, ACCEPT_OPS);

    expect(listTodoSuggestions(tryUndo(commit.state, commit).state, TODAY)).toHaveLength(1);
  });

  it('does not return when its to-do is deleted', () => {
    const acceptedState = commitOps(STATE, ACCEPT_OPS).state;
    const [todo] = listLiveRecords(acceptedState.todo);

    const { state } = commitOps(acceptedState, buildDeleteTodoOps(acceptedState, todo));

    expect(listTodoSuggestions(state, TODAY)).toEqual([]);
  });
});
