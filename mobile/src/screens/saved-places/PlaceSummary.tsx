import type { LocalDate, Place } from '@daybyday/core';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, IconTile, Row, Stack, Text } from '../../components';
import { getPlaceIcon } from '../../components/event';
import { EditPlaceButton } from '../place-picker/EditPlaceButton';
import { PlaceDetails } from '../place/PlaceDetails';
import { PlaceSheet } from '../place/PlaceSheet';

export interface PlaceSummaryProps {
  place: Place;
  /** A monospace line below the address. */
  meta?: string;
  /** The day of the event at `place`. */
  date?: LocalDate;
}

/** The name and the address can be selected, to be pasted into a taxi app. */
export function PlaceSummary({ place, meta, date }: PlaceSummaryProps): ReactElement {
  // A list can recycle this component for another place while the sheet is open.
  const [openPlace, setOpenPlace] = useState<Place | null>(null);
  return (
    <>
      <Row gap="md">
        <IconTile icon={getPlaceIcon(place)} />
        <Stack isFlexible style={styles.text}>
          <Text variant="bodyStrong" selectable>
            {place.name}
          </Text>
          {place.address !== '' && (
            <Text variant="caption" selectable>
              {place.address}
            </Text>
          )}
          {meta ? <Text variant="meta">{meta}</Text> : null}
        </Stack>
        {place.providerPlaceId === null && <EditPlaceButton key={place.id} place={place} />}
        <IconButton icon={Info} label={`About ${place.name}`} onPress={() => setOpenPlace(place)} />
      </Row>
      <PlaceDetails place={place} />
      {openPlace && (
        <PlaceSheet
          tripId={place.tripId}
          place={openPlace}
          date={date}
          onClose={() => setOpenPlace(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { rowGap: 2 },
});
