import { getDeclaration, type Op, type TripRecord } from '../schemas/index.ts';
import { isOpAuthorized } from './authorize-op.ts';
import { pickValues } from './field-values.ts';
import { mergeCreate, resolveRepeatedCreate } from './merge-create.ts';
import { mergeDelete } from './merge-delete.ts';
import { ChangeSetRejection, type MergeTransaction } from './merge-transaction.ts';
import { listChangedUnits, mergeUpdate } from './merge-update.ts';
import { findParent, getParentReference, type EntityRecord } from './relations.ts';
import type { TripState } from './trip-state.ts';

/** Returns the parent that the record has after `op`. Rejects the set if that parent is unknown. */
function findOpParent(state: TripState, op: Op): EntityRecord | undefined {
  const values = { ...state[op.entity].get(op.id), ...op.after };
  const parent = findParent(state, op.entity, values);
  if (!parent && getParentReference(op.entity, values)) {
    throw new ChangeSetRejection('unknown_record');
  }
  return parent;
}

/** A delete wins over an edit that arrives after it, and the edit's values are reported. */
function discardOp(transaction: MergeTransaction, op: Op, tombstone: TripRecord): void {
  transaction.addConflict({
    kind: 'deleted',
    entity: op.entity,
    id: op.id,
    loser: 'submitted',
    keptValues: null,
    lostValues: pickValues(op.after ?? {}, listChangedUnits(op).flat()),
    winnerId: tombstone.updatedBy,
    loserId: transaction.revision.author.id,
  });
}

export function mergeOp(transaction: MergeTransaction, submittedOp: Op): void {
  const op =
    submittedOp.op === 'create'
      ? resolveRepeatedCreate(transaction.state, submittedOp)
      : submittedOp;
  if (!isOpAuthorized(transaction, op)) {
    throw new ChangeSetRejection('forbidden');
  }
  const storedRecord = transaction.state[op.entity].get(op.id);
  if (!storedRecord && op.op !== 'create') {
    throw new ChangeSetRejection('unknown_record');
  }
  const parent = findOpParent(transaction.state, op);
  // A delete also reaches a hidden record, so that it does not come back with its parent.
  if (parent?.record.isDeleted && op.op !== 'delete') {
    discardOp(transaction, op, parent.record);
  } else if (storedRecord?.isDeleted && op.op !== 'create') {
    discardOp(transaction, op, storedRecord);
  } else if (!storedRecord || op.op === 'create') {
    mergeCreate(transaction, op);
  } else if (op.op === 'update') {
    mergeUpdate(transaction, op, storedRecord);
  } else {
    mergeDelete(transaction, op, storedRecord);
  }

  const record = transaction.state[op.entity].get(op.id);
  if (!record || record === storedRecord) {
    return;
  }
  const declaration = getDeclaration(op.entity);
  if (declaration.parent?.relation === 'part' && parent?.record.isDeleted === false) {
    transaction.reviseRecord(parent.entity, parent.record);
  }
  if (declaration.isShared?.(record)) {
    transaction.putRecord(op.entity, { ...record, wasShared: true } as TripRecord);
  }
}
