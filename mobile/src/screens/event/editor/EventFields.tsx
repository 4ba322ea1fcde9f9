import { EVENT_TYPES, getTypeChanges, type EventType } from '@daybyday/core';
import type { ComponentType, ReactElement } from 'react';
import { Chip, ChipGroup, FormTextField } from '../../../components';
import { getEventIcon } from '../../../components/event';
import { EVENT_LABELS } from '../../../format';
import { BookingFields } from './BookingFields';
import { JourneyFields } from './JourneyFields';
import { PlaceFields, type PlaceFieldsProps } from './PlaceFields';
import { ReminderField } from './ReminderField';
import { StayFields } from './StayFields';
import type { EventFormProps } from './useEventForm';
import { VisitFields } from './VisitFields';

const TIMING_FIELDS: Record<EventType, ComponentType<EventFormProps>> = {
  activity: VisitFields,
  meal: VisitFields,
  transport: JourneyFields,
  flight: JourneyFields,
  lodging: StayFields,
  other: VisitFields,
};

export function EventFields({ form, unlocatedPlaceName }: PlaceFieldsProps): ReactElement {
  const { control, values } = form;
  const TimingFields = TIMING_FIELDS[values.type];
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Name it, or pick a place below"
        autoFocus={form.formState.defaultValues?.title === ''}
        enterKeyHint="done"
      />
      <ChipGroup role="radiogroup" aria-label="Type">
        {EVENT_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={EVENT_LABELS[type].type}
            icon={getEventIcon({ type })}
            isSelected={type === values.type}
            onPress={() => form.changeValues(getTypeChanges(form, type))}
          />
        ))}
      </ChipGroup>
      <PlaceFields form={form} unlocatedPlaceName={unlocatedPlaceName} />
      <TimingFields form={form} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Tips, who to ask for, what to bring"
        multiline
      />
      {values.startTime !== null && <ReminderField form={form} />}
      <BookingFields form={form} />
    </>
  );
}
