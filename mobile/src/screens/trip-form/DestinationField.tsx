import type { GazetteerPlace } from '@daybyday/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Card, ListRow, Stack, TextField } from '../../components';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount } from '../../format';
import { getDestinationName } from '../../format/describe-route';
import { usePlaceSearch, type PlaceSearchResult } from '../../hooks/usePlaceSearch';
import { formatCity, getCityValues } from './destination';
import { setFormValues, type TripFormProps, type TripFormValues } from './trip-form-schema';

export interface DestinationFieldProps extends TripFormProps {
  onDestinationFocusChange?: (isFocused: boolean) => void;
}

const MAX_SUGGESTIONS = 4;

function getHint({ status, places }: PlaceSearchResult): string | undefined {
  if (status === 'failed') {
    return "Can't search right now. Keep what you typed and check the time zone below.";
  }
  if (status === 'done' && places.length === 0) {
    return 'No city by that name. Keep what you typed and check the time zone below.';
  }
  return undefined;
}

export function DestinationField({
  form,
  onDestinationFocusChange,
}: DestinationFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'destination' });
  const [query, setQuery] = useState('');
  const search = usePlaceSearch({ query, category: 'city' });
  const destination = field.value ?? '';
  const cities = search.places.slice(0, MAX_SUGGESTIONS);
  const hint = getHint(search);
  useAnnouncement(cities.length > 0 ? `${formatCount(cities.length, 'suggestion')} below` : hint);

  /** The title follows the destination until the user writes their own. */
  function changeDestination(values: Partial<TripFormValues>): void {
    if (['', getDestinationName(destination)].includes(form.getValues('title'))) {
      setFormValues(form, { title: getDestinationName(values.destination ?? '') });
    }
    setFormValues(form, values);
  }

  function changeText(text: string): void {
    setQuery(text);
    changeDestination({
      destination: text,
      destinationLat: null,
      destinationLng: null,
      destinationPlace: null,
    });
  }

  function selectCity(city: GazetteerPlace): void {
    setQuery('');
    changeDestination(getCityValues(city, form.getValues('isTimezoneChosen')));
    Keyboard.dismiss();
  }

  return (
    <Stack gap="xs">
      <TextField
        ref={field.ref}
        label="Destination"
        placeholder="Where are you going?"
        icon={MapPin}
        autoCapitalize="words"
        autoCorrect={false}
        value={destination}
        hint={hint}
        error={fieldState.error?.message}
        onChange={changeText}
        onFocus={() => onDestinationFocusChange?.(true)}
        onBlur={() => onDestinationFocusChange?.(false)}
      />
      {cities.length > 0 && (
        <Card padding="rows">
          {cities.map((city) => (
            <ListRow
              key={city.id}
              aria-label={formatCity(city)}
              title={city.name}
              subtitle={city.address}
              onPress={() => selectCity(city)}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}
