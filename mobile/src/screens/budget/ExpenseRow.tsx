import {
  getExpenseCategory,
  getPaidMoney,
  isExchangeDifference,
  isSettlement,
  isSplitOutdated,
  needsExchangeRate,
  type Expense,
} from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { ListRow, SwipeToDelete, useRunAction, type ListRowProps } from '../../components';
import { capitalizeText, joinDetails, type MoneyFormatter } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import type { TripParticipants } from '../../hooks/useParticipants';
import { CATEGORY_ICONS } from './category-icons';
import { describeSplit } from './describe-split';
import { useDeleteExpense } from './useDeleteExpense';

export interface ExpenseRowProps {
  expense: Expense;
  /** The trip's currency. */
  currency: string;
  people: TripParticipants;
  formatter: MoneyFormatter;
}

type RowDescription = Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'meta'>;

function describeSettlement({ expense, people }: ExpenseRowProps): RowDescription {
  const payerName = people.getName(expense.paidByMemberId);
  const recipientName = people.getName(expense.splitMemberIds[0]);
  return isExchangeDifference(expense)
    ? {
        icon: ArrowLeftRight,
        title: 'Exchange difference',
        subtitle: `Between ${payerName} and ${recipientName}. Nothing to pay.`,
      }
    : { icon: HandCoins, title: capitalizeText(`${payerName} paid ${recipientName}`) };
}

function describeSpending({
  expense,
  currency,
  people,
  formatter,
}: ExpenseRowProps): RowDescription {
  const { note, exchangeRate } = expense;
  const category = getExpenseCategory(expense);
  const paid = getPaidMoney(expense, currency);
  const rateText = exchangeRate === null ? '' : ` at ${formatter.formatRate(exchangeRate)}`;
  return {
    icon: CATEGORY_ICONS[category],
    title: note || capitalizeText(category),
    subtitle: describeSplit(expense, people),
    meta: joinDetails(
      expense.amountMinor < 0 && 'Refund',
      paid.currency === currency
        ? note !== '' && capitalizeText(category)
        : formatter.formatMoney(paid.amountMinor, paid.currency) + rateText,
    ),
  };
}

export const ExpenseRow = memo(function ExpenseRow(props: ExpenseRowProps): ReactElement {
  const { expense, currency, formatter } = props;
  const { tripId } = expense;
  const navigation = useNavigation();
  const canEdit = useCanEdit(tripId);
  const runAction = useRunAction();
  const deleteExpense = useDeleteExpense(tripId);
  const description = isSettlement(expense) ? describeSettlement(props) : describeSpending(props);
  const isRateMissing = needsExchangeRate(expense, currency);
  const warning = isRateMissing ? 'Needs a rate' : isSplitOutdated(expense) && 'Check split';
  return (
    <SwipeToDelete
      // A recycled row must not stay swiped open.
      key={expense.id}
      itemName={description.title}
      onDelete={canEdit ? () => runAction(() => deleteExpense(expense)) : undefined}
    >
      {(accessibilityProps) => (
        <ListRow
          {...description}
          {...(warning && {
            icon: TriangleAlert,
            tone: 'warning',
            meta: joinDetails(warning, description.meta),
          })}
          {...accessibilityProps}
          value={isRateMissing ? undefined : formatter.formatMoney(expense.amountMinor, currency)}
          onPress={
            canEdit
              ? () => navigation.navigate('ExpenseEditor', { tripId, expenseId: expense.id })
              : undefined
          }
        />
      )}
    </SwipeToDelete>
  );
});
