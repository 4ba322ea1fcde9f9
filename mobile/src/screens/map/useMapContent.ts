import {
  buildDayRoutes,
  listRouteStops,
  listSavedPlaces,
  type DayRoute,
  type Place,
  type PlanDay,
  type RouteStop,
} from '@daybyday/core';
import { useMemo } from 'react';
import { useFormatters } from '../../format';
import { useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import { listDayItems, type PlaceItem } from './day-items';
import { createSavedItem, listOtherSavedPlaces } from './saved-items';

type MapFilter = PlanDay | 'all' | 'saved';

interface MapContent {
  dayRoutes: DayRoute[];
  savedPlaces: Place[];
  /** The stops of `dayRoutes`, then `savedPlaces`. */
  items: PlaceItem[];
  /** Not empty if the map shows destinations in place of `items`. */
  routeStops: RouteStop[];
}

export function useMapContent(tripId: string, filter: MapFilter): MapContent {
  const plan = useTripPlan(tripId);
  const state = useTripState(tripId);
  const formatters = useFormatters();
  const allDayRoutes = useMemo(() => buildDayRoutes(plan), [plan]);
  return useMemo(() => {
    const dayRoutes = allDayRoutes.filter(({ day }) => filter === 'all' || filter === day);
    const dayItems = dayRoutes.flatMap((dayRoute) => listDayItems(dayRoute, formatters));
    const regions = typeof filter === 'string' ? [] : plan.dayLocations[filter.index].regions;
    const savedPlaces = listOtherSavedPlaces(listSavedPlaces(state), dayItems, regions);
    const stops = filter === 'all' ? listRouteStops(plan) : [];
    const items = [
      ...dayItems,
      ...savedPlaces.map((place) => createSavedItem(place, dayItems.length > 0)),
    ];
    const routeStops = stops.length > 1 || items.length === 0 ? stops : [];
    return { dayRoutes, savedPlaces, items, routeStops };
  }, [allDayRoutes, filter, formatters, plan, state]);
}
