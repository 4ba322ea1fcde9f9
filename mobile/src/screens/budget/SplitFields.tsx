import { computeShares, roundAmounts, type SplitMethod } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field, SegmentedControl, Stack } from '../../components';
import { useMoneyFormatter } from '../../format';
import { describeInputError } from '../../format/describe-input-error';
import { useParticipants } from '../../hooks/useParticipants';
import type { ExpenseFormControl } from './expense-form';
import { ParticipantField } from './ParticipantField';
import { SplitRow } from './SplitRow';
import { useSplitReading } from './useSplitReading';

export interface SplitFieldsProps {
  tripId: string;
  control: ExpenseFormControl;
}

const METHOD_OPTIONS: { value: SplitMethod; label: string }[] = [
  { value: 'equal', label: 'Equally' },
  { value: 'shares', label: 'Shares' },
  { value: 'exact', label: 'Amounts' },
];

/** Offers the trip's participants, and removed ones whom the expense names. A solo trip shows nothing. */
export function SplitFields({ tripId, control }: SplitFieldsProps): ReactElement | null {
  const { participants, getLabel } = useParticipants(tripId);
  const { formatMoney } = useMoneyFormatter();
  const payerField = useController({ control, name: 'payerId' }).field;
  const { field: splitField, fieldState } = useController({ control, name: 'split' });
  const { split, errorById, amountMinor = 0, currency } = useSplitReading(control);
  const isRefund = useWatch({ control, name: 'isRefund' });
  const values = splitField.value;
  const [initialIds] = useState(Object.keys(values.shareCountById).concat(payerField.value ?? []));
  const participantIds = Array.from(new Set([...participants.map(({ id }) => id), ...initialIds]));
  if (participantIds.length < 2) {
    return null;
  }

  const shareById = roundAmounts(computeShares(amountMinor, split), amountMinor);
  const isUnshared = split.method !== 'exact' && shareById.size === 0;

  function renderRow(id: string): ReactElement {
    const shareMinor = shareById.get(id);
    const error = fieldState.invalid ? errorById.get(id) : undefined;
    return (
      <SplitRow
        key={id}
        participantId={id}
        label={getLabel(id)}
        shareText={shareMinor === undefined ? undefined : formatMoney(shareMinor, currency)}
        error={error && describeInputError(error)}
        values={values}
        onChange={splitField.onChange}
      />
    );
  }

  return (
    <>
      <ParticipantField
        tripId={tripId}
        label={isRefund ? 'Refunded to' : 'Paid by'}
        participantIds={participantIds}
        value={payerField.value}
        onChange={payerField.onChange}
      />
      <SegmentedControl
        label="Split"
        options={METHOD_OPTIONS}
        value={values.method}
        onChange={(method) => splitField.onChange({ ...values, method })}
      />
      <Field
        label="Split"
        isLabelHidden
        hint={isUnshared ? 'Nobody will owe anything for this.' : undefined}
      >
        <Stack>{participantIds.map(renderRow)}</Stack>
      </Field>
    </>
  );
}
