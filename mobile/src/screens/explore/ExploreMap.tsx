import { computeStraightDistanceM, getPlaceKey, type Coordinates } from '@daybyday/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { memo, useMemo, type ReactElement } from 'react';
import { getPlaceIcon } from '../../components/event';
import { CardMap } from '../../components/map/CardMap';
import { joinDetails } from '../../format';
import { getCategoryLabel, getUncreditedDescription } from '../../format/describe-place';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useSavedPlaces } from '../place/useSavedPlaces';
import type { ExplorePlacesProps } from './ExploreList';
import { useDescribeFacts } from './useDescribeFacts';

/** More pins would hide each other, and each is a native view. */
const MAX_PIN_COUNT = 40;

const MIN_FITTED_RADIUS_M = 2_000;

/** Twice the median distance, so that a few outlying places do not shrink the town to a dot. */
function computeFittedRadiusM(center: Coordinates, places: readonly Coordinates[]): number {
  const distancesM = places
    .map((place) => computeStraightDistanceM(center, place))
    .sort((first, second) => first - second);
  return Math.max(2 * distancesM[Math.floor(distancesM.length / 2)], MIN_FITTED_RADIUS_M);
}

export const ExploreMap = memo(function ExploreMap(props: ExplorePlacesProps): ReactElement {
  const { tripId, center, places, onOpen } = props;
  const savedPlaceByKey = useSavedPlaces(useTripState(tripId));
  const describeFacts = useDescribeFacts(tripId, center);
  const fittedRadiusM = computeFittedRadiusM(center, places);
  const items = useMemo(
    () =>
      places.slice(0, MAX_PIN_COUNT).map((place) => {
        const id = getPlaceKey(place);
        const isSaved = savedPlaceByKey.has(id);
        const { facts, plannedText } = describeFacts(place);
        const unplannedIcon = isSaved ? Bookmark : getPlaceIcon(place);
        return {
          id,
          place,
          marker: { icon: plannedText ? Check : unplannedIcon, tone: 'plain' as const },
          isDistant: computeStraightDistanceM(center, place) > fittedRadiusM,
          meta: joinDetails(getCategoryLabel(place), plannedText ?? (isSaved && 'Saved')),
          description: getUncreditedDescription(place),
          footer: facts,
        };
      }),
    [places, center, fittedRadiusM, savedPlaceByKey, describeFacts],
  );
  return <CardMap items={items} onOpen={({ place }) => onOpen(place)} />;
});
