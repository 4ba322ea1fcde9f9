import { describe, expect, it } from 'vitest';
import { ZodError } from 'zod';
import { buildTripOps, commitOps, COMPANION, OWNER, tryOps } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  applyCompanionOps,
  ATTACHMENT_ID,
  CASTLE_ID,
  COMMENT_ID,
  STATE,
  TRIP_ID,
} from '../../test/merge-fixture.ts';
import { buildCreateOp, buildDeleteOp, buildUpdateOps, findTrip } from '../index.ts';

const DELETE_TRIP = buildDeleteOp(STATE, 'trip', TRIP_ID);

function addCompanionAttachment(eventId) {
  return applyCompanionOps([buildCreateOp(STATE, 'attachment', ATTACHMENT_ID, { eventId })]);
}

describe('authorization', () => {
  it('lets the owner delete the trip', () => {
    expect(findTrip(commitOps(STATE, [DELETE_TRIP]).state)).toBeUndefined();
  });

  it('forbids an editor to delete the trip', () => {
    expect(tryOps(STATE, [DELETE_TRIP], { author: COMPANION }).errorCode).toBe('forbidden');
  });

  it('forbids a second trip record', () => {
    expect(tryOps(STATE, [buildTripOps().ops[0]]).errorCode).toBe('forbidden');
  });

  it("forbids deleting another author's comment", () => {
    const state = applyCompanionOps([ADD_COMMENT]);

    expect(tryOps(state, [buildDeleteOp(state, 'comment', COMMENT_ID)]).errorCode).toBe(
      'forbidden',
    );
  });

  it("forbids restoring another author's comment", () => {
    const state = applyCompanionOps([ADD_COMMENT, { ...ADD_COMMENT, op: 'delete' }]);

    expect(tryOps(state, [ADD_COMMENT]).errorCode).toBe('forbidden');
  });

  it("forbids sharing another author's private attachment", () => {
    const state = addCompanionAttachment(null);
    const ops = buildUpdateOps(state, 'attachment', ATTACHMENT_ID, { eventId: CASTLE_ID });

    expect(tryOps(state, ops).errorCode).toBe('forbidden');
  });

  it("allows deleting another author's ticket", () => {
    const state = addCompanionAttachment(CASTLE_ID);

    expect(tryOps(state, [buildDeleteOp(state, 'attachment', ATTACHMENT_ID)]).status).toBe(
      'applied',
    );
  });

  it('takes the author and the storage key from no op', () => {
    const after = { authorId: COMPANION.id, updatedBy: COMPANION.id, storageKey: 'other/file' };
    const op = { op: 'create', entity: 'attachment', id: ATTACHMENT_ID, after };

    const attachment = commitOps(STATE, [op]).state.attachment.get(ATTACHMENT_ID);

    expect(attachment).toMatchObject({ authorId: OWNER.id, updatedBy: OWNER.id, storageKey: null });
  });

  it('takes the owner from no op', () => {
    const op = {
      op: 'update',
      entity: 'trip',
      id: TRIP_ID,
      before: {},
      after: { ownerId: COMPANION.id },
    };

    expect(findTrip(applyCompanionOps([op])).ownerId).toBe(OWNER.id);
  });

  it('accepts no op on a member', () => {
    const op = {
      op: 'update',
      entity: 'tripMember',
      id: TRIP_ID,
      before: {},
      after: { role: 'viewer' },
    };

    expect(() => tryOps(STATE, [op])).toThrow(ZodError);
  });
});
