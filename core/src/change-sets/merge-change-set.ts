import type { ChangeSet, Conflict, RejectionCode } from '../schemas/index.ts';
import { runSteps, type Steps } from '../steps.ts';
import { assertDateChangeIsCurrent, assertInvariants, assertRecordLimit } from './invariants.ts';
import { mergeDismissals, undoLostValues } from './merge-dismissals.ts';
import { mergeOp } from './merge-op.ts';
import {
  ChangeSetRejection,
  MergeTransaction,
  type Author,
  type PreviousRecord,
  type WriteQuota,
} from './merge-transaction.ts';
import { mergeUndo } from './merge-undo.ts';
import { repairReferences } from './repair-references.ts';
import { correctPreviousRecords } from './repeated-change-set.ts';
import { createUnseenEventTest, reportShiftedEvents } from './report-moved-events.ts';
import { storeLostValues } from './store-lost-values.ts';
import type { TripState } from './trip-state.ts';

export interface MergeContext {
  author: Author;
  /** The time that competes with stored field times: `appliedAt`, corrected for clock offset. */
  time: string;
  /** For an undo, the `previousRecords` that merging the undone set returned. */
  undoneRecords?: readonly PreviousRecord[];
  /** Only the server stores `lostValue` records, because only its result is final. */
  shouldStoreLostValues?: boolean;
  /** Unlimited by default. */
  writeQuota?: WriteQuota;
}

export type MergeResult =
  | {
      status: 'applied';
      state: TripState;
      conflicts: Conflict[];
      previousRecords: PreviousRecord[];
    }
  | { status: 'rejected'; errorCode: RejectionCode };

function* runMerge(
  transaction: MergeTransaction,
  changeSet: ChangeSet,
  context: MergeContext,
): Steps<void> {
  if (transaction.state.trip.get(changeSet.tripId)?.isDeleted) {
    throw new ChangeSetRejection('unknown_trip');
  }
  if (changeSet.undoneChangeSetId === null) {
    assertDateChangeIsCurrent(transaction.state, changeSet);
    for (const op of changeSet.ops) {
      mergeOp(transaction, op);
      yield;
    }
    mergeDismissals(transaction, changeSet.dismissedIds ?? []);
  } else {
    mergeUndo(transaction, changeSet.undoneChangeSetId, context.undoneRecords);
    undoLostValues(transaction, changeSet.undoneChangeSetId);
  }
  const trip = transaction.state.trip.get(changeSet.tripId);
  if (!trip) {
    throw new ChangeSetRejection('unknown_trip');
  }
  assertInvariants(transaction, trip);
  repairReferences(transaction, changeSet.ops);
  yield;
  reportShiftedEvents(transaction, transaction.initialState, createUnseenEventTest(changeSet));
  if (context.shouldStoreLostValues) {
    storeLostValues(transaction, changeSet.ops);
  }
}

/** Is `mergeChangeSet` with one step per op, and one for the repairs. */
export function* mergeInSteps(
  state: TripState,
  changeSet: ChangeSet,
  context: MergeContext,
): Steps<MergeResult> {
  const { author, time, writeQuota } = context;
  const revision = { tripId: changeSet.tripId, changeSetId: changeSet.id, author, time };
  const transaction = new MergeTransaction(state, revision, writeQuota);
  try {
    yield* runMerge(transaction, changeSet, context);
    assertRecordLimit(state, transaction.state);
  } catch (error) {
    if (error instanceof ChangeSetRejection) {
      return { status: 'rejected', errorCode: error.errorCode };
    }
    throw error;
  }
  const { conflicts } = transaction;
  const previousRecords = correctPreviousRecords(state, changeSet, transaction);
  return { status: 'applied', state: transaction.state, conflicts, previousRecords };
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
  return runSteps(mergeInSteps(state, changeSet, context));
}
