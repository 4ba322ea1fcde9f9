import { buildSettlementOps, type Debt, type Trip } from '@daybyday/core';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { Button, Card, ListRow, useRunAction } from '../../components';
import { capitalizeText, useMoneyFormatter } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useMemberNames } from './useMemberNames';

export interface DebtsCardProps {
  trip: Trip;
  debts: Debt[];
}

export function DebtsCard({ trip, debts }: DebtsCardProps): ReactElement {
  const canEdit = useCanEdit(trip.id);
  const shownState = useTripState(trip.id);
  const commitChangeSet = useCommitChangeSet(trip.id);
  const runAction = useRunAction();
  const { formatMoney } = useMoneyFormatter();
  const { ownMemberId, getMemberName } = useMemberNames(trip.id);

  function describeDebt({ debtorId, creditorId, amountMinor }: Debt, verb: string): string {
    return capitalizeText(
      `${getMemberName(debtorId)} ${verb} ${getMemberName(creditorId)} ${formatMoney(amountMinor, trip.currency)}`,
    );
  }

  // The ops are built from the state that is shown, so a double tap records one payment.
  function settleDebt(debt: Debt): void {
    runAction(() =>
      commitChangeSet({
        description: {
          code: 'payment_added',
          payerName: getMemberName(debt.debtorId),
          recipientName: getMemberName(debt.creditorId),
          formattedAmount: formatMoney(debt.amountMinor, trip.currency),
        },
        buildOps: () => buildSettlementOps(shownState, debt),
      }),
    );
  }

  return (
    <Card padding="rows">
      {debts.map((debt) => (
        <ListRow
          key={debt.debtorId + debt.creditorId}
          icon={HandCoins}
          title={describeDebt(debt, debt.debtorId === ownMemberId ? 'owe' : 'owes')}
          action={
            canEdit && <Button label="Settle up" variant="tonal" onPress={() => settleDebt(debt)} />
          }
        />
      ))}
    </Card>
  );
}
