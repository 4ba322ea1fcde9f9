import { describe, expect, it } from 'vitest';
import { NIL } from 'uuid';
import {
  buildTripOps,
  commitOps,
  COMPANION,
  OWNER,
  tryOps,
  tryUndo,
} from '../../test/build-trip.ts';
import {
  applyCompanionOps,
  ATTACHMENT_ID,
  CASTLE_ID,
  DAY_IDS,
  DELETE_CASTLE,
  STATE,
} from '../../test/merge-fixture.ts';
import {
  buildCreateOp,
  createId,
  EMPTY_TRIP_STATE,
  findMemberRole,
  findTrip,
  upsertRecords,
} from '../index.ts';

const CREATE_TRAM = buildCreateOp(STATE, 'event', CASTLE_ID, { dayId: DAY_IDS[1], title: 'Tram' });

describe('a create', () => {
  it('of a trip makes its author the owner', () => {
    const { state } = commitOps(EMPTY_TRIP_STATE, buildTripOps().ops, { author: COMPANION });

    expect(findTrip(state).ownerId).toBe(COMPANION.id);
    expect(findMemberRole(state, COMPANION.id)).toBe('owner');
  });

  it('does nothing to a live record', () => {
    expect(commitOps(STATE, [CREATE_TRAM]).state).toBe(STATE);
  });

  it('restores a tombstone with the new values', () => {
    const { state } = commitOps(applyCompanionOps([DELETE_CASTLE]), [CREATE_TRAM]);

    expect(state.event.get(CASTLE_ID)).toMatchObject({ title: 'Tram', isDeleted: false });
  });

  it('of a booking that its deleted event hides reports its values', () => {
    const fields = { eventId: CASTLE_ID, confirmationCode: 'ABC123' };
    const op = buildCreateOp(STATE, 'booking', CASTLE_ID, fields);

    const { conflicts } = commitOps(applyCompanionOps([DELETE_CASTLE]), [op]);

    expect(conflicts).toMatchObject([{ kind: 'deleted', lostValues: fields }]);
  });

  it('is rejected if its event is unknown', () => {
    const op = buildCreateOp(STATE, 'booking', createId(), { eventId: createId() });

    expect(tryOps(STATE, [op]).errorCode).toBe('unknown_record');
  });
});

describe('a create that arrives after its upload', () => {
  const placeholder = {
    id: ATTACHMENT_ID,
    revisionId: NIL,
    isDeleted: false,
    authorId: OWNER.id,
    eventId: null,
    storageKey: 'key',
  };
  const storedState = upsertRecords(STATE, { attachment: [placeholder] });
  const ops = [buildCreateOp(STATE, 'attachment', ATTACHMENT_ID, { eventId: CASTLE_ID })];

  it('writes its fields and keeps the storage key', () => {
    const { state } = commitOps(storedState, ops);

    expect(state.attachment.get(ATTACHMENT_ID)).toMatchObject({
      eventId: CASTLE_ID,
      wasShared: true,
      storageKey: 'key',
    });
  });

  it('is undone by deleting the record', () => {
    const commit = commitOps(storedState, ops);

    const { state } = tryUndo(commit.state, commit);

    expect(state.attachment.get(ATTACHMENT_ID).isDeleted).toBe(true);
  });
});
