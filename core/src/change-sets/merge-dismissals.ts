import type { ChangeSet } from '../schemas/index.ts';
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

/** Withdraws the lost values that the undone set caused, and restores those that it removed. */
export function undoLostValues(transaction: MergeTransaction, undoneChangeSetId: string): void {
  const lostValues = Array.from(transaction.state.lostValue.values());
  for (const lostValue of lostValues.filter(({ revisionId }) => revisionId === undoneChangeSetId)) {
    const creationId = lostValue.fieldRevisions?.createdAt?.id;
    if (creationId === undoneChangeSetId) {
      transaction.reviseRecord('lostValue', lostValue, { isDeleted: true });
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
