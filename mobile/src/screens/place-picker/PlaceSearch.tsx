import { getPlaceKey, isVisitable, type Coordinates, type PlaceInput } from '@daybyday/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, ListRow, SearchInput, Stack, Text } from '../../components';
import { getPlaceIcon } from '../../components/event';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount, useFormatters } from '../../format';
import { SPACING } from '../../theme';
import {
  describeDistantPlace,
  describeNearestStop,
  describePlaceHours,
  getUncreditedDescription,
} from '../../format/describe-place';
import { AboutButton } from '../place/AboutButton';
import { usePlaceOptions, type PlaceOptions, type PlaceScope } from './usePlaceOptions';

export interface PlaceSearchProps {
  scope: PlaceScope;
  /** Where the day is spent. */
  center: Coordinates | null;
  query: string;
  /** `query` as a place of the user's own, in each town that is likely. */
  ownPlaces: PlaceInput[];
  onChangeQuery: (query: string) => void;
  onSelect: (place: PlaceInput) => void;
  onOpenPlace: (place: PlaceInput) => void;
  onAddCustomPlace: () => void;
}

function getStatusText({ status, sections }: PlaceOptions): string | null {
  if (status === 'failed') {
    return "Can't search right now, except among the places on this phone. You can also add your own.";
  }
  if (sections.length > 0 || status === 'idle') {
    return null;
  }
  return status === 'searching'
    ? 'Searching…'
    : 'Nothing found. Try another name, or add your own.';
}

export function PlaceSearch({
  scope,
  center,
  query,
  ownPlaces,
  onChangeQuery,
  onSelect,
  onOpenPlace,
  onAddCustomPlace,
}: PlaceSearchProps): ReactElement {
  const formatters = useFormatters();
  const options = usePlaceOptions(scope, center, query);
  const statusText = getStatusText(options);
  const placeCount = options.sections.flatMap(({ places }) => places).length;
  const resultText =
    options.status === 'done' ? `${formatCount(placeCount, 'place')} found` : undefined;
  useAnnouncement(statusText ?? resultText);

  function describeSurroundings(place: PlaceInput): string | undefined {
    if (scope.eventType === 'flight') {
      return undefined;
    }
    const distanceText = describeDistantPlace(place, center, formatters);
    if (!scope.day) {
      return distanceText;
    }
    return [
      describeNearestStop(place, scope.day, formatters) ?? distanceText,
      describePlaceHours(place, scope.day.date, formatters),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <>
      <SearchInput
        label="Search places"
        placeholder={
          scope.eventType === 'flight' ? 'City, airport or code' : 'Name, or a pasted map link'
        }
        autoFocus
        value={query}
        onChange={onChangeQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {statusText && <Text variant="caption">{statusText}</Text>}
        {options.sections.map(({ title, places }) => (
          <Stack key={title} gap="xs">
            <Text role="heading" variant="meta">
              {title}
            </Text>
            <Card padding="rows">
              {places.map((place) => (
                <ListRow
                  key={getPlaceKey(place)}
                  icon={getPlaceIcon(place)}
                  title={place.name}
                  subtitle={[place.address, getUncreditedDescription(place)]
                    .filter(Boolean)
                    .join('\n')}
                  meta={describeSurroundings(place)}
                  action={isVisitable(place) && <AboutButton place={place} onOpen={onOpenPlace} />}
                  onPress={() => onSelect(place)}
                />
              ))}
            </Card>
          </Stack>
        ))}
        <Card padding="rows">
          {ownPlaces.map((place) => (
            <ListRow
              key={getPlaceKey(place)}
              aria-label={`Use “${place.name}” in ${place.address}`}
              icon={MapPinPlus}
              title={`Use “${place.name}”`}
              subtitle={place.address}
              onPress={() => onSelect(place)}
            />
          ))}
          <ListRow
            aria-label="Add your own place"
            icon={MapPinPlus}
            tone="neutral"
            title="Add your own place"
            subtitle="With an address, a map link or a pin"
            hasChevron
            onPress={onAddCustomPlace}
          />
        </Card>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingBottom: SPACING.xs },
});
