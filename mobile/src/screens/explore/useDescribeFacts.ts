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

interface PlaceFacts {
  /** "2 h · Free · 1.2 km". The distance is from the nearest stay. */
  facts: string;
  /** "Planned for Day 2". */
  plannedText: string | undefined;
}

export function useDescribeFacts(
  tripId: string,
  center: Coordinates,
): (place: PlaceInput) => PlaceFacts {
  const plan = useTripPlan(tripId);
  const formatters = useFormatters();
  return useMemo(() => {
    const dayIndexesByKey = groupDayIndexesByPlace(plan);
    return (place) => {
      const dayIndexes = dayIndexesByKey.get(getPlaceKey(place));
      const facts = joinDetails(
        describeVisitLength(place, formatters),
        getPriceLabel(place),
        describeDistantPlace(place, center, formatters) ??
          describeStayDistance(place, plan, formatters),
      );
      return { facts, plannedText: dayIndexes && describePlannedDays(dayIndexes) };
    };
  }, [plan, center, formatters]);
}
