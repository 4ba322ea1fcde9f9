import { getEventKind, getKindChanges, type EventKind } from '@daybyday/core';
import { memo, useState, type ComponentType, type ReactElement } from 'react';
import { Chip, ChipGroup, FormTextField } from '../../../components';
import { EVENT_KIND_ICONS } from '../../../components/event/event-icons';
import { EVENT_LABELS } from '../../../format';
import { BookingFields } from './BookingFields';
import { GuidedEntry, listEntrySteps, type EntryStep } from './GuidedEntry';
import { JourneyFields } from './JourneyFields';
import { PlaceFields, type PlaceFieldsProps } from './PlaceFields';
import { ReminderField } from './ReminderField';
import { RentalFields } from './RentalFields';
import { StayFields } from './StayFields';
import type { EventFormProps } from './useEventForm';
import { VisitFields } from './VisitFields';

interface EventFieldsProps extends PlaceFieldsProps {
  isNew: boolean;
}

const EVENT_KINDS: EventKind[] = [
  'activity',
  'meal',
  'transport',
  'flight',
  'lodging',
  'rental',
  'other',
];

const TIMING_FIELDS: Record<EventKind, ComponentType<EventFormProps>> = {
  activity: VisitFields,
  meal: VisitFields,
  transport: JourneyFields,
  flight: JourneyFields,
  lodging: StayFields,
  rental: RentalFields,
  other: VisitFields,
};

/** Skips the three renders that saving would cause before the editor closes. */
export const EventFields = memo(
  function EventFields({ form, isNew, unlocatedPlaceName }: EventFieldsProps): ReactElement {
    const { control, values } = form;
    const [entrySteps, setEntrySteps] = useState<EntryStep[]>([]);
    const selectedKind = getEventKind(values);
    const TimingFields = TIMING_FIELDS[selectedKind];

    function selectKind(kind: EventKind): void {
      form.changeValues(getKindChanges(form, kind));
      setEntrySteps(isNew && !values.place ? listEntrySteps(kind) : []);
    }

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
          {EVENT_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={EVENT_LABELS[kind].type}
              icon={EVENT_KIND_ICONS[kind]}
              isSelected={kind === selectedKind}
              onPress={() => selectKind(kind)}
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
        {entrySteps.length > 0 && (
          <GuidedEntry
            key={entrySteps[0]}
            form={form}
            steps={entrySteps}
            onChangeSteps={setEntrySteps}
          />
        )}
      </>
    );
  },
  (_previousProps, { form }) => form.formState.isSubmitting,
);
