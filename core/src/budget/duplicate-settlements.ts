import { groupItems } from '../group-items.ts';
import type { Expense } from '../schemas/index.ts';

/**
 * Returns each group of repayments between the same two members whose authors had not seen each
 * other's. They probably record one payment.
 */
export function findDuplicateSettlements(expenses: readonly Expense[]): Expense[][] {
  const groupsByKey = groupItems(
    expenses.filter(({ settlementIndex }) => settlementIndex !== null),
    (expense) =>
      [expense.paidByMemberId, expense.splitMemberIds, expense.settlementIndex].join('/'),
  );
  return Array.from(groupsByKey.values()).filter((group) => group.length > 1);
}
