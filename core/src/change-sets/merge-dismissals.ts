import type { ChangeSet, LostValue, WritableEntity } from '../schemas/index.ts';
import { hasValues } from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';

/** Whether the set only dismisses lost values, which a viewer may do too. */
export function isDismissal({ ops, undoneChangeSetId, dismissedIds }: ChangeSet): boolean {
  return ops.length === 0 && undoneChangeSetId === null && dismissedIds !== undefined;
}

/** Ignores an id that is unknown, dismissed already or another author's. */
export function mergeDismissals(transaction: MergeTransaction, ids: readonly string[]): void {
  for (const id of ids) {
    const lostValue = transaction.state.lostValue.get(id);
    if (lostValue?.authorId === transaction.revision.author.id && !lostValue.isDeleted) {
      transaction.reviseRecord('lostValue', lostValue, { isDeleted: true });
    }
  }
}

/**
 * Whether the undo has not brought back the value that its author overwrote. After a restore of the
 * server, a set that is sent again can lose to a later write, and its undo then changes nothing.
 */
function isStillOverwritten({ state, revision }: MergeTransaction, lostValue: LostValue): boolean {
  const { kind, recordEntity, recordId, authorId, winnerId, lostValues, keptValues } = lostValue;
  if (kind !== 'overwritten' || winnerId !== revision.author.id) {
    return false;
  }
  const record = state[recordEntity as WritableEntity].get(recordId) ?? {};
  const isUndoneValue = authorId === winnerId && hasValues(record, keptValues ?? {});
  return !hasValues(record, lostValues) && !isUndoneValue;
}

/** Withdraws the lost values that the undone set caused, and restores those that it removed. */
export function undoLostValues(transaction: MergeTransaction, undoneChangeSetId: string): void {
  const lostValues = Array.from(transaction.state.lostValue.values());
  for (const lostValue of lostValues.filter(({ revisionId }) => revisionId === undoneChangeSetId)) {
    const creationId = lostValue.fieldRevisions?.createdAt?.id;
    if (creationId === undoneChangeSetId) {
      const isDeleted = lostValue.isDeleted || !isStillOverwritten(transaction, lostValue);
      transaction.reviseRecord('lostValue', lostValue, { isDeleted });
    } else if (creationId) {
      // Undoing the set that created it must still find it.
      transaction.putRecord('lostValue', {
        ...lostValue,
        isDeleted: false,
        revisionId: creationId,
      });
    }
  }
}
