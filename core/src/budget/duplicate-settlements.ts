import type { Expense } from '../schemas/index.ts';

/**
 * Returns each group of repayments between the same two members whose authors had not seen each
 * other's. They probably record one payment.
 */
export function findDuplicateSettlements(expenses: readonly Expense[]): Expense[][] {
  const groupsByKey = new Map<string, Expense[]>();
  for (const expense of expenses.filter(({ settlementIndex }) => settlementIndex !== null)) {
    const key = [expense.paidByMemberId, expense.splitMemberIds, expense.settlementIndex].join('/');
    groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), expense]);
  }
  return Array.from(groupsByKey.values()).filter((group) => group.length > 1);
}
