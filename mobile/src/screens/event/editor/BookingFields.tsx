import { getEventKind, isCheckInOnDayBefore, isJourney } from '@daybyday/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  Card,
  CODE_INPUT_PROPS,
  Columns,
  DateTimeField,
  FormTextField,
  SwitchRow,
  TextField,
} from '../../../components';
import { BOOKING_DETAIL_NAMES, EVENT_LABELS } from '../../../format';
import { CurrencyField } from '../../budget/CurrencyField';
import { ReturnFields } from './RentalFields';
import type { EventFormProps } from './useEventForm';

/** Typing a code marks the event as booked. */
function CodeField({ form }: EventFormProps): ReactElement {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name: 'confirmationCode' });
  return (
    <TextField
      {...CODE_INPUT_PROPS}
      ref={ref}
      label="Confirmation code"
      error={fieldState.error?.message}
      value={value}
      onChange={(confirmationCode) => form.changeValues({ confirmationCode, isBooked: true })}
    />
  );
}

function PaymentFields({ form }: EventFormProps): ReactElement {
  const { control, values, changeValues } = form;
  return (
    <>
      <Columns>
        <FormTextField control={control} name="priceText" label="Price" inputMode="decimal" />
        <CurrencyField
          value={values.priceCurrency ?? form.plan.currency}
          onChange={(priceCurrency) => changeValues({ priceCurrency })}
        />
      </Columns>
      <DateTimeField
        mode="date"
        label="Free cancellation until"
        placeholder="None"
        value={values.freeCancellationDate}
        initialValue={form.timing.day.date}
        onChange={(freeCancellationDate) => changeValues({ freeCancellationDate })}
        onClear={() => changeValues({ freeCancellationDate: null })}
      />
    </>
  );
}

function BookingDetailFields({ form }: EventFormProps): ReactElement {
  const { control, values, changeValues } = form;
  const labels = EVENT_LABELS[getEventKind(values)];
  const isPeriod = values.type === 'lodging' || values.isRental;
  return (
    <>
      <Columns>
        {BOOKING_DETAIL_NAMES.flatMap((name) =>
          labels[name] ? (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={labels[name]}
              autoCapitalize="words"
              autoCorrect={false}
            />
          ) : (
            []
          ),
        )}
        <FormTextField control={control} name="phone" label="Phone" inputMode="tel" />
        {!isPeriod && (
          <DateTimeField
            mode="time"
            label="Check-in time"
            hint={isCheckInOnDayBefore(values) ? 'The day before' : undefined}
            placeholder="None"
            value={values.checkInTime}
            initialValue={values.startTime ?? '12:00'}
            onChange={(checkInTime) => changeValues({ checkInTime })}
            onClear={() => changeValues({ checkInTime: null })}
          />
        )}
      </Columns>
      {!isPeriod && values.returnDate !== null && <ReturnFields form={form} />}
      <PaymentFields form={form} />
    </>
  );
}

export function BookingFields({ form }: EventFormProps): ReactElement {
  const { isBooked, isRental, type, confirmationCode } = form.values;
  const isUsuallyBooked = type === 'lodging' || isJourney({ type });
  return (
    <>
      {!isRental && (
        <Card padding="rows">
          <SwitchRow
            title="Booked"
            subtitle="Keep its code and details here"
            value={isBooked}
            onChange={(value) => form.changeValues({ isBooked: value })}
          />
        </Card>
      )}
      {(isBooked || (isUsuallyBooked && confirmationCode === '')) && <CodeField form={form} />}
      {isBooked && <BookingDetailFields form={form} />}
    </>
  );
}
