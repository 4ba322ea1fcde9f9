import { buildUpdateOps, parseAmount, type Trip } from '@daybyday/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { BottomSheet, Button, FormTextField, useFormSubmit, useZodForm } from '../../components';
import { useMoneyFormatter } from '../../format';
import { useCommitForm } from '../../hooks/edit-hooks';
import { readParsedNumber } from './read-parsed-number';

export interface BudgetSheetProps {
  trip: Trip;
  isOpen: boolean;
  onClose: () => void;
}

function BudgetLimitForm({ trip, onClose }: Omit<BudgetSheetProps, 'isOpen'>): ReactElement {
  const { id: tripId, currency } = trip;
  const commitChangeSet = useCommitForm(tripId);
  const { decimalSeparator, formatAmountInput } = useMoneyFormatter();
  const schema = z.object({ limit: z.string().trim() }).transform(({ limit }, context) => ({
    budgetLimitMinor:
      limit === ''
        ? null
        : readParsedNumber(parseAmount(limit, currency, decimalSeparator), 'limit', context),
  }));
  const form = useZodForm(schema, {
    limit: trip.budgetLimitMinor === null ? '' : formatAmountInput(trip.budgetLimitMinor, currency),
  });
  const { isDirty } = form.formState;
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (values) => {
    await commitChangeSet({
      description: { code: 'budget_limit_changed' },
      // An unchanged limit must not overwrite one that a companion set in the meantime.
      buildOps: (state) => (isDirty ? buildUpdateOps(state, 'trip', tripId, values) : []),
    });
    onClose();
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="limit"
        label={`Limit in ${currency}`}
        hint="For the whole trip. Leave it empty for no limit."
        inputMode="decimal"
      />
      {errorBanner}
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}

export function BudgetLimitSheet({ trip, isOpen, onClose }: BudgetSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} title="Budget limit" onClose={onClose}>
      <BudgetLimitForm trip={trip} onClose={onClose} />
    </BottomSheet>
  );
}
