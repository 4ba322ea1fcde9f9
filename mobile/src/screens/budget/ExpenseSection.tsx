import {
  getExpenseCategory,
  getPaidMoney,
  isSettlement,
  needsExchangeRate,
  type Expense,
  type Trip,
} from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import {
  Badge,
  Card,
  ListRow,
  SectionHeader,
  Stack,
  SwipeToDelete,
  useRunAction,
  type ListRowProps,
} from '../../components';
import { capitalizeText, joinDetails, useMoneyFormatter } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { CATEGORY_ICONS } from './category-icons';
import { useDeleteExpense } from './useDeleteExpense';
import { useMemberNames } from './useMemberNames';

export interface ExpenseSectionProps {
  trip: Trip;
  title: string;
  expenses: Expense[];
  totalMinor?: number;
}

export function ExpenseSection({
  trip,
  title,
  expenses,
  totalMinor,
}: ExpenseSectionProps): ReactElement {
  const { id: tripId, currency } = trip;
  const navigation = useNavigation();
  const canEdit = useCanEdit(tripId);
  const runAction = useRunAction();
  const deleteExpense = useDeleteExpense(tripId);
  const { formatMoney, formatRate } = useMoneyFormatter();
  const { activeMembers, getMemberName } = useMemberNames(tripId);

  function describeExpense(expense: Expense): Pick<ListRowProps, 'title' | 'icon' | 'meta'> {
    const payerName = getMemberName(expense.paidByMemberId);
    if (isSettlement(expense)) {
      return {
        icon: HandCoins,
        title: capitalizeText(
          `${payerName} paid ${expense.splitMemberIds.map(getMemberName).join(', ')}`,
        ),
      };
    }
    const category = getExpenseCategory(expense);
    const paid = getPaidMoney(expense, currency);
    const rateText = expense.exchangeRate === null ? '' : ` at ${formatRate(expense.exchangeRate)}`;
    return {
      icon: CATEGORY_ICONS[category],
      title: expense.note || capitalizeText(category),
      meta: joinDetails(
        paid.currency === currency
          ? expense.note !== '' && capitalizeText(category)
          : formatMoney(paid.amountMinor, paid.currency) + rateText,
        activeMembers.length > 1 && expense.paidByMemberId !== null && `${payerName} paid`,
      ),
    };
  }

  function renderExpense(expense: Expense): ReactElement {
    const rowProps = describeExpense(expense);
    const isRateMissing = needsExchangeRate(expense, currency);
    return (
      <SwipeToDelete
        key={expense.id}
        itemName={rowProps.title}
        onDelete={canEdit ? () => runAction(() => deleteExpense(expense)) : undefined}
      >
        {(accessibilityProps) => (
          <ListRow
            {...rowProps}
            {...accessibilityProps}
            value={isRateMissing ? undefined : formatMoney(expense.amountMinor, currency)}
            trailing={isRateMissing && <Badge tone="warning" label="Needs a rate" />}
            onPress={
              canEdit
                ? () => navigation.navigate('ExpenseEditor', { tripId, expenseId: expense.id })
                : undefined
            }
          />
        )}
      </SwipeToDelete>
    );
  }

  return (
    <Stack gap="sm">
      <SectionHeader
        title={title}
        detail={totalMinor === undefined ? undefined : formatMoney(totalMinor, currency)}
      />
      <Card padding="rows">{expenses.map(renderExpense)}</Card>
    </Stack>
  );
}
