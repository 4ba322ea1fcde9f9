import { buildSettlementOps, parseAmount, type Debt, type Trip } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormTextField, Text, useFormSubmit, useZodForm } from '../../components';
import { capitalizeText, useMoneyFormatter } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useParticipants } from '../../hooks/useParticipants';
import { ParticipantField } from './ParticipantField';
import { readParsedNumber } from './read-parsed-number';

export interface SettleUpFormProps {
  trip: Trip;
  debt: Debt;
  onClose: () => void;
}

export function SettleUpForm({ trip, debt, onClose }: SettleUpFormProps): ReactElement {
  const commitChangeSet = useCommitChangeSet(trip.id);
  const { decimalSeparator, formatAmountInput, formatMoney } = useMoneyFormatter();
  const { participants, getName } = useParticipants(trip.id);
  const [creditorId, setCreditorId] = useState(debt.creditorId);
  const otherIds = participants
    .map(({ id }) => id)
    .filter((id) => id !== debt.debtorId && id !== debt.creditorId);
  // With the state at opening, a payment that the other person records meanwhile counts once.
  const [initialState] = useState(useTripState(trip.id));
  const [currency] = useState(trip.currency);
  const names = { payerName: getName(debt.debtorId), recipientName: getName(creditorId) };
  const schema = z.object({ amount: z.string() }).transform(({ amount }, context) => ({
    amountMinor: readParsedNumber(
      parseAmount(amount, currency, decimalSeparator),
      'amount',
      context,
    ),
  }));
  const form = useZodForm(schema, { amount: formatAmountInput(debt.amountMinor, currency) });
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const submission = useFormSubmit(form, async ({ amountMinor }) => {
    await commitChangeSet({
      description: {
        code: 'payment_added',
        ...names,
        formattedAmount: formatMoney(amountMinor, currency),
      },
      buildOps: () => buildSettlementOps(initialState, { ...debt, creditorId, amountMinor }),
    });
    onClose();
  });

  function describeRemainder(): string {
    const amount = parseAmount(amountText, currency, decimalSeparator);
    const remainderMinor = amount.status === 'ok' ? debt.amountMinor - amount.value : 0;
    if (remainderMinor === 0) {
      return `The whole debt is ${formatMoney(debt.amountMinor, currency)}. You can record part of it.`;
    }
    const remainderText = formatMoney(Math.abs(remainderMinor), currency);
    return remainderMinor > 0
      ? `${remainderText} will still be owed.`
      : `That is ${remainderText} more than the debt.`;
  }

  return (
    <>
      <Text variant="bodyStrong">
        {capitalizeText(`${names.payerName} paid ${names.recipientName}`)}
      </Text>
      <FormTextField
        control={form.control}
        name="amount"
        label={`Amount in ${currency}`}
        hint={describeRemainder()}
        inputMode="decimal"
        selectTextOnFocus
      />
      {otherIds.length > 0 && (
        <ParticipantField
          tripId={trip.id}
          label="Paid to"
          participantIds={[debt.creditorId, ...otherIds]}
          value={creditorId}
          onChange={setCreditorId}
        />
      )}
      {submission.errorBanner}
      <Button
        label="Record payment"
        size="large"
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
