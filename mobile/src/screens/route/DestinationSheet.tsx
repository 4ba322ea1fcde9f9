import {
  convertGazetteerPlace,
  getPlaceKey,
  type PlaceInput,
  type RouteStop,
} from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BottomSheet, Card, ListRow, SearchInput, Text } from '../../components';
import { filterOptions } from '../../components/form/filter-options';
import { usePlaceSearch, type PlaceSearchResult } from '../../hooks/usePlaceSearch';
import { hasStopAt, type RouteCatalogue } from './route-catalogue';

export interface DestinationSheetProps {
  stops: readonly RouteStop[];
  catalogue: RouteCatalogue;
  onSelect: (place: PlaceInput) => void;
  onClose: () => void;
}

const EMPTY_TEXTS: Record<PlaceSearchResult['status'], string> = {
  idle: 'Type the name of a city, a town or an island.',
  searching: 'Searching…',
  done: 'Nothing found. Try the nearest town.',
  failed: "Can't search right now. Only the destinations on this phone are listed.",
};

/** Searches for a destination. The catalogue's and the route's own are listed offline too. */
export function DestinationSheet({
  stops,
  catalogue,
  onSelect,
  onClose,
}: DestinationSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const center = stops.at(-1)?.place ?? catalogue.place;
  const search = usePlaceSearch({
    query,
    category: 'city',
    near: center && { lat: center.lat, lng: center.lng },
  });
  const knownOptions = [
    ...catalogue.destinations
      .filter(({ place }) => !hasStopAt(stops, place))
      .map(({ place }): PlaceInput => convertGazetteerPlace(place)),
    ...stops.map(({ place }) => place),
  ].map((place) => ({ value: place, label: place.name }));
  const matches = [
    ...filterOptions(knownOptions, query).map(({ value }) => value),
    ...search.places.map((place) => convertGazetteerPlace(place)),
  ];
  const placesByKey = new Map(matches.map((place) => [getPlaceKey(place), place]));

  return (
    <BottomSheet isOpen height="full" title="Add a destination" onClose={onClose}>
      <SearchInput
        label="Search destinations"
        placeholder="City, town or island"
        autoFocus
        value={query}
        onChange={setQuery}
      />
      {(matches.length === 0 || search.status === 'failed') && (
        <Text variant="caption">{EMPTY_TEXTS[search.status]}</Text>
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        {matches.length > 0 && (
          <Card padding="rows">
            {Array.from(placesByKey, ([key, place]) => (
              <ListRow
                key={key}
                title={place.name}
                subtitle={place.address}
                onPress={() => {
                  onClose();
                  onSelect(place);
                }}
              />
            ))}
          </Card>
        )}
      </ScrollView>
    </BottomSheet>
  );
}
