import {
  buildExpenseAmounts,
  expenseFieldsSchema,
  getPaidMoney,
  getTripPlan,
  listLiveRecords,
  needsExchangeRate,
  parseAmount,
  parseExchangeRate,
  type DecimalSeparator,
  type EventType,
  type Expense,
  type ExpenseCategory,
  type FieldsInput,
  type PlanEvent,
  type TripState,
} from '@daybyday/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { type MoneyFormatter } from '../../format';
import { readParsedNumber } from './read-parsed-number';

const EVENT_CATEGORIES: Record<EventType, ExpenseCategory> = {
  activity: 'tickets',
  meal: 'food',
  transport: 'transport',
  flight: 'transport',
  lodging: 'stay',
  other: 'other',
};

const formFieldsSchema = z.object({
  amount: z.string(),
  currency: z.string(),
  rate: z.string(),
  note: expenseFieldsSchema.shape.note.unwrap(),
  category: z.string(),
  dayId: z.string().nullable(),
  paidByMemberId: z.string().nullable(),
  splitMemberIds: z.array(z.string()),
});

export type ExpenseFormValues = z.infer<typeof formFieldsSchema>;
export type ExpenseFormControl = Control<ExpenseFormValues, unknown, FieldsInput<'expense'>>;

export function createExpenseFormSchema(
  tripCurrency: string,
  decimalSeparator: DecimalSeparator,
): z.ZodType<FieldsInput<'expense'>, ExpenseFormValues> {
  return formFieldsSchema.transform(({ amount, currency, rate, ...fields }, context) => {
    const amountMinor = readParsedNumber(
      parseAmount(amount, currency, decimalSeparator),
      'amount',
      context,
    );
    const exchangeRate =
      currency === tripCurrency
        ? undefined
        : readParsedNumber(parseExchangeRate(rate, decimalSeparator), 'rate', context);
    return {
      ...fields,
      ...buildExpenseAmounts({ amountMinor, currency }, tripCurrency, exchangeRate),
    };
  });
}

/** Returns the expense's rate as text, or "" if it has none into `tripCurrency`. */
export function formatExpenseRate(
  expense: Expense | undefined,
  tripCurrency: string,
  formatter: MoneyFormatter,
): string {
  return expense?.exchangeRate && !needsExchangeRate(expense, tripCurrency)
    ? formatter.formatRate(expense.exchangeRate)
    : '';
}

export function convertToFormValues(
  expense: Expense,
  tripCurrency: string,
  formatter: MoneyFormatter,
): ExpenseFormValues {
  const { amountMinor, currency } = getPaidMoney(expense, tripCurrency);
  const { note, category, dayId, paidByMemberId, splitMemberIds } = expense;
  return {
    amount: formatter.formatAmountInput(amountMinor, currency),
    currency,
    rate: formatExpenseRate(expense, tripCurrency, formatter),
    note,
    category,
    dayId,
    paidByMemberId,
    splitMemberIds,
  };
}

/** Takes the rate that was last used for the price's currency. */
export function convertPriceToFormValues(
  state: TripState,
  { title, type, dayId, booking }: PlanEvent,
  formatter: MoneyFormatter,
): Partial<ExpenseFormValues> {
  const tripCurrency = getTripPlan(state).currency;
  const currency = booking?.priceCurrency ?? tripCurrency;
  const expenses = listLiveRecords(state.expense).filter(
    (expense) => expense.originalCurrency === currency,
  );
  return {
    amount: booking?.priceMinor ? formatter.formatAmountInput(booking.priceMinor, currency) : '',
    currency,
    rate: formatExpenseRate(expenses.at(-1), tripCurrency, formatter),
    note: title,
    category: EVENT_CATEGORIES[type],
    dayId,
  };
}
