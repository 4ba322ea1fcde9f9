import { getZoneChanges } from '@daybyday/core';
import type { ReactElement } from 'react';
import { Badge, DateTimeField, TimezoneField, Columns } from '../../../components';
import { getEventIcon } from '../../../components/event';
import { useFormatters } from '../../../format';
import { DurationField } from './DurationField';
import { DayField, StartTimeField, StartZoneField } from './StartFields';
import type { EventFormProps } from './useEventForm';

function ArrivalFields({ form }: EventFormProps): ReactElement {
  const { formatDayAndDate, formatDuration } = useFormatters();
  const { values, timing, changeValues } = form;
  const { end, endZone, durationMin } = timing;
  return (
    <>
      <Columns>
        <DateTimeField
          mode="time"
          label="Arrives"
          placeholder="Local time"
          error={form.formState.errors.arrivalTime?.message}
          value={values.arrivalTime ?? end?.time ?? null}
          initialValue={values.startTime ?? ''}
          onChange={(arrivalTime) => changeValues({ arrivalTime })}
          onClear={() => changeValues({ arrivalTime: null, durationText: '' })}
        />
        <TimezoneField
          label="Arrival zone"
          icon={undefined}
          value={endZone}
          onChange={(endTimezone) => changeValues(getZoneChanges(form, { endTimezone }))}
        />
      </Columns>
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
        <StartTimeField form={form} label="Departs" />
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
