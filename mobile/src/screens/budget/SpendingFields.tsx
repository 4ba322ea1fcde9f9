import { EXPENSE_CATEGORIES, type TripPlan } from '@daybyday/core';
import { memo, type ReactElement } from 'react';
import { Chip, ChipGroup, Field, FormField, FormTextField, SelectField } from '../../components';
import { capitalizeText, useFormatters } from '../../format';
import { CATEGORY_ICONS } from './category-icons';
import type { ExpenseFormControl } from './expense-form';
import { SplitFields } from './SplitFields';

export interface SpendingFieldsProps {
  plan: TripPlan;
  control: ExpenseFormControl;
}

/** The fields that an expense has and a repayment does not. */
export const SpendingFields = memo(function SpendingFields({
  plan,
  control,
}: SpendingFieldsProps): ReactElement {
  const { formatDayTitle } = useFormatters();
  const dayOptions = [
    { value: null, label: 'Whole trip' },
    ...plan.days.map((day) => ({ value: day.id, label: formatDayTitle(day) })),
  ];
  return (
    <>
      <FormTextField control={control} name="note" label="What for?" placeholder="Seafood dinner" />
      <FormField
        control={control}
        name="category"
        render={({ value, onChange }) => (
          <Field label="Category">
            <ChipGroup>
              {EXPENSE_CATEGORIES.map((category) => (
                <Chip
                  key={category}
                  role="radio"
                  label={capitalizeText(category)}
                  icon={CATEGORY_ICONS[category]}
                  isSelected={value === category}
                  onPress={() => onChange(category)}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
      />
      <FormField
        control={control}
        name="dayId"
        render={(field) => <SelectField {...field} label="Day" options={dayOptions} />}
      />
      <SplitFields tripId={plan.id} control={control} />
    </>
  );
});
