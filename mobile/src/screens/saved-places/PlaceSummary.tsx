import type { Place } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, Row, Stack, Text } from '../../components';
import { getPlaceIcon } from '../../components/event';
import { EditPlaceButton } from '../place-picker/EditPlaceButton';
import { PlaceDetails } from './PlaceDetails';

export interface PlaceSummaryProps {
  place: Place;
  /** A monospace line below the address. */
  meta?: string;
}

/** The name and the address can be selected, to be pasted into a taxi app. */
export function PlaceSummary({ place, meta }: PlaceSummaryProps): ReactElement {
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
      </Row>
      <PlaceDetails place={place} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { rowGap: 2 },
});
