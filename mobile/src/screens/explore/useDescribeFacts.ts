import {
  getPlaceKey,
  groupDayIndexesByPlace,
  type Coordinates,
  type PlaceInput,
} from '@daybyday/core';
import { useMemo } from 'react';
import { joinDetails, useFormatters } from '../../format';
import {
  describeDistantPlace,
  describePlannedDays,
  describeStayDistance,
  describeVisitLength,
  getPriceLabel,
} from '../../format/describe-place';
import { useTripPlan } from '../../hooks/open-trip-hooks';

/** Returns a function that gives "2 h · Free · 1.2 km from your stay", or the days of a planned place. */
export function useDescribeFacts(
  tripId: string,
  center: Coordinates,
): (place: PlaceInput) => string {
  const plan = useTripPlan(tripId);
  const formatters = useFormatters();
  return useMemo(() => {
    const dayIndexesByKey = groupDayIndexesByPlace(plan);
    return (place) => {
      const dayIndexes = dayIndexesByKey.get(getPlaceKey(place));
      return joinDetails(
        describeVisitLength(place, formatters),
        getPriceLabel(place),
        dayIndexes
          ? describePlannedDays(dayIndexes)
          : (describeDistantPlace(place, center, formatters) ??
              describeStayDistance(place, plan, formatters)),
      );
    };
  }, [plan, center, formatters]);
}
