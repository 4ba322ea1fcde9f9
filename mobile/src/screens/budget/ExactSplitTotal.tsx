import type { ReactElement } from 'react';
import { Text } from '../../components';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useMoneyFormatter } from '../../format';
import type { ExpenseFormControl } from './expense-form';
import { useSplitReading } from './useSplitReading';

export interface ExactSplitTotalProps {
  control: ExpenseFormControl;
  isInvalid: boolean;
}

/** Says what exact amounts add up to. It belongs in the footer, where a long list cannot hide it. */
export function ExactSplitTotal({ control, isInvalid }: ExactSplitTotalProps): ReactElement | null {
  const { formatMoney } = useMoneyFormatter();
  const { split, errorById, unassignedMinor, amountMinor, currency } = useSplitReading(control);

  function describeTotal(): string {
    if (amountMinor === undefined) {
      return 'Enter the whole amount above.';
    }
    if (isInvalid && errorById.size > 0) {
      return 'Check the marked amount first.';
    }
    if (unassignedMinor === 0) {
      return `Adds up to ${formatMoney(Math.abs(amountMinor), currency)}.`;
    }
    const differenceText = formatMoney(Math.abs(unassignedMinor), currency);
    return unassignedMinor > 0
      ? `${differenceText} left to assign.`
      : `${differenceText} more than the amount.`;
  }

  const text = describeTotal();
  useAnnouncement(isInvalid ? text : undefined);
  if (split.method !== 'exact') {
    return null;
  }
  return (
    <Text variant="caption" align="center" {...(isInvalid && { role: 'alert', color: 'error' })}>
      {text}
    </Text>
  );
}
