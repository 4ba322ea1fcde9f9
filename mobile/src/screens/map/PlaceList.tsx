import type { DayRoute, Place, RoutePoint, TripPlan } from '@daybyday/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { Card, ListRow, ScreenList, SectionHeader, Stack } from '../../components';
import { getEventIcon } from '../../components/event';
import { joinDetails, useFormatters } from '../../format';
import { describeDayDestination } from '../../format/describe-route';
import { getPointTime } from './day-items';

export interface PlaceListProps {
  plan: TripPlan;
  dayRoutes: DayRoute[];
  savedPlaces: Place[];
  onOpenEvent: (eventId: string) => void;
  onOpenPlace: (place: Place) => void;
}

interface PlaceRowProps extends Pick<PlaceListProps, 'onOpenEvent'> {
  point: RoutePoint;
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

/** The map's places as text: by day in the order of the route, then the saved ones. */
export function PlaceList(props: PlaceListProps): ReactElement {
  const { plan, dayRoutes, savedPlaces, onOpenEvent, onOpenPlace } = props;
  const { formatDayTitle } = useFormatters();

  function renderDay({ day, points }: DayRoute): ReactElement {
    return (
      <Stack gap="sm">
        <SectionHeader title={formatDayTitle(day)} subtitle={describeDayDestination(plan, day)} />
        <Card padding="rows">
          {points.map((point, index) => (
            <PlaceRow key={index} point={point} onOpenEvent={onOpenEvent} />
          ))}
        </Card>
      </Stack>
    );
  }

  function renderSavedPlace(place: Place): ReactElement {
    return (
      <Stack gap="sm">
        {place === savedPlaces[0] && <SectionHeader title="Saved places" />}
        <Card padding="rows">
          <ListRow
            title={place.name}
            subtitle={place.address}
            icon={Bookmark}
            hasChevron
            onPress={() => onOpenPlace(place)}
          />
        </Card>
      </Stack>
    );
  }

  return (
    <ScreenList
      data={[...dayRoutes.filter(({ points }) => points.length > 0), ...savedPlaces]}
      keyExtractor={(item) => ('day' in item ? item.day.id : item.id)}
      getItemType={(item) => ('day' in item ? 'day' : 'place')}
      renderItem={({ item }) => ('day' in item ? renderDay(item) : renderSavedPlace(item))}
    />
  );
}
