import { getArrivalDayIndex, type RouteStop, type TripPlan } from '@daybyday/core';
import { useMemo, type ReactElement } from 'react';
import { CardMap } from '../../components/map/CardMap';
import { formatCount, joinDetails, useFormatters } from '../../format';
import { getDayColor } from '../../theme';

interface DestinationMapProps {
  plan: TripPlan;
  stops: readonly RouteStop[];
  onOpenDay: (dayId: string) => void;
}

/** One colour, since the day strip above the map gives the other colours to days. */
const ROUTE_COLOR = getDayColor(0);

/** The destinations of a route, numbered and joined in order. A card opens its first day. */
export function DestinationMap({ plan, stops, onOpenDay }: DestinationMapProps): ReactElement {
  const { formatDateRange } = useFormatters();
  const items = useMemo(
    () =>
      stops.map(({ place, nightCount }, index) => {
        const firstDay = plan.days[getArrivalDayIndex(stops, index)];
        const lastDay = plan.days[getArrivalDayIndex(stops, index + 1)];
        return {
          id: firstDay.id,
          place,
          marker: { number: index + 1, color: ROUTE_COLOR },
          meta: joinDetails(`${index + 1} of ${stops.length}`, formatCount(nightCount, 'night')),
          description: formatDateRange(firstDay.date, lastDay.date),
        };
      }),
    [plan, stops, formatDateRange],
  );
  const route = { id: 'route', color: ROUTE_COLOR, points: stops.map(({ place }) => place) };
  return <CardMap items={items} routes={[route]} onOpen={({ id }) => onOpenDay(id)} />;
}
