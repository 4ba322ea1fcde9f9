import { describe, expect, it } from 'vitest';
import { commitOps, COMPANION, tryOps, tryUndo } from '../../test/build-trip.ts';
import { getOps } from '../../test/plan-summary.ts';
import { buildRouteState } from '../../test/routes.ts';
import {
  addBaseRevisionIds,
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { findPlanEvent, getTripPlan } from '../plan/index.ts';
import { createRemovalLayout, createSwapLayout } from './day-layouts.ts';
import { buildLayoutOps } from './layout-ops.ts';

const state = buildRouteState('Tokyo 4', { events: [{ title: 'Museum', dayIndex: 0 }] });
const plan = getTripPlan(state);
const { days } = plan;
const id = createId();

function buildSwapOps(firstIndex = 0, source = state, options = {}) {
  const layout = createSwapLayout(
    getTripPlan(source),
    days[firstIndex].id,
    days[firstIndex + 1].id,
  );
  return getOps(buildLayoutOps(source, layout, options));
}

function commitEvent(targetState, type, dayIndex = 0) {
  const op = buildCreateOp(state, 'event', id, { dayId: days[dayIndex].id, type, title: 'New' });
  return commitOps(targetState, [op], { author: COMPANION });
}

function getEventDate(result) {
  return findPlanEvent(getTripPlan(result.state), id).date;
}

function commitExpense(targetState, dayIndex = 0) {
  const op = buildCreateOp(state, 'expense', id, { amountMinor: 450, dayId: days[dayIndex].id });
  return commitOps(targetState, [op], { author: COMPANION });
}

function getExpenseDay(result) {
  const { dayId } = result.state.expense.get(id);
  return getTripPlan(result.state).days.find((day) => day.id === dayId);
}

function buildRemovalOps(source = state) {
  return getOps(
    buildLayoutOps(source, createRemovalLayout(getTripPlan(source), days[1].id, false)),
  );
}

describe('a swap of two days', () => {
  it('writes no event that moves with its day', () => {
    expect(buildSwapOps().map(({ entity }) => entity)).toEqual(['day', 'day']);
  });

  it('keeps the date of a train that its author had not seen', () => {
    const result = commitOps(commitEvent(state, 'transport').state, buildSwapOps());

    expect(getEventDate(result)).toBe(days[0].date);
  });

  it('keeps the date of a train that arrives after it', () => {
    const result = commitEvent(commitOps(state, buildSwapOps()).state, 'transport');

    expect([getEventDate(result), result.conflicts]).toEqual([days[0].date, []]);
  });

  it('takes along a visit that arrives after it, and reports the new date', () => {
    const result = commitEvent(commitOps(state, buildSwapOps()).state, 'activity');

    expect(result.conflicts).toMatchObject([
      { kind: 'moved', loserId: COMPANION.id, keptValues: { dayDate: days[1].date } },
    ]);
  });

  it('keeps the date of an expense', () => {
    const result = commitOps(commitExpense(state).state, buildSwapOps());

    expect(getExpenseDay(result)?.date).toBe(days[0].date);
  });

  it('keeps the date of an expense that arrives after it', () => {
    const result = commitExpense(commitOps(state, buildSwapOps()).state);

    expect(getExpenseDay(result)?.date).toBe(days[0].date);
  });

  it('is rejected if it moves a train that a companion has moved', () => {
    const trainState = commitEvent(state, 'transport').state;
    const moveOps = buildUpdateOps(trainState, 'event', id, { dayId: days[3].id });
    const swapOps = buildSwapOps(0, trainState, { movesFixedEvents: true });

    const result = tryOps(commitOps(trainState, moveOps, { author: COMPANION }).state, swapOps);

    expect(result.errorCode).toBe('date_change_conflict');
  });

  it('is rejected if a companion has moved one of its days', () => {
    const result = tryOps(commitOps(state, buildSwapOps(1)).state, buildSwapOps());

    expect(result).toMatchObject({ errorCode: 'date_change_conflict' });
  });
});

describe('the undo of a swap', () => {
  it('keeps the date of a train that was added since', () => {
    const swap = commitOps(state, buildSwapOps());

    const result = tryUndo(commitEvent(swap.state, 'transport').state, swap);

    expect(getEventDate(result)).toBe(days[0].date);
  });

  it('returns a train that moved on request', () => {
    const trainState = commitEvent(state, 'transport').state;
    const swap = commitOps(trainState, buildSwapOps(0, trainState, { movesFixedEvents: true }));

    expect(getEventDate(tryUndo(swap.state, swap))).toBe(days[0].date);
  });

  it("is not blocked by a companion's edit of a moved visit", () => {
    const swap = commitOps(state, buildSwapOps());
    const editOps = buildUpdateOps(swap.state, 'event', days[0].events[0].id, { note: 'Cash' });

    const result = tryUndo(commitOps(swap.state, editOps, { author: COMPANION }).state, swap);

    expect(result.status).toBe('applied');
  });
});

describe('a move of a train that loses to a later one', () => {
  it('does not change its date', () => {
    const trainState = commitEvent(state, 'transport').state;
    const buildMoveOps = (dayIndex) =>
      buildUpdateOps(trainState, 'event', id, { dayId: days[dayIndex].id, note: 'Platform 2' });
    const winner = commitOps(trainState, buildMoveOps(1), { time: '2027-01-02T00:00:00.000Z' });

    expect(getEventDate(commitOps(winner.state, buildMoveOps(2)))).toBe(days[1].date);
  });
});

describe('a move of a train to the date that its day has just taken', () => {
  it('is reported when a deletion that had not seen it arrives', () => {
    const trainState = commitEvent(state, 'transport').state;
    const swap = commitOps(trainState, buildSwapOps(0, trainState, { movesFixedEvents: true }));
    const moveOps = buildUpdateOps(trainState, 'event', id, { dayId: days[1].id });
    const deleteOps = addBaseRevisionIds([buildDeleteOp(trainState, 'event', id)], trainState);

    const result = commitOps(
      commitOps(swap.state, moveOps, { author: COMPANION }).state,
      deleteOps,
    );

    expect(result.conflicts).toMatchObject([{ kind: 'deleted', loserId: COMPANION.id }]);
  });
});

describe('the removal of a day', () => {
  it('reports an unseen train whose date leaves the trip', () => {
    const result = commitOps(commitEvent(state, 'transport', 4).state, buildRemovalOps());

    expect(result.conflicts).toMatchObject([{ kind: 'moved', loserId: COMPANION.id }]);
  });

  it('keeps the date of its expense', () => {
    const expenseState = commitExpense(state, 1).state;

    const result = commitOps(expenseState, buildRemovalOps(expenseState));

    expect(getExpenseDay(result)?.date).toBe(days[1].date);
  });

  it('keeps the date of an expense that its author had not seen', () => {
    const result = commitOps(commitExpense(state, 1).state, buildRemovalOps());

    expect(getExpenseDay(result)?.date).toBe(days[1].date);
  });

  it('keeps the date of an expense that arrives after it', () => {
    const result = commitExpense(commitOps(state, buildRemovalOps()).state, 1);

    expect(getExpenseDay(result)?.date).toBe(days[1].date);
  });
});

describe("the undo of an event's deletion", () => {
  it("tells the event's author that its day has moved since", () => {
    const eventState = commitEvent(state, 'activity').state;
    const deletion = commitOps(eventState, [buildDeleteOp(eventState, 'event', id)]);
    const swap = commitOps(deletion.state, buildSwapOps(0, deletion.state));

    expect(tryUndo(swap.state, deletion).conflicts).toMatchObject([
      { kind: 'moved', loserId: COMPANION.id, keptValues: { dayDate: days[1].date } },
    ]);
  });
});
