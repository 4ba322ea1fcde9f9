import type { ReactElement } from 'react';
import { Columns, DateTimeField } from '../../../components';
import { getDateTimeInput } from './date-time-inputs';
import { DayField, StartTimeField, StartZoneField } from './StartFields';
import type { EventFormProps } from './useEventForm';

export function ReturnFields({ form }: EventFormProps): ReactElement {
  const { errors } = form.formState;
  return (
    <Columns>
      <DateTimeField
        {...getDateTimeInput(form, 'returnDate')}
        error={errors.returnDate?.message}
        onClear={form.values.isRental ? undefined : () => form.changeValues({ returnDate: null })}
      />
      <DateTimeField
        {...getDateTimeInput(form, 'returnTime')}
        error={errors.checkOutTime?.message}
      />
    </Columns>
  );
}

export function RentalFields({ form }: EventFormProps): ReactElement {
  return (
    <>
      <DayField form={form} />
      <Columns>
        <StartTimeField form={form} />
        <StartZoneField form={form} label="Time zone" />
      </Columns>
      <ReturnFields form={form} />
    </>
  );
}
