import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { buildTripState, commitOps, tryUndo } from '../../test/build-trip.ts';
import { CASTLE } from '../../test/places.ts';
import { buildRandomEditOps, editArbitrary, type RandomEdit } from '../../test/random-edits.ts';
import { listLiveRecords, type TripState } from '../change-sets/index.ts';
import { getTripPlan, listPlanEvents } from '../plan/index.ts';
import { ENTITIES, type TripRecord } from '../schemas/index.ts';

const initialState = buildTripState({
  events: [
    { startTime: '10:00', place: CASTLE },
    { startTime: '14:00', booking: {} },
    { type: 'lodging', nightCount: 2 },
  ],
});
const editSequences = fc.array(editArbitrary, { minLength: 1, maxLength: 30, size: 'max' });

function commitEdits(edits: RandomEdit[]) {
  let state = initialState;
  return edits.map((edit) => {
    const previousState = state;
    const commit = commitOps(state, buildRandomEditOps(state, edit));
    state = commit.state;
    return { edit, previousState, commit };
  });
}

function listAllLiveRecords(state: TripState) {
  return ENTITIES.map((entity) => listLiveRecords<TripRecord>(state[entity]));
}

function summarizeContent(state: TripState) {
  const plan = getTripPlan(state);
  return {
    events: listPlanEvents(plan)
      .map(({ id, startTime, booking }) => `${id} ${startTime} ${booking?.id}`)
      .sort(),
    notes: plan.days.flatMap(({ note }) => note.split('\n')).filter(Boolean),
    datedExpenseCount: listLiveRecords(state.expense).filter(({ dayId }) =>
      plan.days.some(({ id }) => id === dayId),
    ).length,
  };
}

describe('any sequence of edits', () => {
  it('is reverted by as many undos', () => {
    const property = fc.property(editSequences, (edits) => {
      const steps = commitEdits(edits).reverse();
      let { state } = steps[0].commit;

      for (const { commit } of steps) {
        const result = tryUndo(state, commit);
        assert(result.status === 'applied');
        state = result.state;
      }

      expect(listAllLiveRecords(state)).toEqual(listAllLiveRecords(initialState));
    });

    fc.assert(property, { seed: 3, numRuns: 200 });
  });

  it('never conflicts with itself', () => {
    const property = fc.property(editSequences, (edits) => {
      expect(commitEdits(edits).flatMap(({ commit }) => commit.conflicts)).toEqual([]);
    });

    fc.assert(property, { seed: 4, numRuns: 100 });
  });

  it('loses nothing in a date change that moves the removed days', () => {
    const property = fc.property(editSequences, (edits) => {
      const steps = commitEdits(edits).filter(
        ({ edit }) => edit.kind === 'change_dates' && edit.action === 'move',
      );

      expect(steps.map(({ commit }) => summarizeContent(commit.state))).toEqual(
        steps.map(({ previousState }) => summarizeContent(previousState)),
      );
    });

    fc.assert(property, { seed: 5, numRuns: 200 });
  });
});
