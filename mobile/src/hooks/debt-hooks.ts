import { listBalances, listDebts, type Debt } from '@daybyday/core';
import { capitalizeText, useMoneyFormatter } from '../format';
import { useTripPlan, useTripState } from './open-trip-hooks';
import type { Confirmation } from './useConfirm';
import { useParticipants } from './useParticipants';

/** Returns a function that words a debt: "You owe Alex €45". */
export function useDescribeDebt(tripId: string): (debt: Debt) => string {
  const { currency } = useTripPlan(tripId);
  const { formatMoney } = useMoneyFormatter();
  const { ownMemberId, getName } = useParticipants(tripId);
  return ({ debtorId, creditorId, amountMinor }) => {
    const verb = debtorId === ownMemberId ? 'owe' : 'owes';
    const amountText = formatMoney(amountMinor, currency);
    return capitalizeText(`${getName(debtorId)} ${verb} ${getName(creditorId)} ${amountText}`);
  };
}

/** Returns a function that starts a confirmation with the open debts of `participantId`, if any. */
export function useMentionDebts(
  tripId: string,
): (confirmation: Confirmation, participantId: string) => Confirmation {
  const state = useTripState(tripId);
  const describeDebt = useDescribeDebt(tripId);
  return (confirmation, participantId) => {
    const debtText = listDebts(listBalances(state))
      .filter(({ debtorId, creditorId }) => [debtorId, creditorId].includes(participantId))
      .map((debt) => `${describeDebt(debt)}.`)
      .join(' ');
    const message = [debtText, confirmation.message].filter(Boolean).join('\n\n');
    return { ...confirmation, message };
  };
}
