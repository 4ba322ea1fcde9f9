import type { Op, Trip } from '../schemas/index.ts';
import { createChangeSet } from './build-ops.ts';
import { mergeChangeSet } from './merge-change-set.ts';
import { ChangeSetRejection } from './merge-transaction.ts';
import type { TripState } from './trip-state.ts';

/**
 * Returns the state that `ops` would produce, to show or check a change before it is committed.
 * Throws a `ZodError` or a `ChangeSetRejection` if the ops could not be committed.
 */
export function previewOps(state: TripState, trip: Trip, ops: readonly Op[]): TripState {
  const changeSet = createChangeSet({ tripId: trip.id, appliedAt: trip.updatedAt, ops });
  const author = { id: trip.ownerId, email: '', displayName: '' };
  const result = mergeChangeSet(state, changeSet, { author, time: changeSet.appliedAt });
  if (result.status === 'rejected') {
    throw new ChangeSetRejection(result.errorCode);
  }
  return result.state;
}
