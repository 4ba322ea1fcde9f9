import type { Fields } from '../schemas/index.ts';
import { convertToMajorUnits, convertToMinorUnits } from './currencies.ts';

export type ExpenseAmounts = Pick<
  Fields<'expense'>,
  'amountMinor' | 'amountCurrency' | 'originalAmountMinor' | 'originalCurrency' | 'exchangeRate'
>;

export interface Money {
  amountMinor: number;
  currency: string;
}

/** `exchangeRate` is in major units of `targetCurrency` per major unit of `money.currency`. */
export function convertMoney(money: Money, targetCurrency: string, exchangeRate: number): number {
  return convertToMinorUnits(
    convertToMajorUnits(money.amountMinor, money.currency) * exchangeRate,
    targetCurrency,
  );
}

/** Returns the fields that record `paid`. `exchangeRate` is ignored if it is in `tripCurrency`. */
export function buildExpenseAmounts(
  paid: Money,
  tripCurrency: string,
  exchangeRate = 1,
): ExpenseAmounts {
  const isForeign = paid.currency !== tripCurrency;
  return {
    amountMinor: isForeign ? convertMoney(paid, tripCurrency, exchangeRate) : paid.amountMinor,
    amountCurrency: tripCurrency,
    originalAmountMinor: isForeign ? paid.amountMinor : null,
    originalCurrency: isForeign ? paid.currency : null,
    exchangeRate: isForeign ? exchangeRate : null,
  };
}

/** Returns the amount in the currency that it was paid in. */
export function getPaidMoney(expense: ExpenseAmounts, tripCurrency: string): Money {
  const { originalAmountMinor, originalCurrency } = expense;
  return originalAmountMinor !== null && originalCurrency !== null
    ? { amountMinor: originalAmountMinor, currency: originalCurrency }
    : { amountMinor: expense.amountMinor, currency: expense.amountCurrency ?? tripCurrency };
}

/** True for an expense that was added while a companion changed the trip's currency. */
export function needsExchangeRate(expense: ExpenseAmounts, tripCurrency: string): boolean {
  return (expense.amountCurrency ?? tripCurrency) !== tripCurrency;
}
