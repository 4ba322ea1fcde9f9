import {
  findDuplicateSettlements,
  isSplitOutdated,
  listBalances,
  listDebts,
  summarizeBudget,
} from '@daybyday/core';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner, Button, EmptyState, Screen, SegmentedControl, Stack } from '../../components';
import { formatCount, joinDetails, useFormatters } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useLiveRecords, useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { ClaimNameBanner } from '../people/ClaimNameBanner';
import { BudgetTotalCard } from './BudgetTotalCard';
import { DebtsCard } from './DebtsCard';
import { DuplicatePaymentBanner } from './DuplicatePaymentBanner';
import { ExpenseList, type ExpenseSection } from './ExpenseList';
import { PersonTotalsCard } from './PersonTotalsCard';

const VIEW_OPTIONS = [
  { value: 'expenses', label: 'Expenses' },
  { value: 'people', label: 'Per person' },
];

export function BudgetScreen({ route, navigation }: RouteProps<'Budget'>): ReactElement {
  const { tripId } = route.params;
  const plan = useTripPlan(tripId);
  const state = useTripState(tripId);
  const expenses = useLiveRecords(tripId, 'expense');
  const canEdit = useCanEdit(tripId);
  const { formatDayTitle } = useFormatters();
  const [view, setView] = useState('expenses');
  const summary = useMemo(() => summarizeBudget(plan, expenses), [plan, expenses]);
  const balances = listBalances(state);
  const isShared = balances.length > 1;
  const showsPeople = isShared && view === 'people';
  const outdatedSplitCount = expenses.filter(isSplitOutdated).length;

  const sections: ExpenseSection[] = summary.groups.map(({ day, ...group }) => ({
    ...group,
    title: day ? formatDayTitle(day) : 'Whole trip',
  }));
  if (summary.settlements.length > 0) {
    sections.push({ title: 'Paid back', expenses: summary.settlements });
  }

  const header = (
    <Stack gap="md">
      <ClaimNameBanner tripId={tripId} />
      <BudgetTotalCard trip={plan} summary={summary} />
      {summary.missingRateCount > 0 && (
        <Banner
          message={`The trip's currency changed. The totals leave out ${formatCount(summary.missingRateCount, 'expense')} marked “Needs a rate”.`}
        />
      )}
      {outdatedSplitCount > 0 && (
        <Banner
          message={`Look at ${formatCount(outdatedSplitCount, 'expense')} marked “Check split”. The amount or the people changed after the split was set.`}
        />
      )}
      {findDuplicateSettlements(summary.settlements).map((payments) => (
        <DuplicatePaymentBanner key={payments[0].id} trip={plan} payments={payments} />
      ))}
      {isShared && (
        <>
          <DebtsCard trip={plan} debts={listDebts(balances)} />
          <SegmentedControl
            label="Show"
            isLabelHidden
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
          />
        </>
      )}
      {showsPeople && <PersonTotalsCard trip={plan} balances={balances} />}
      {sections.length === 0 && (
        <EmptyState
          icon={Wallet}
          title="No expenses yet"
          message={
            canEdit
              ? 'Add what you spend, in any currency, and see where it goes.'
              : 'Expenses that your companions add will show here.'
          }
        />
      )}
    </Stack>
  );
  return (
    <Screen
      title="Budget"
      subtitle={joinDetails(plan.title, plan.currency)}
      body="fixed"
      footer={
        canEdit && (
          <Button
            label="Add expense"
            icon={Plus}
            size="large"
            onPress={() => navigation.navigate('ExpenseEditor', { tripId })}
          />
        )
      }
    >
      <ExpenseList trip={plan} sections={showsPeople ? [] : sections} header={header} />
    </Screen>
  );
}
