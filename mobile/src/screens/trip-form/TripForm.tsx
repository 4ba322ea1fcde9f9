import { PACE_LIMIT_MINUTES, PACES } from '@daybyday/core';
import type { ReactElement, ReactNode } from 'react';
import { FormField, FormTextField, SegmentedControl, TimezoneField } from '../../components';
import { capitalizeText } from '../../format';
import { DestinationField, type DestinationFieldProps } from './DestinationField';
import { InterestsField } from './InterestsField';
import { setFormValues } from './trip-form-schema';
import { TripDateFields } from './TripDateFields';

const PACE_OPTIONS = PACES.map((pace) => ({
  value: pace,
  label: capitalizeText(pace),
  description: `Up to ${PACE_LIMIT_MINUTES[pace] / 60} hours of plans a day`,
}));

interface TripFormFieldsProps extends DestinationFieldProps {
  /** Follows the dates. */
  routeButton?: ReactNode;
}

export function TripForm({
  form,
  routeButton,
  onDestinationFocusChange,
}: TripFormFieldsProps): ReactElement {
  const { control } = form;
  return (
    <>
      <DestinationField form={form} onDestinationFocusChange={onDestinationFocusChange} />
      <FormTextField control={control} name="title" label="Title" placeholder="Name your trip" />
      <TripDateFields form={form} />
      {routeButton}
      <FormField
        control={control}
        name="interests"
        render={(field) => <InterestsField {...field} />}
      />
      <FormField
        control={control}
        name="pace"
        render={(field) => <SegmentedControl {...field} label="Pace" options={PACE_OPTIONS} />}
      />
      <FormTextField
        control={control}
        name="description"
        label="Anything else?"
        placeholder="Late starts, seafood, one sunset spot"
        multiline
      />
      <FormField
        control={control}
        name="timezone"
        render={(field) => (
          <TimezoneField
            {...field}
            label="Time zone"
            onChange={(timezone) => setFormValues(form, { timezone, isTimezoneChosen: true })}
          />
        )}
      />
    </>
  );
}
