import {
  getEventEnd,
  getStartTimeChanges,
  getZoneChanges,
  isBlockingEvent,
  type LocalTime,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { DateTimeField, SelectField, TimezoneField } from '../../../components';
import { getUntimedLabel, useFormatters } from '../../../format';
import type { EventForm, EventFormProps } from './useEventForm';

interface StartFieldProps extends EventFormProps {
  label: string;
}

const USUAL_DAY_START = '09:00';
const USUAL_CHECK_IN = '15:00';

/** The picker opens where the day's last event ends. */
function suggestStartTime({ values, timing }: EventForm): LocalTime {
  if (values.type === 'lodging') {
    return USUAL_CHECK_IN;
  }
  const lastEvent = timing.day.events.filter(isBlockingEvent).at(-1);
  const end = lastEvent && getEventEnd(lastEvent);
  return end?.dayOffset === 0 ? end.time : USUAL_DAY_START;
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

export function StartTimeField({ form, label }: StartFieldProps): ReactElement {
  return (
    <DateTimeField
      mode="time"
      label={label}
      placeholder={getUntimedLabel(form.values)}
      value={form.values.startTime}
      initialValue={suggestStartTime(form)}
      onChange={(startTime) => form.changeValues(getStartTimeChanges(form, startTime))}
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
