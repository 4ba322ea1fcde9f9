import { findDuplicateSettlements, listDebts, summarizeBudget } from '@daybyday/core';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, EmptyState, Screen, ScreenList, Stack } from '../../components';
import { formatCount, joinDetails, useFormatters } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useLiveRecords, useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { SPACING } from '../../theme';
import { BudgetTotalCard } from './BudgetTotalCard';
import { DebtsCard } from './DebtsCard';
import { DuplicatePaymentBanner } from './DuplicatePaymentBanner';
import { ExpenseSection, type ExpenseSectionProps } from './ExpenseSection';

export function BudgetScreen({ route, navigation }: RouteProps<'Budget'>): ReactElement {
  const { tripId } = route.params;
  const plan = useTripPlan(tripId);
  const expenses = useLiveRecords(tripId, 'expense');
  const canEdit = useCanEdit(tripId);
  const { formatDayTitle } = useFormatters();
  const summary = useMemo(() => summarizeBudget(plan, expenses), [plan, expenses]);
  const debts = useMemo(() => listDebts(expenses, plan.currency), [expenses, plan.currency]);

  const sections: Omit<ExpenseSectionProps, 'trip'>[] = summary.groups.map(({ day, ...group }) => ({
    ...group,
    title: day ? formatDayTitle(day) : 'Whole trip',
  }));
  if (summary.settlements.length > 0) {
    sections.push({ title: 'Paid back', expenses: summary.settlements });
  }

  const header = (
    <Stack gap="md" style={styles.header}>
      <BudgetTotalCard trip={plan} summary={summary} />
      {summary.missingRateCount > 0 && (
        <Banner
          tone="warning"
          message={`The trip's currency changed. The totals leave out ${formatCount(summary.missingRateCount, 'expense')} marked “Needs a rate”.`}
        />
      )}
      {findDuplicateSettlements(summary.settlements).map((payments) => (
        <DuplicatePaymentBanner key={payments[0].id} trip={plan} payments={payments} />
      ))}
      {debts.length > 0 && <DebtsCard trip={plan} debts={debts} />}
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
      <ScreenList
        data={sections}
        keyExtractor={(section) => section.title}
        renderItem={({ item }) => <ExpenseSection trip={plan} {...item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={Wallet}
            title="No expenses yet"
            message={
              canEdit
                ? 'Add what you spend, in any currency, and see who owes what.'
                : 'Expenses that your companions add will show here.'
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
