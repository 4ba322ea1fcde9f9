import { isSameRegion, type Coordinates, type Town } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { Card, ListRow, TextField } from '../../components';
import type { FieldBinding } from '../../components/form/FormField';
import { filterOptions } from '../../components/form/filter-options';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';

export interface TownFieldProps extends FieldBinding<Town | null> {
  /** Offered first, and without a connection. */
  tripTowns: Town[];
  center: Coordinates | null;
}

const MAX_SEARCH_RESULTS = 4;

export function TownField({
  tripTowns,
  center,
  value,
  error,
  onChange,
}: TownFieldProps): ReactElement {
  const [query, setQuery] = useState('');
  const { places } = usePlaceSearch({ query, category: 'city', near: center });
  const tripOptions = filterOptions(
    tripTowns.map((town) => ({ value: town, label: town.name, description: 'In this trip' })),
    query,
  );
  const searchOptions = places
    .filter(
      (place) =>
        !tripOptions.some(
          ({ value: town }) => town.name === place.name && isSameRegion(town, place),
        ),
    )
    .slice(0, MAX_SEARCH_RESULTS)
    .map((place) => ({ value: place, label: place.name, description: place.address }));
  const options = [...tripOptions, ...searchOptions];
  return (
    <>
      <TextField
        label="Town"
        hint="It shows at the town's centre until it has a pin."
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        error={error}
        value={value?.name ?? query}
        onChange={(text) => {
          setQuery(text);
          onChange(null);
        }}
      />
      {!value && options.length > 0 && (
        <Card padding="rows">
          {options.map(({ value: { name, lat, lng, timezone }, description }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={description}
              onPress={() => onChange({ name, lat, lng, timezone })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
