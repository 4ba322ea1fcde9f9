import { useWatch } from 'react-hook-form';
import { useMoneyFormatter } from '../../format';
import { parsePaidAmount, type ExpenseFormControl } from './expense-form';
import { readSplitValues, type SplitReading } from './split-form';

interface TypedSplit extends SplitReading {
  /** Undefined while the typed amount is invalid. */
  amountMinor: number | undefined;
  currency: string;
}

/** Reads the amount and the split as they are typed. */
export function useSplitReading(control: ExpenseFormControl): TypedSplit {
  const { decimalSeparator } = useMoneyFormatter();
  const [amount, currency, isRefund, values] = useWatch({
    control,
    name: ['amount', 'currency', 'isRefund', 'split'],
  });
  const paid = parsePaidAmount({ amount, currency, isRefund }, decimalSeparator);
  const amountMinor = paid.status === 'ok' ? paid.value : undefined;
  const total = { amountMinor: amountMinor ?? 0, currency };
  return { ...readSplitValues(values, total, decimalSeparator), amountMinor, currency };
}
