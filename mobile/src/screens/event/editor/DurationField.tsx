import type { ReactElement } from 'react';
import { FormTextField } from '../../../components';
import { joinDetails, useFormatters } from '../../../format';
import type { EventFormProps } from './useEventForm';

/** The hint shows how the text was read. */
export function DurationField({ form }: EventFormProps): ReactElement {
  const { formatDuration, formatTime } = useFormatters();
  const { durationMin, end } = form.timing;
  const reading = formatDuration(durationMin);
  return (
    <FormTextField
      control={form.control}
      name="durationText"
      label="Duration"
      placeholder="90 or 1h30"
      hint={joinDetails(
        durationMin > 0 && reading !== form.values.durationText && reading,
        end && `Until ${formatTime(end.time)}`,
      )}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
