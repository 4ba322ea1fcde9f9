import type { ChangeSet, Conflict, RejectionCode } from '../schemas/index.ts';
import { assertDateChangeIsCurrent, assertInvariants } from './invariants.ts';
import { mergeOp } from './merge-op.ts';
import {
  ChangeSetRejection,
  MergeTransaction,
  type Author,
  type PreviousRecord,
} from './merge-transaction.ts';
import { mergeUndo } from './merge-undo.ts';
import { repairReferences } from './repair-references.ts';
import type { TripState } from './trip-state.ts';

export interface MergeContext {
  author: Author;
  /** The time that competes with stored field times: `appliedAt`, corrected for clock offset. */
  time: string;
  /** For an undo, the `previousRecords` that merging the undone set returned. */
  undoneRecords?: readonly PreviousRecord[];
}

export type MergeResult =
  | {
      status: 'applied';
      state: TripState;
      conflicts: Conflict[];
      previousRecords: PreviousRecord[];
    }
  | { status: 'rejected'; errorCode: RejectionCode };

function runMerge(
  transaction: MergeTransaction,
  changeSet: ChangeSet,
  context: MergeContext,
): void {
  if (transaction.state.trip.get(changeSet.tripId)?.isDeleted) {
    throw new ChangeSetRejection('unknown_trip');
  }
  if (changeSet.undoneChangeSetId === null) {
    assertDateChangeIsCurrent(transaction.state, changeSet.ops);
    changeSet.ops.forEach((op) => mergeOp(transaction, op));
  } else {
    mergeUndo(transaction, changeSet.undoneChangeSetId, context.undoneRecords);
  }
  const trip = transaction.state.trip.get(changeSet.tripId);
  if (!trip) {
    throw new ChangeSetRejection('unknown_trip');
  }
  assertInvariants(transaction, trip);
  repairReferences(transaction, changeSet.ops);
}

/**
 * Merges a change set, already parsed by `changeSetSchema`, into `state`: whole or not at all. The
 * phone and the server both run this function. `state` is not modified.
 */
export function mergeChangeSet(
  state: TripState,
  changeSet: ChangeSet,
  context: MergeContext,
): MergeResult {
  const transaction = new MergeTransaction(state, {
    tripId: changeSet.tripId,
    changeSetId: changeSet.id,
    author: context.author,
    time: context.time,
  });
  try {
    runMerge(transaction, changeSet, context);
  } catch (error) {
    if (error instanceof ChangeSetRejection) {
      return { status: 'rejected', errorCode: error.errorCode };
    }
    throw error;
  }
  const { conflicts, previousRecords } = transaction;
  return { status: 'applied', state: transaction.state, conflicts, previousRecords };
}
