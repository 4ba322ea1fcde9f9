import { describe, expect, it } from 'vitest';
import { commitOps, COMPANION, OWNER } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  applyCompanionOps,
  BOOKING_ID,
  CASTLE_ID,
  COMMENT_ID,
  DELETE_CASTLE,
  LATER_TIME,
  PLACE_ID,
  REMOVE_LAST_DAY,
  STATE,
} from '../../test/merge-fixture.ts';
import { listAcceptedOps } from '../../test/plan-summary.ts';
import {
  buildCreateOp,
  buildDeleteOp,
  buildRestoreDeletionOps,
  buildUnsavePlaceOps,
  buildUpdateOps,
  createId,
  getErasedValues,
  getTripPlan,
  listPlanEvents,
  listRestorableDeletions,
  listSavedPlaces,
  upsertRecords,
  type Entity,
  type Op,
  type TripState,
} from '../index.ts';

function listDeletions(state: TripState, userId = OWNER.id) {
  return listRestorableDeletions(state, userId, Date.parse(LATER_TIME));
}

function restoreDeletion(state: TripState, entity: Entity) {
  const deletion = listDeletions(state).find((candidate) => candidate.entity === entity)!;
  const ops = listAcceptedOps(buildRestoreDeletionOps(state, deletion));
  return commitOps(state, ops, { time: LATER_TIME }).state;
}

/** Returns the state after `COMPANION` commits `createOp` and `deleter` deletes its record. */
function createAndDelete(createOp: Op, deleter = COMPANION) {
  const state = applyCompanionOps([createOp]);
  const deleteOp = buildDeleteOp(state, createOp.entity, createOp.id);
  return commitOps(state, [deleteOp], { author: deleter, time: LATER_TIME }).state;
}

const ADD_PHOTO = buildCreateOp(STATE, 'photo', createId(), {});
const ADD_TICKET = buildCreateOp(STATE, 'attachment', createId(), { eventId: CASTLE_ID });
const ADD_ITEM = buildCreateOp(STATE, 'packingItem', createId(), { text: 'Ring' });

describe('listRestorableDeletions', () => {
  it.each([ADD_COMMENT, ADD_PHOTO, ADD_TICKET, ADD_ITEM])(
    'offers a $entity that its author deleted only to them',
    (createOp) => {
      const state = createAndDelete(createOp);

      expect(listDeletions(state, OWNER.id)).toEqual([]);
      expect(listDeletions(state, COMPANION.id)).toMatchObject([{ record: { id: createOp.id } }]);
    },
  );

  it.each([ADD_PHOTO, ADD_ITEM])(
    'offers a $entity that someone else deleted to every editor',
    (createOp) => {
      const state = createAndDelete(createOp, OWNER);

      expect(listDeletions(state, OWNER.id)).toHaveLength(1);
      expect(listDeletions(state, COMPANION.id)).toHaveLength(1);
    },
  );

  it('offers no personal item', () => {
    const op = buildCreateOp(STATE, 'personalPackingItem', createId(), { text: 'Ring' });

    expect(listDeletions(createAndDelete(op), COMPANION.id)).toEqual([]);
  });

  it('offers no comment while its event is deleted', () => {
    const state = applyCompanionOps([DELETE_CASTLE], createAndDelete(ADD_COMMENT));

    expect(listDeletions(state, COMPANION.id).map(({ record }) => record.id)).not.toContain(
      COMMENT_ID,
    );
  });

  it('offers no booking that has been replaced', () => {
    const state = applyCompanionOps([
      buildDeleteOp(STATE, 'booking', BOOKING_ID),
      buildCreateOp(STATE, 'booking', createId(), { eventId: CASTLE_ID }),
    ]);

    expect(listDeletions(state)).toEqual([]);
  });

  it('offers no record whose content is erased or withheld', () => {
    const state = applyCompanionOps([DELETE_CASTLE]);
    const event = { ...state.event.get(CASTLE_ID)!, ...getErasedValues('event') };

    expect(listDeletions(upsertRecords(state, { event: [event] }))).toEqual([]);
  });
});

describe('buildRestoreDeletionOps', () => {
  it('brings an event back with its booking', () => {
    const state = restoreDeletion(applyCompanionOps([DELETE_CASTLE]), 'event');

    expect(getTripPlan(state).days[0].events).toMatchObject([
      { title: 'Castle', startTime: '10:00', booking: { confirmationCode: 'ABC123' } },
    ]);
  });

  it('puts the event of a removed day on the nearest day', () => {
    const state = restoreDeletion(applyCompanionOps(REMOVE_LAST_DAY), 'event');

    expect(listPlanEvents(getTripPlan(state))[1]).toMatchObject({
      title: 'Beach',
      date: '2027-06-04',
    });
  });

  it('saves a removed place again', () => {
    const savedState = applyCompanionOps(
      buildUpdateOps(STATE, 'place', PLACE_ID, { savedByUser: true }),
    );
    const state = applyCompanionOps(buildUnsavePlaceOps(savedState, PLACE_ID), savedState);

    expect(listSavedPlaces(restoreDeletion(state, 'place'))).toMatchObject([{ id: PLACE_ID }]);
  });

  it('returns no op if a companion has restored the record meanwhile', () => {
    const state = applyCompanionOps([DELETE_CASTLE]);
    const [deletion] = listDeletions(state);

    const result = buildRestoreDeletionOps(restoreDeletion(state, 'event'), deletion);

    expect(result).toEqual({ status: 'ok', ops: [] });
  });
});
