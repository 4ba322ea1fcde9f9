import type { ReactElement } from 'react';
import { Columns } from '../../../components';
import { DurationField } from './DurationField';
import { FreeTimeButton } from './FreeTimeButton';
import { DayField, StartTimeField, StartZoneField } from './StartFields';
import type { EventFormProps } from './useEventForm';

export function VisitFields({ form }: EventFormProps): ReactElement {
  return (
    <>
      <DayField form={form} />
      <Columns>
        <StartTimeField form={form} />
        <DurationField form={form} />
      </Columns>
      {form.values.startTime === null ? (
        <FreeTimeButton form={form} />
      ) : (
        <StartZoneField form={form} label="Time zone" />
      )}
    </>
  );
}
