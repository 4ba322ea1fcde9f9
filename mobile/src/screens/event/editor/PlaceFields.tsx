import {
  getEndPlaceChanges,
  getPlaceChanges,
  isJourney,
  type EventFormValues,
} from '@daybyday/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { PickerField } from '../../../components';
import { PlacePickerSheet } from '../../place-picker/PlacePickerSheet';
import type { PlaceScope } from '../../place-picker/usePlaceOptions';
import type { EventFormProps } from './useEventForm';

export interface PlaceFieldsProps extends EventFormProps {
  /** The name of a place that has no coordinates yet. */
  unlocatedPlaceName?: string;
}

export type PlaceFieldName = 'place' | 'endPlace';

interface EventPlacePickerProps extends EventFormProps {
  name: PlaceFieldName;
  initialQuery?: string;
  onClose: () => void;
  /** Follows `onClose`. */
  onPicked?: () => void;
}

const PLACE_CHANGES = { place: getPlaceChanges, endPlace: getEndPlaceChanges };

function getLabel(values: EventFormValues, name: PlaceFieldName): string {
  if (values.isRental) {
    return name === 'place' ? 'Pick up at' : 'Return at';
  }
  if (isJourney(values)) {
    return name === 'place' ? 'From' : 'To';
  }
  return 'Place';
}

function getPlaceholder(values: EventFormValues, name: PlaceFieldName): string {
  if (values.isRental && name === 'endPlace') {
    return 'The same place';
  }
  return values.type === 'flight' ? 'Find an airport' : 'Find a place';
}

/** A journey leaves from where its day starts, and it and a stay lead to where the day ends. */
function getDayPart(values: EventFormValues, name: PlaceFieldName): PlaceScope['dayPart'] {
  if (values.type === 'lodging' || name === 'endPlace') {
    return 'end';
  }
  return isJourney(values) && !values.isRental ? 'start' : 'main';
}

export function EventPlacePicker({
  form,
  name,
  initialQuery,
  onClose,
  onPicked,
}: EventPlacePickerProps): ReactElement {
  const { values, plan, timing } = form;
  const isUnlocatedStay = values.type === 'lodging' && !values.place;
  return (
    <PlacePickerSheet
      title={getLabel(values, name)}
      scope={{
        tripId: plan.id,
        day: timing.day,
        dayPart: getDayPart(values, name),
        eventType: values.type,
      }}
      initialQuery={initialQuery ?? (isUnlocatedStay ? values.title : '')}
      onSelect={(place) => {
        form.changeValues(PLACE_CHANGES[name](form, place));
        onPicked?.();
      }}
      onClose={onClose}
    />
  );
}

function PlaceField({
  form,
  name,
  unlocatedPlaceName,
}: PlaceFieldsProps & { name: PlaceFieldName }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const place = form.values[name];
  const initialQuery = place ? undefined : unlocatedPlaceName;
  return (
    <>
      <PickerField
        label={getLabel(form.values, name)}
        icon={MapPin}
        placeholder={getPlaceholder(form.values, name)}
        hint={initialQuery && `“${initialQuery}” isn't on the map yet. You can add it here.`}
        valueText={place?.name ?? null}
        onPress={() => setIsOpen(true)}
        onClear={() => form.changeValues(PLACE_CHANGES[name](form, null))}
      />
      {isOpen && (
        <EventPlacePicker
          form={form}
          name={name}
          initialQuery={initialQuery}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PlaceFields({ form, unlocatedPlaceName }: PlaceFieldsProps): ReactElement {
  return (
    <>
      <PlaceField form={form} name="place" unlocatedPlaceName={unlocatedPlaceName} />
      {isJourney(form.values) && <PlaceField form={form} name="endPlace" />}
    </>
  );
}
