import { buildDeleteOp, isSettlement, type Expense } from '@daybyday/core';
import { useCommitChangeSet } from '../../hooks/edit-hooks';

export function useDeleteExpense(tripId: string): (expense: Expense) => Promise<unknown> {
  const commitChangeSet = useCommitChangeSet(tripId);
  return (expense) =>
    commitChangeSet({
      description: `Deleted ${isSettlement(expense) ? 'a payment' : expense.note || 'an expense'}`,
      buildOps: (state) => [buildDeleteOp(state, 'expense', expense.id)],
    });
}
