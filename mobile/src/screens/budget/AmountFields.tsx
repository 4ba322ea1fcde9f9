import {
  convertMoney,
  hasMinusSign,
  parseExchangeRate,
  removeMinusSign,
  type Trip,
} from '@daybyday/core';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField, SwitchRow, TextField } from '../../components';
import { useMoneyFormatter } from '../../format';
import { useLiveRecords } from '../../hooks/open-trip-hooks';
import { CurrencyField } from './CurrencyField';
import { formatExpenseRate, parsePaidAmount, type ExpenseFormControl } from './expense-form';

export interface AmountFieldsProps {
  trip: Trip;
  control: ExpenseFormControl;
  canBeRefund: boolean;
}

export const AmountFields = memo(function AmountFields({
  trip,
  control,
  canBeRefund,
}: AmountFieldsProps): ReactElement {
  const formatter = useMoneyFormatter();
  const expenses = useLiveRecords(trip.id, 'expense');
  // Exact parts must add up to the amount, so a new amount validates the split again.
  const { field: amountField, fieldState } = useController({
    control,
    name: 'amount',
    rules: { deps: 'split' },
  });
  const refundField = useController({ control, name: 'isRefund' }).field;
  const currencyField = useController({ control, name: 'currency' }).field;
  const rateField = useController({ control, name: 'rate' }).field;
  const currency = currencyField.value;

  /** The switch follows a minus sign that is typed or deleted. */
  function changeAmount(text: string): void {
    if (hasMinusSign(text) !== hasMinusSign(amountField.value)) {
      refundField.onChange(hasMinusSign(text));
    }
    amountField.onChange(text);
  }

  function changeIsRefund(isRefund: boolean): void {
    refundField.onChange(isRefund);
    amountField.onChange(removeMinusSign(amountField.value));
  }

  /** Also fills in the rate that was last used for that currency. */
  function changeCurrency(nextCurrency: string): void {
    const lastExpense = expenses
      .filter((expense) => expense.originalCurrency === nextCurrency)
      .at(-1);
    currencyField.onChange(nextCurrency);
    rateField.onChange(formatExpenseRate(lastExpense, trip.currency, formatter));
  }

  function describeConversion(): string | undefined {
    const amount = parsePaidAmount(
      { amount: amountField.value, currency, isRefund: refundField.value },
      formatter.decimalSeparator,
    );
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
      <TextField
        {...amountField}
        label="Amount"
        inputMode="decimal"
        error={fieldState.error?.message}
        onChange={changeAmount}
      />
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
      {canBeRefund && (
        <SwitchRow
          title="Refund"
          subtitle="Money that came back"
          value={refundField.value}
          onChange={changeIsRefund}
        />
      )}
    </>
  );
});
