import { convertMoney, parseAmount, parseExchangeRate, type Trip } from '@daybyday/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormTextField } from '../../components';
import { useMoneyFormatter } from '../../format';
import { useLiveRecords } from '../../hooks/open-trip-hooks';
import { CurrencyField } from './CurrencyField';
import { formatExpenseRate, type ExpenseFormControl } from './expense-form';

export interface AmountFieldsProps {
  trip: Trip;
  control: ExpenseFormControl;
}

export function AmountFields({ trip, control }: AmountFieldsProps): ReactElement {
  const formatter = useMoneyFormatter();
  const expenses = useLiveRecords(trip.id, 'expense');
  const amountText = useWatch({ control, name: 'amount' });
  const currencyField = useController({ control, name: 'currency' }).field;
  const rateField = useController({ control, name: 'rate' }).field;
  const currency = currencyField.value;

  /** Also fills in the rate that was last used for that currency. */
  function changeCurrency(nextCurrency: string): void {
    const lastExpense = expenses
      .filter((expense) => expense.originalCurrency === nextCurrency)
      .at(-1);
    currencyField.onChange(nextCurrency);
    rateField.onChange(formatExpenseRate(lastExpense, trip.currency, formatter));
  }

  function describeConversion(): string | undefined {
    const amount = parseAmount(amountText, currency, formatter.decimalSeparator);
    const rate = parseExchangeRate(rateField.value, formatter.decimalSeparator);
    if (amount.status === 'invalid' || rate.status === 'invalid') {
      return undefined;
    }
    const convertedMinor = convertMoney(
      { amountMinor: amount.value, currency },
      trip.currency,
      rate.value,
    );
    return `Counts as ${formatter.formatMoney(convertedMinor, trip.currency)}`;
  }

  return (
    <>
      <FormTextField control={control} name="amount" label="Amount" inputMode="decimal" />
      <CurrencyField value={currency} onChange={changeCurrency} />
      {currency !== trip.currency && (
        <FormTextField
          control={control}
          name="rate"
          label={`1 ${currency} in ${trip.currency}`}
          hint={describeConversion()}
          inputMode="decimal"
        />
      )}
    </>
  );
}
