import { describe, expect, it } from 'vitest';
import { commitOps, COMPANION, tryUndo } from '../../test/build-trip.ts';
import {
  applyCompanionOps,
  BEACH_ID,
  buildCastleEdit,
  DAY_IDS,
  EARLIER_TIME,
  LATER_TIME,
  STATE,
} from '../../test/merge-fixture.ts';
import { listAcceptedOps } from '../../test/plan-summary.ts';
import {
  buildCreateOp,
  buildDateChangeOps,
  buildLayoutOps,
  createId,
  createMoveLayout,
  getTripPlan,
} from '../index.ts';

const TRAIN_ID = createId();

function addTrain(state, time?: string) {
  const op = buildCreateOp(state, 'event', TRAIN_ID, { title: 'Train', dayId: DAY_IDS[0] });
  return applyCompanionOps([op], state, time);
}

function buildShiftOps(state) {
  const change = { startDate: '2027-06-10', endDate: '2027-06-12', mode: 'move_plan' } as const;
  return listAcceptedOps(buildDateChangeOps(state, change));
}

describe('moving the plan to other dates', () => {
  it('tells the author of an event that its own author had not seen', () => {
    const { conflicts } = commitOps(addTrain(STATE), buildShiftOps(STATE));

    expect(conflicts).toMatchObject([
      {
        kind: 'moved',
        id: TRAIN_ID,
        loserId: COMPANION.id,
        lostValues: { dayDate: '2027-06-03' },
        keptValues: { dayDate: '2027-06-10' },
      },
    ]);
  });

  it('reports no event that its author had seen', () => {
    const state = addTrain(STATE);

    expect(commitOps(state, buildShiftOps(state)).conflicts).toEqual([]);
  });

  it('and undoing that tells the author of an event that was added meanwhile', () => {
    const shift = commitOps(STATE, buildShiftOps(STATE), { time: EARLIER_TIME });

    const { conflicts } = tryUndo(addTrain(shift.state, LATER_TIME), shift);

    expect(conflicts).toMatchObject([{ id: TRAIN_ID, lostValues: { dayDate: '2027-06-10' } }]);
  });

  it('tells the author of an earlier move to the same day, which arrives afterwards', () => {
    const shifted = commitOps(STATE, buildShiftOps(STATE)).state;
    const move = { dayId: DAY_IDS[1] };
    const { state } = commitOps(shifted, buildCastleEdit(move, shifted), { time: LATER_TIME });

    const { conflicts } = commitOps(state, buildCastleEdit(move), {
      author: COMPANION,
      time: EARLIER_TIME,
    });

    expect(conflicts).toMatchObject([{ kind: 'moved', loserId: COMPANION.id }]);
  });
});

it('tells the remover of a day if the day that takes its event has moved meanwhile', () => {
  const layout = createMoveLayout(getTripPlan(STATE), DAY_IDS[1], DAY_IDS[0]);
  const state = applyCompanionOps(listAcceptedOps(buildLayoutOps(STATE, layout)));
  const change = { startDate: '2027-06-03', endDate: '2027-06-04', mode: 'keep_dates' } as const;

  const { conflicts } = commitOps(state, listAcceptedOps(buildDateChangeOps(STATE, change)));

  expect(conflicts).toMatchObject([{ id: BEACH_ID, keptValues: { dayDate: '2027-06-03' } }]);
});
