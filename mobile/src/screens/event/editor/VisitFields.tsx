import type { ReactElement } from 'react';
import { Columns } from '../../../components';
import { DurationField } from './DurationField';
import { DayField, StartTimeField, StartZoneField } from './StartFields';
import type { EventFormProps } from './useEventForm';

export function VisitFields({ form }: EventFormProps): ReactElement {
  return (
    <>
      <DayField form={form} />
      <Columns>
        <StartTimeField form={form} label="Start" />
        <DurationField form={form} />
      </Columns>
      {form.values.startTime !== null && <StartZoneField form={form} label="Time zone" />}
    </>
  );
}
