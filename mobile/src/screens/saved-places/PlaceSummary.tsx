import type { LocalDate, Place } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconTile, Row, Stack, Text } from '../../components';
import { getPlaceIcon } from '../../components/event';
import { SPACING } from '../../theme';
import { EditPlaceButton } from '../place-picker/EditPlaceButton';
import { AboutButton } from '../place/AboutButton';
import { PlaceDetails } from '../place/PlaceDetails';
import { usePlaceSheet } from '../place/usePlaceSheet';

export interface PlaceSummaryProps {
  place: Place;
  /** A monospace line below the address. */
  meta?: string;
  /** The day of the event at `place`. */
  date?: LocalDate;
}

/** In a narrower window, two buttons side by side leave too little width for the name. */
const MIN_WIDTH_FOR_BUTTON_ROW = 360;

/** The name and the address can be selected, to be pasted into a taxi app. */
export function PlaceSummary({ place, meta, date }: PlaceSummaryProps): ReactElement {
  const { openPlace, placeSheet } = usePlaceSheet({ tripId: place.tripId, date });
  const { width, fontScale } = useWindowDimensions();
  const flexDirection = width / fontScale >= MIN_WIDTH_FOR_BUTTON_ROW ? 'row' : 'column';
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
        <Stack style={[styles.buttons, { flexDirection }]}>
          {place.providerPlaceId === null && <EditPlaceButton key={place.id} place={place} />}
          <AboutButton place={place} onOpen={openPlace} />
        </Stack>
      </Row>
      <PlaceDetails place={place} />
      {placeSheet}
    </>
  );
}

const styles = StyleSheet.create({
  text: { rowGap: 2 },
  buttons: { marginHorizontal: -SPACING.sm },
});
