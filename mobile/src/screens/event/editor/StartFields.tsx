import { getStartTimeChanges, getZoneChanges } from '@daybyday/core';
import type { ReactElement } from 'react';
import { DateTimeField, SelectField, TimezoneField } from '../../../components';
import { getUntimedLabel, useFormatters } from '../../../format';
import { getDateTimeInput } from './date-time-inputs';
import type { EventFormProps } from './useEventForm';

interface StartFieldProps extends EventFormProps {
  label: string;
}

export function DayField({ form }: EventFormProps): ReactElement {
  const { formatDayTitle } = useFormatters();
  const dayId = form.timing.day.id;
  const isRemoved = dayId !== form.values.dayId;
  return (
    <SelectField
      label="Day"
      hint={isRemoved ? "The trip's dates have changed. This is now the nearest day." : undefined}
      options={form.plan.days.map((day) => ({ value: day.id, label: formatDayTitle(day) }))}
      value={dayId}
      onChange={(nextDayId) => form.changeValues({ dayId: nextDayId })}
    />
  );
}

export function StartTimeField({ form }: EventFormProps): ReactElement {
  return (
    <DateTimeField
      {...getDateTimeInput(form, 'startTime')}
      placeholder={getUntimedLabel(form.values)}
      onClear={() => form.changeValues(getStartTimeChanges(form, null))}
    />
  );
}

export function StartZoneField({ form, label }: StartFieldProps): ReactElement {
  return (
    <TimezoneField
      label={label}
      icon={undefined}
      value={form.timing.startZone}
      onChange={(startTimezone) => form.changeValues(getZoneChanges(form, { startTimezone }))}
    />
  );
}
