import { MAX_TRIP_DAYS } from '@daybyday/core';
import type { ReactElement } from 'react';
import { DateTimeField, Stepper, Columns } from '../../../components';
import { getUntimedLabel } from '../../../format';
import { getDateTimeInput } from './date-time-inputs';
import { DayField, StartTimeField, StartZoneField } from './StartFields';
import type { EventFormProps } from './useEventForm';

const USUAL_CHECK_OUT = '11:00';

/** The check-out time is stored on the booking, so setting it marks the stay as booked. */
export function StayFields({ form }: EventFormProps): ReactElement {
  const { values, changeValues } = form;
  const checkOutTime = values.isBooked ? values.checkOutTime : null;
  return (
    <>
      <DayField form={form} />
      <Columns>
        <StartTimeField form={form} />
        <Stepper
          label="Nights"
          min={1}
          max={MAX_TRIP_DAYS}
          value={values.nightCount}
          onChange={(nightCount) => changeValues({ nightCount })}
        />
      </Columns>
      <Columns>
        <DateTimeField
          mode="time"
          label="Check-out time"
          placeholder={getUntimedLabel(values)}
          value={checkOutTime}
          initialValue={USUAL_CHECK_OUT}
          onChange={(time) => changeValues({ checkOutTime: time, isBooked: true })}
          onClear={() => changeValues({ checkOutTime: null })}
        />
        <DateTimeField {...getDateTimeInput(form, 'checkOutDate')} />
      </Columns>
      {(values.startTime ?? checkOutTime) !== null && (
        <StartZoneField form={form} label="Time zone" />
      )}
    </>
  );
}
