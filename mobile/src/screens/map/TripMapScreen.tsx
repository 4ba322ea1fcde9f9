import { buildDayRoutes, listRouteStops } from '@daybyday/core';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner, EmptyState, IconButton, Screen } from '../../components';
import { DayStrip } from '../../components/event';
import { formatCount, joinDetails } from '../../format';
import { describeDayDestination } from '../../format/describe-route';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { DestinationMap } from './DestinationMap';
import { buildPins } from './map-overlays';
import { PlaceList } from './PlaceList';
import { RouteMap } from './RouteMap';
import { useMapUnavailableNotice } from './useMapUnavailableNotice';

export function TripMapScreen({ route, navigation }: RouteProps<'TripMap'>): ReactElement {
  const { tripId } = route.params;
  const plan = useTripPlan(tripId);
  const notice = useMapUnavailableNotice();
  const [dayId, setDayId] = useState(route.params.dayId);
  const [prefersList, setPrefersList] = useState(false);
  const dayIndex = plan.days.find((day) => day.id === dayId)?.index ?? null;
  const dayRoutes = useMemo(
    () => buildDayRoutes(plan).filter(({ day }) => dayIndex === null || day.index === dayIndex),
    [plan, dayIndex],
  );
  const pins = useMemo(() => buildPins(dayRoutes), [dayRoutes]);
  const stops = useMemo(
    () => listRouteStops({ days: dayRoutes.map(({ day }) => day) }),
    [dayRoutes],
  );
  const hasPlaces = pins.length > 0;
  const showsDestinations = !hasPlaces && !notice && stops.length > 0;
  const openEvent = (eventId: string): void =>
    navigation.navigate('EventDetail', { tripId, eventId });

  function renderBody(): ReactElement {
    if (showsDestinations) {
      return <DestinationMap stops={stops} />;
    }
    if (!hasPlaces) {
      return (
        <EmptyState
          icon={MapPin}
          title={dayIndex === null ? 'No places yet' : 'No places this day'}
          message="An event shows here once it has a place."
        />
      );
    }
    if (notice || prefersList) {
      return <PlaceList key={dayIndex} plan={plan} dayRoutes={dayRoutes} onOpenEvent={openEvent} />;
    }
    return <RouteMap dayRoutes={dayRoutes} pins={pins} onOpenEvent={openEvent} />;
  }

  return (
    <Screen
      title="Map"
      subtitle={joinDetails(
        dayIndex === null ? plan.title : `Day ${dayIndex + 1}`,
        dayIndex !== null && describeDayDestination(plan, plan.days[dayIndex]),
        hasPlaces && formatCount(pins.length, 'place'),
      )}
      body={hasPlaces || showsDestinations ? 'fixed' : 'scroll'}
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
            selectedIndex={dayIndex}
            hasDayColors
            onSelect={(index) => setDayId(plan.days[index].id)}
            onSelectAll={() => setDayId(undefined)}
          />
        </>
      }
    >
      {renderBody()}
    </Screen>
  );
}
