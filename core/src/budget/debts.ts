import type { Balance } from './balances.ts';

export interface Debt {
  debtorId: string;
  creditorId: string;
  amountMinor: number;
}

/**
 * Returns payments that settle every balance: fewer than the number of participants involved. They
 * are matched in the order of their balances before any repayment, and then of their ids. So paying
 * one debt leaves the others as they are, and every phone proposes the same payments.
 */
export function listDebts(balances: readonly Balance[]): Debt[] {
  const openBalances = balances
    .map(({ participantId, paidMinor, shareMinor, balanceMinor }) => ({
      id: participantId,
      sortKey: Math.abs(paidMinor - shareMinor),
      balanceMinor,
    }))
    .sort((first, second) => second.sortKey - first.sortKey || (first.id < second.id ? -1 : 1));
  const debts: Debt[] = [];
  for (const debtor of openBalances) {
    for (const creditor of openBalances) {
      const amountMinor = Math.min(-debtor.balanceMinor, creditor.balanceMinor);
      if (amountMinor > 0) {
        debts.push({ debtorId: debtor.id, creditorId: creditor.id, amountMinor });
        debtor.balanceMinor += amountMinor;
        creditor.balanceMinor -= amountMinor;
      }
    }
  }
  return debts;
}
