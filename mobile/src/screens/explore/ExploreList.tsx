import { getPlaceKey, type Coordinates, type PlaceInput } from '@daybyday/core';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScreenList, SHORT_ROW_PROPS } from '../../components';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useSavedPlaces } from '../place/useSavedPlaces';
import { ExploreRow } from './ExploreRow';
import { useDescribeFacts } from './useDescribeFacts';

export interface ExplorePlacesProps {
  tripId: string;
  /** The centre of the area that is being explored. */
  center: Coordinates;
  /** Never empty. */
  places: PlaceInput[];
  onOpen: (place: PlaceInput) => void;
}

export const ExploreList = memo(function ExploreList(props: ExplorePlacesProps): ReactElement {
  const { tripId, center, places, onOpen } = props;
  const savedPlaceByKey = useSavedPlaces(useTripState(tripId));
  const describeFacts = useDescribeFacts(tripId, center);
  const listRef = useRef<FlashListRef<PlaceInput>>(null);
  const contentKey = places.map(getPlaceKey).join();

  useLayoutEffect(() => {
    listRef.current?.scrollToTop();
  }, [contentKey]);

  return (
    <ScreenList
      ref={listRef}
      data={places}
      overrideProps={SHORT_ROW_PROPS}
      keyExtractor={getPlaceKey}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: place }) => (
        <ExploreRow
          tripId={tripId}
          place={place}
          {...describeFacts(place)}
          savedPlace={savedPlaceByKey.get(getPlaceKey(place))}
          onOpen={onOpen}
        />
      )}
    />
  );
});
