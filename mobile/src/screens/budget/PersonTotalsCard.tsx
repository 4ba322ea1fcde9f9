import { getParticipant, type Balance, type Trip } from '@daybyday/core';
import type { ReactElement } from 'react';
import { Avatar, Card, ListRow, SectionHeader, Stack } from '../../components';
import { joinDetails, useMoneyFormatter } from '../../format';
import { useParticipants } from '../../hooks/useParticipants';
import { describeCategoryTotals } from './describe-categories';

export interface PersonTotalsCardProps {
  trip: Trip;
  balances: readonly Balance[];
}

export function PersonTotalsCard({ trip, balances }: PersonTotalsCardProps): ReactElement {
  const { formatMoney } = useMoneyFormatter();
  const { participantState, ownMemberId, getLabel } = useParticipants(trip.id);
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, trip.currency);
  const sortedBalances = [...balances].sort(
    (first, second) => second.shareMinor - first.shareMinor,
  );

  function describeBalance({ participantId, balanceMinor }: Balance): string {
    if (balanceMinor === 0) {
      return 'settled';
    }
    const [debtVerb, creditVerb] =
      participantId === ownMemberId ? ['owe', 'get back'] : ['owes', 'gets back'];
    return `${balanceMinor < 0 ? debtVerb : creditVerb} ${formatAmount(Math.abs(balanceMinor))}`;
  }

  return (
    <Stack gap="sm">
      <SectionHeader title="Each person's share" />
      <Card padding="rows">
        {sortedBalances.map((balance) => (
          <ListRow
            key={balance.participantId}
            leading={<Avatar name={getParticipant(participantState, balance.participantId).name} />}
            title={getLabel(balance.participantId)}
            subtitle={joinDetails(
              `Paid ${formatAmount(balance.paidMinor)}`,
              describeBalance(balance),
            )}
            meta={describeCategoryTotals(balance.categoryTotals, formatAmount)}
            value={formatAmount(balance.shareMinor)}
          />
        ))}
      </Card>
    </Stack>
  );
}
