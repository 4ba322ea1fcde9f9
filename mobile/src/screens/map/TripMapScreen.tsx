import { getDayTimeline, listSavedPlaces, type PlanDay, type TripPlan } from '@daybyday/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback, useState, type ReactElement } from 'react';
import { Banner, Button, Chip, EmptyState, IconButton, Screen } from '../../components';
import { DayStrip } from '../../components/event';
import { CardMap } from '../../components/map/CardMap';
import { useMapUnavailableNotice } from '../../components/map/useMapUnavailableNotice';
import { joinDetails, useFormatters, type Formatters } from '../../format';
import { describeDayDestination } from '../../format/describe-route';
import { useOpenTrip, useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { PlaceSheet } from '../place/PlaceSheet';
import { buildPolylines, type PlaceItem } from './day-items';
import { DestinationMap } from './DestinationMap';
import { PlaceList } from './PlaceList';
import { useMapContent } from './useMapContent';

function describeDay(plan: TripPlan, day: PlanDay, formatters: Formatters): string {
  const { entries, drivingMinutes } = getDayTimeline(plan, day.index);
  const walkingDistanceM = entries.reduce(
    (sum, { travel }) => sum + (travel?.mode === 'walk' ? travel.distanceM : 0),
    0,
  );
  return joinDetails(
    `Day ${day.index + 1}`,
    describeDayDestination(plan, day),
    drivingMinutes > 0
      ? `${formatters.formatDuration(drivingMinutes)} driving`
      : walkingDistanceM > 0 && `${formatters.formatDistance(walkingDistanceM)} on foot`,
  );
}

export function TripMapScreen({ route, navigation }: RouteProps<'TripMap'>): ReactElement {
  const { tripId } = route.params;
  const plan = useTripPlan(tripId);
  const formatters = useFormatters();
  const notice = useMapUnavailableNotice();
  const hasSavedPlaces = useOpenTrip(tripId, ({ state }) => listSavedPlaces(state).length > 0);
  /** A day's id, `all` or `saved`. */
  const [filterId, setFilterId] = useState(route.params.dayId ?? 'all');
  const [prefersList, setPrefersList] = useState(false);
  const [openItem, setOpenItem] = useState<Pick<PlaceItem, 'place' | 'event'> | null>(null);
  const day = plan.days.find(({ id }) => id === filterId);
  const filter = day ?? (filterId === 'saved' && hasSavedPlaces ? 'saved' : 'all');
  const { dayRoutes, savedPlaces, items, routeStops } = useMapContent(tripId, filter);
  const hasPlaces = items.length > 0;
  const showsList = hasPlaces && (notice !== null || prefersList);
  const showsRoute = notice === null && routeStops.length > 0;
  const selectDay = useCallback((index: number) => setFilterId(plan.days[index].id), [plan.days]);
  const openEvent = (eventId: string): void =>
    navigation.navigate('EventDetail', { tripId, eventId });

  function renderBody(): ReactElement {
    if (showsList) {
      return (
        <PlaceList
          key={filterId}
          plan={plan}
          dayRoutes={dayRoutes}
          savedPlaces={savedPlaces}
          onOpenEvent={openEvent}
          onOpenPlace={(place) => setOpenItem({ place })}
        />
      );
    }
    if (showsRoute) {
      return <DestinationMap plan={plan} stops={routeStops} onOpenDay={setFilterId} />;
    }
    return hasPlaces ? (
      <CardMap
        items={items}
        routes={buildPolylines(dayRoutes)}
        onOpen={(item) => (item.event ? openEvent(item.event.id) : setOpenItem(item))}
        onOpenPlace={setOpenItem}
      />
    ) : (
      <EmptyState
        icon={MapPin}
        title={day ? 'No places this day' : 'No places yet'}
        message="An event shows here once it has a place."
      >
        <Button
          label="Explore places"
          variant="tonal"
          onPress={() => navigation.navigate('Explore', { tripId })}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      title="Map"
      subtitle={day ? describeDay(plan, day, formatters) : plan.title}
      body={hasPlaces || showsRoute ? 'fixed' : 'scroll'}
      action={
        !notice &&
        hasPlaces && (
          <IconButton
            icon={prefersList ? MapIcon : List}
            label={prefersList ? 'Show the map' : 'Show as a list'}
            onPress={() => setPrefersList(!prefersList)}
          />
        )
      }
      toolbar={
        <>
          {notice && hasPlaces && <Banner {...notice} />}
          <DayStrip
            startDate={plan.startDate}
            endDate={plan.endDate}
            selectedIndex={filter === 'all' ? null : day?.index}
            hasDayColors
            onSelect={selectDay}
            onSelectAll={() => setFilterId('all')}
          >
            {hasSavedPlaces && (
              <Chip
                role="radio"
                label="Saved"
                icon={Bookmark}
                isSelected={filter === 'saved'}
                onPress={() => setFilterId('saved')}
              />
            )}
          </DayStrip>
        </>
      }
    >
      {renderBody()}
      {openItem && (
        <PlaceSheet
          tripId={tripId}
          place={openItem.place}
          date={openItem.event?.date ?? day?.date}
          onClose={() => setOpenItem(null)}
        />
      )}
    </Screen>
  );
}
