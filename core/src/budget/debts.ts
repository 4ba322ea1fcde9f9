import type { Balance } from './balances.ts';

export interface Debt {
  debtorId: string;
  creditorId: string;
  amountMinor: number;
}

/** Returns payments that settle every balance: fewer than the number of participants involved. */
export function listDebts(
  balances: readonly Pick<Balance, 'participantId' | 'balanceMinor'>[],
): Debt[] {
  // The id breaks a tie, so that every phone proposes the same payments.
  const openBalances = balances
    .map(({ participantId, balanceMinor }) => ({ id: participantId, balanceMinor }))
    .sort(
      (first, second) =>
        Math.abs(second.balanceMinor) - Math.abs(first.balanceMinor) ||
        (first.id < second.id ? -1 : 1),
    );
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
