import { planVisit } from '@daybyday/core';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components';
import { useFormatters } from '../../../format';
import { useNow } from '../../../hooks/useNow';
import type { EventFormProps } from './useEventForm';

/** Offers a start at which the place is open and the day has room. */
export function FreeTimeButton({ form }: EventFormProps): ReactElement | null {
  const { formatTime } = useFormatters();
  const now = useNow();
  const { plan, eventId, values, timing } = form;
  const { day, durationMin } = timing;
  const { place } = values;
  const startTime = useMemo(
    () =>
      place &&
      planVisit(
        plan,
        day,
        { ...place, visitMinutes: durationMin || place.visitMinutes },
        now,
        eventId,
      ).event.startTime,
    [plan, day, place, durationMin, now, eventId],
  );
  if (!startTime) {
    return null;
  }
  return (
    <Button
      label={`Use the free time at ${formatTime(startTime)}`}
      icon={Clock}
      variant="tonal"
      onPress={() => form.changeValues({ startTime })}
    />
  );
}
