import {
  attachInputError,
  buildExpenseAmounts,
  expenseFieldsSchema,
  getPaidMoney,
  getSplit,
  getTripPlan,
  listLiveRecords,
  needsExchangeRate,
  parseAmount,
  parseExchangeRate,
  parseSignedAmount,
  resolveParticipantId,
  SETTLEMENT_CATEGORY,
  type DecimalSeparator,
  type EventType,
  type Expense,
  type ExpenseCategory,
  type FieldsInput,
  type ParsedNumber,
  type PlanEvent,
  type Split,
  type TripState,
} from '@daybyday/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { type MoneyFormatter } from '../../format';
import { readParsedNumber } from './read-parsed-number';
import { convertToSplitValues, readSplitValues, splitValuesSchema } from './split-form';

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
  isRefund: z.boolean(),
  currency: z.string(),
  rate: z.string(),
  note: expenseFieldsSchema.shape.note.unwrap(),
  category: z.string(),
  dayId: z.string().nullable(),
  payerId: z.string().nullable(),
  split: splitValuesSchema,
});

export type ExpenseFormValues = z.infer<typeof formFieldsSchema>;

interface ExpenseFormOutput {
  fields: FieldsInput<'expense'>;
  payerId: string | null;
  split: Split;
}

export type ExpenseFormControl = Control<ExpenseFormValues, unknown, ExpenseFormOutput>;

/** A minus sign and the Refund switch each make the amount negative. */
export function parsePaidAmount(
  { amount, currency, isRefund }: Pick<ExpenseFormValues, 'amount' | 'currency' | 'isRefund'>,
  decimalSeparator: DecimalSeparator,
): ParsedNumber {
  const result = parseSignedAmount(amount, currency, decimalSeparator);
  return result.status === 'ok' && isRefund
    ? { ...result, value: -Math.abs(result.value) }
    : result;
}

export function createExpenseFormSchema(
  tripCurrency: string,
  decimalSeparator: DecimalSeparator,
): z.ZodType<ExpenseFormOutput, ExpenseFormValues> {
  return formFieldsSchema.transform((values, context) => {
    const { currency, rate, note, category, dayId, payerId } = values;
    const amount =
      category === SETTLEMENT_CATEGORY
        ? parseAmount(values.amount, currency, decimalSeparator)
        : parsePaidAmount(values, decimalSeparator);
    const paid = { amountMinor: readParsedNumber(amount, 'amount', context), currency };
    const exchangeRate =
      currency === tripCurrency
        ? undefined
        : readParsedNumber(parseExchangeRate(rate, decimalSeparator), 'rate', context);
    const { split, errorById, unassignedMinor } = readSplitValues(
      values.split,
      paid,
      decimalSeparator,
    );
    if (amount.status === 'ok' && (errorById.size > 0 || unassignedMinor !== 0)) {
      const error = attachInputError({ code: 'split_total_mismatch' });
      context.addIssue({ code: 'custom', path: ['split'], ...error });
    }
    const amounts = buildExpenseAmounts(paid, tripCurrency, exchangeRate);
    return { fields: { note, category, dayId, ...amounts }, payerId, split };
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
  state: TripState,
  expense: Expense,
  formatter: MoneyFormatter,
): ExpenseFormValues {
  const tripCurrency = getTripPlan(state).currency;
  const { amountMinor, currency } = getPaidMoney(expense, tripCurrency);
  const { note, category, dayId, paidByMemberId } = expense;
  const formatInput = (valueMinor: number): string =>
    formatter.formatAmountInput(valueMinor, currency);
  return {
    amount: formatInput(Math.abs(amountMinor)),
    isRefund: amountMinor < 0,
    currency,
    rate: formatExpenseRate(expense, tripCurrency, formatter),
    note,
    category,
    dayId,
    payerId: paidByMemberId && resolveParticipantId(state, paidByMemberId),
    split: convertToSplitValues(getSplit(state, expense), formatInput),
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
