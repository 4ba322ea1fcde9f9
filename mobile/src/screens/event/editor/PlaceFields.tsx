import {
  getEndPlaceChanges,
  getPlaceChanges,
  isJourney,
  type PlaceInput,
  type PlaceSelection,
} from '@daybyday/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { PickerField } from '../../../components';
import { PlacePickerSheet } from '../../place-picker/PlacePickerSheet';
import type { EventFormProps } from './useEventForm';

export interface PlaceFieldsProps extends EventFormProps {
  /** The name of a place that has no coordinates yet. */
  unlocatedPlaceName?: string;
}

interface PlaceFieldProps extends PlaceFieldsProps {
  label: string;
  place: PlaceInput | null;
  onChange: (selection: PlaceSelection | null) => void;
}

function PlaceField({
  form,
  unlocatedPlaceName,
  label,
  place,
  onChange,
}: PlaceFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isFlight = form.values.type === 'flight';
  const initialQuery = place ? undefined : unlocatedPlaceName;
  return (
    <>
      <PickerField
        label={label}
        icon={MapPin}
        placeholder={isFlight ? 'Find an airport' : 'Find a place'}
        hint={initialQuery && `“${initialQuery}” isn't on the map yet. You can add it here.`}
        valueText={place?.name ?? null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <PlacePickerSheet
          title={label}
          scope={{ tripId: form.plan.id, day: form.timing.day, isForFlight: isFlight }}
          initialQuery={initialQuery}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PlaceFields({ form, unlocatedPlaceName }: PlaceFieldsProps): ReactElement {
  const { values, changeValues } = form;
  return (
    <>
      <PlaceField
        form={form}
        unlocatedPlaceName={unlocatedPlaceName}
        label={isJourney(values) ? 'From' : 'Place'}
        place={values.place}
        onChange={(selection) => changeValues(getPlaceChanges(form, selection))}
      />
      {isJourney(values) && (
        <PlaceField
          form={form}
          label="To"
          place={values.endPlace}
          onChange={(selection) => changeValues(getEndPlaceChanges(form, selection?.place ?? null))}
        />
      )}
    </>
  );
}
