import { isCheckInOnDayBefore } from '@daybyday/core';
import type { ReactElement } from 'react';
import {
  Card,
  CODE_INPUT_PROPS,
  DateTimeField,
  FormTextField,
  SwitchRow,
  Columns,
} from '../../../components';
import { EVENT_LABELS } from '../../../format';
import type { EventFormProps } from './useEventForm';

interface BookingTimeFieldProps extends EventFormProps {
  name: 'checkInTime' | 'checkOutTime';
  label: string;
  hint?: string;
}

function BookingTimeField({ form, name, label, hint }: BookingTimeFieldProps): ReactElement {
  return (
    <DateTimeField
      mode="time"
      label={label}
      hint={hint}
      placeholder="None"
      error={form.formState.errors[name]?.message}
      value={form.values[name]}
      initialValue={form.values.startTime ?? '12:00'}
      onChange={(time) => form.changeValues({ [name]: time })}
      onClear={() => form.changeValues({ [name]: null })}
    />
  );
}

function ReturnFields({ form }: EventFormProps): ReactElement {
  const { date } = form.timing.day;
  return (
    <Columns>
      <DateTimeField
        mode="date"
        label="Booked until"
        placeholder="For a hire car or a pass"
        value={form.values.returnDate}
        initialValue={date}
        minimumDate={date}
        onChange={(returnDate) => form.changeValues({ returnDate })}
        onClear={() => form.changeValues({ returnDate: null })}
      />
      {form.values.returnDate !== null && (
        <BookingTimeField form={form} name="checkOutTime" label="End time" />
      )}
    </Columns>
  );
}

function BookingDetailFields({ form }: EventFormProps): ReactElement {
  const { control, values } = form;
  const labels = EVENT_LABELS[values.type];
  const isStay = values.type === 'lodging';
  const hasReturn = values.type === 'transport' || (!isStay && values.returnDate !== null);
  return (
    <>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="confirmationCode"
        label="Confirmation code"
      />
      <FormTextField
        control={control}
        name="provider"
        label={labels.provider}
        autoCapitalize="words"
      />
      <Columns>
        <FormTextField control={control} name="seat" label={labels.seat} autoCorrect={false} />
        {!isStay && (
          <BookingTimeField
            form={form}
            name="checkInTime"
            label="Check-in time"
            hint={isCheckInOnDayBefore(values) ? 'The day before' : undefined}
          />
        )}
      </Columns>
      {hasReturn && <ReturnFields form={form} />}
    </>
  );
}

export function BookingFields({ form }: EventFormProps): ReactElement {
  return (
    <>
      <Card padding="rows">
        <SwitchRow
          title="Booked"
          subtitle="Keep its code and details here"
          value={form.values.isBooked}
          onChange={(isBooked) => form.changeValues({ isBooked })}
        />
      </Card>
      {form.values.isBooked && <BookingDetailFields form={form} />}
    </>
  );
}
