import {
  addDaysToDate,
  getArrivalDateChanges,
  getZoneChanges,
  MAX_TRIP_DAYS,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { Badge, DateTimeField, TimezoneField, Columns } from '../../../components';
import { getEventIcon } from '../../../components/event';
import { useFormatters } from '../../../format';
import { getDateTimeInput } from './date-time-inputs';
import { DurationField } from './DurationField';
import { DayField, StartTimeField, StartZoneField } from './StartFields';
import type { EventFormProps } from './useEventForm';

function ArrivalFields({ form }: EventFormProps): ReactElement {
  const { formatDayAndDate, formatDuration } = useFormatters();
  const { values, timing, changeValues } = form;
  const { day, end, endZone, durationMin } = timing;
  return (
    <>
      <Columns>
        <DateTimeField
          {...getDateTimeInput(form, 'arrivalTime')}
          placeholder="Local time"
          error={form.formState.errors.arrivalTime?.message}
          onClear={() =>
            changeValues({ arrivalTime: null, arrivalDayOffset: null, durationText: '' })
          }
        />
        <TimezoneField
          label="Arrival zone"
          icon={undefined}
          value={endZone}
          onChange={(endTimezone) => changeValues(getZoneChanges(form, { endTimezone }))}
        />
      </Columns>
      <DateTimeField
        mode="date"
        label="Arrival date"
        value={end?.date ?? addDaysToDate(day.date, values.arrivalDayOffset ?? 0)}
        initialValue={day.date}
        // Crossing the date line eastwards can end on the day before.
        minimumDate={addDaysToDate(day.date, -1)}
        maximumDate={addDaysToDate(day.date, MAX_TRIP_DAYS)}
        onChange={(date) => changeValues(getArrivalDateChanges(form, date))}
      />
      {end && (
        <Badge
          icon={getEventIcon(values)}
          label={`${formatDuration(durationMin)} · arrives ${formatDayAndDate(end.date)}`}
        />
      )}
    </>
  );
}

export function JourneyFields({ form }: EventFormProps): ReactElement {
  const isTimed = form.values.startTime !== null;
  return (
    <>
      <DayField form={form} />
      <Columns>
        <StartTimeField form={form} />
        {isTimed ? (
          <StartZoneField form={form} label="Departure zone" />
        ) : (
          <DurationField form={form} />
        )}
      </Columns>
      {isTimed && <ArrivalFields form={form} />}
    </>
  );
}
