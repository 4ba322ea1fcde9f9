import { buildDeleteOp, isSettlement, type Expense } from '@daybyday/core';
import { useCommitChangeSet } from '../../hooks/edit-hooks';

export function useDeleteExpense(tripId: string): (expense: Expense) => Promise<unknown> {
  const commitChangeSet = useCommitChangeSet(tripId);
  return (expense) =>
    commitChangeSet({
      description: isSettlement(expense)
        ? { code: 'payment_deleted' }
        : { code: 'expense_deleted', note: expense.note },
      buildOps: (state) => [buildDeleteOp(state, 'expense', expense.id)],
    });
}
