import { describe, expect, it } from 'vitest';
import { commitOps, tryOps, tryUndo } from '../../test/build-trip.ts';
import {
  applyCompanionOps,
  DAY_IDS,
  PLACE_ID,
  REMOVE_LAST_DAY,
  STATE,
} from '../../test/merge-fixture.ts';
import { buildCreateOp, buildDeleteOp, createId } from '../index.ts';

const EVENT_ID = createId();

function buildNewEventOp(fields) {
  return buildCreateOp(STATE, 'event', EVENT_ID, { title: 'Tram', dayId: DAY_IDS[2], ...fields });
}

describe('repairReferences', () => {
  it('moves an event that is added to a removed day to the nearest day', () => {
    const { state } = commitOps(applyCompanionOps(REMOVE_LAST_DAY), [buildNewEventOp()]);

    expect(state.event.get(EVENT_ID).dayId).toBe(DAY_IDS[1]);
  });

  it("moves an event that a day's remover had not seen to the nearest day", () => {
    const { state } = commitOps(applyCompanionOps([buildNewEventOp()]), REMOVE_LAST_DAY);

    expect(state.event.get(EVENT_ID).dayId).toBe(DAY_IDS[1]);
  });

  it('moves that event back when the removal is undone', () => {
    const commit = commitOps(applyCompanionOps([buildNewEventOp()]), REMOVE_LAST_DAY);

    expect(tryUndo(commit.state, commit).state.event.get(EVENT_ID).dayId).toBe(DAY_IDS[2]);
  });

  it('locates an unknown day by dayDate', () => {
    const op = { ...buildNewEventOp({ dayId: createId() }), dayDate: '2027-06-04' };

    expect(commitOps(STATE, [op]).state.event.get(EVENT_ID).dayId).toBe(DAY_IDS[1]);
  });

  it('keeps a deleted place that a live event uses', () => {
    const { state } = commitOps(STATE, [buildDeleteOp(STATE, 'place', PLACE_ID)]);

    expect(state.place.get(PLACE_ID).isDeleted).toBe(false);
  });

  it.each(['placeId', 'endPlaceId'])('rejects an unknown %s', (fieldName) => {
    const op = buildNewEventOp({ [fieldName]: createId() });

    expect(tryOps(STATE, [op]).errorCode).toBe('unknown_record');
  });
});
