import {
  getPlaceKey,
  type Coordinates,
  type PlaceInput,
  type PlaceSelection,
} from '@daybyday/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, ListRow, SearchInput, Stack, Text } from '../../components';
import { getPlaceIcon } from '../../components/event';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount, useFormatters } from '../../format';
import { SPACING } from '../../theme';
import { describeNearestStop, describePlaceHours } from '../../format/describe-place';
import { usePlaceOptions, type PlaceOptions, type PlaceScope } from './usePlaceOptions';

export interface PlaceSearchProps {
  scope: PlaceScope;
  /** Where the day is spent. */
  center: Coordinates | null;
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (selection: PlaceSelection) => void;
  onAddCustomPlace: () => void;
}

function getStatusText({ status, sections }: PlaceOptions): string | null {
  if (status === 'failed') {
    return "Can't search right now. You can still pick one of this trip's places, or add your own.";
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
  onChangeQuery,
  onSelect,
  onAddCustomPlace,
}: PlaceSearchProps): ReactElement {
  const formatters = useFormatters();
  const options = usePlaceOptions(scope, center, query);
  const statusText = getStatusText(options);
  const placeCount = options.sections.flatMap(({ selections }) => selections).length;
  const resultText =
    options.status === 'done' ? `${formatCount(placeCount, 'place')} found` : undefined;
  useAnnouncement(statusText ?? resultText);

  function describeSurroundings(place: PlaceInput): string | undefined {
    if (!scope.day || scope.isForFlight) {
      return undefined;
    }
    return [
      describeNearestStop(place, scope.day, formatters),
      describePlaceHours(place, scope.day.date, formatters),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <>
      <SearchInput
        label="Search places"
        placeholder={scope.isForFlight ? 'City, airport or code' : 'Search by name'}
        autoFocus
        value={query}
        onChange={onChangeQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {statusText && <Text variant="caption">{statusText}</Text>}
        {options.sections.map(({ title, selections }) => (
          <Stack key={title} gap="xs">
            <Text role="heading" variant="meta">
              {title}
            </Text>
            <Card padding="rows">
              {selections.map((selection) => (
                <ListRow
                  key={getPlaceKey(selection.place)}
                  icon={getPlaceIcon(selection.place)}
                  title={selection.place.name}
                  subtitle={selection.place.address}
                  meta={describeSurroundings(selection.place)}
                  onPress={() => onSelect(selection)}
                />
              ))}
            </Card>
          </Stack>
        ))}
        <Card padding="rows">
          <ListRow
            aria-label="Add your own place"
            icon={MapPinPlus}
            tone="neutral"
            title="Add your own place"
            subtitle="With a pin, coordinates or a map link"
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
