import { buildCurrencyChangeOps, parseExchangeRate } from '@daybyday/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  BottomSheet,
  Button,
  FormField,
  FormTextField,
  useFormSubmit,
  useZodForm,
} from '../../components';
import { useMoneyFormatter } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useLiveRecords } from '../../hooks/open-trip-hooks';
import type { BudgetSheetProps } from './BudgetLimitSheet';
import { CurrencyField } from './CurrencyField';
import { readParsedNumber } from './read-parsed-number';

function TripCurrencyForm({ trip, onClose }: Omit<BudgetSheetProps, 'isOpen'>): ReactElement {
  const commitChangeSet = useCommitChangeSet(trip.id);
  const { decimalSeparator } = useMoneyFormatter();
  const hasAmounts =
    useLiveRecords(trip.id, 'expense').length > 0 || trip.budgetLimitMinor !== null;
  const needsRate = (currency: string): boolean => hasAmounts && currency !== trip.currency;
  const schema = z
    .object({ currency: z.string(), rate: z.string() })
    .transform(({ currency, rate }, context) => ({
      currency,
      rate: needsRate(currency)
        ? readParsedNumber(parseExchangeRate(rate, decimalSeparator), 'rate', context)
        : 1,
    }));
  const form = useZodForm(schema, { currency: trip.currency, rate: '' });
  const chosenCurrency = useWatch({ control: form.control, name: 'currency' });
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(
    form,
    async ({ currency, rate }) => {
      await commitChangeSet({
        description: { code: 'currency_changed', currency },
        buildOps: (state) => buildCurrencyChangeOps(state, currency, rate),
      });
      onClose();
    },
  );
  return (
    <>
      <FormField
        control={form.control}
        name="currency"
        render={(field) => <CurrencyField {...field} />}
      />
      {needsRate(chosenCurrency) && (
        <FormTextField
          control={form.control}
          name="rate"
          label={`1 ${trip.currency} in ${chosenCurrency}`}
          hint="Converts the limit and every expense. Each keeps the amount that was paid, and whoever has settled up stays settled."
          inputMode="decimal"
        />
      )}
      {errorBanner}
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}

export function TripCurrencySheet({ trip, isOpen, onClose }: BudgetSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} title="Trip currency" onClose={onClose}>
      <TripCurrencyForm trip={trip} onClose={onClose} />
    </BottomSheet>
  );
}
