import {
  getEventEnd,
  isTimedEvent,
  type DayRoute,
  type LocalTime,
  type RoutePoint,
  type TripPlan,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { Card, ListRow, ScreenList, SectionHeader, Stack } from '../../components';
import { getEventIcon } from '../../components/event';
import { joinDetails, useFormatters } from '../../format';
import { describeDayDestination } from '../../format/describe-route';

export interface PlaceListProps {
  plan: TripPlan;
  dayRoutes: DayRoute[];
  onOpenEvent: (eventId: string) => void;
}

interface PlaceRowProps extends Pick<PlaceListProps, 'onOpenEvent'> {
  point: RoutePoint;
}

function getPointTime({ entry: { event, time }, place }: RoutePoint): LocalTime | null {
  const isJourneyEnd = place !== event.place;
  return isJourneyEnd && isTimedEvent(event) ? getEventEnd(event).time : time;
}

function PlaceRow({ point, onOpenEvent }: PlaceRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const { place } = point;
  const { event } = point.entry;
  const time = getPointTime(point);
  return (
    <ListRow
      title={place.name}
      subtitle={joinDetails(event.title !== place.name && event.title, place.address)}
      meta={time ? formatTime(time) : undefined}
      icon={getEventIcon(event)}
      hasChevron
      onPress={() => onOpenEvent(event.id)}
    />
  );
}

/** The map's places as text, by day and in the order of the route. */
export function PlaceList({ plan, dayRoutes, onOpenEvent }: PlaceListProps): ReactElement {
  const { formatDayTitle } = useFormatters();
  return (
    <ScreenList
      data={dayRoutes.filter(({ points }) => points.length > 0)}
      keyExtractor={({ day }) => day.id}
      renderItem={({ item: { day, points } }) => (
        <Stack gap="sm">
          <SectionHeader title={formatDayTitle(day)} subtitle={describeDayDestination(plan, day)} />
          <Card padding="rows">
            {points.map((point, index) => (
              <PlaceRow key={index} point={point} onOpenEvent={onOpenEvent} />
            ))}
          </Card>
        </Stack>
      )}
    />
  );
}
