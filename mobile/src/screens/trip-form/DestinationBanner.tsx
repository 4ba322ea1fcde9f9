import {
  buildBookingZoneOps,
  buildUpdateOps,
  type GazetteerPlace,
  type TripPlan,
} from '@daybyday/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { searchPlaces } from '../../api/places';
import { Banner, useRunAction } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { putDeviceValue, type DeviceValueKind } from '../../database/device-values';
import { formatTimezone } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useDeviceValues } from '../../hooks/useDeviceValues';
import {
  formatCity,
  getDeclinedQueryKey,
  getDestinationFields,
  isUnambiguousMatch,
} from './destination';

/** By the trip's destination text: the city to offer, or null once there is nothing to ask. */
const OFFERED_CITIES: DeviceValueKind<GazetteerPlace | null> = { name: 'offeredCities' };

/**
 * Looks up a destination that was typed without a connection, once there is one. A certain match
 * locates the trip at once. An uncertain match and the time zone, which moves events, are offered.
 */
export function DestinationBanner({ plan }: { plan: TripPlan }): ReactElement | null {
  const { id: tripId, destination } = plan;
  const { apiClient } = useAppServices();
  const { deviceValues } = useUserData();
  const commitChangeSet = useCommitChangeSet(tripId);
  const runAction = useRunAction();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const offeredCities = useDeviceValues(tripId, OFFERED_CITIES);
  const isLocated = plan.destinationLat !== null;

  function storeOffer(city: GazetteerPlace | null): Promise<void> {
    return deviceValues.writeValues(tripId, [putDeviceValue(OFFERED_CITIES, destination, city)]);
  }

  async function lookUpDestination(): Promise<GazetteerPlace | null> {
    const [city = null, ...otherCities] = await searchPlaces(apiClient, {
      query: destination,
      category: 'city',
    });
    if (city && isUnambiguousMatch(destination, city, otherCities)) {
      await commitChangeSet({
        description: { code: 'trip_edited' },
        isUndoable: false,
        buildOps: (state, currentPlan) =>
          currentPlan.destination === destination
            ? buildUpdateOps(state, 'trip', tripId, getDestinationFields(city))
            : [],
        buildDeviceWrites: () => [putDeviceValue(OFFERED_CITIES, formatCity(city), city)],
      });
    } else {
      await storeOffer(queryClient.getQueryData(getDeclinedQueryKey(destination)) ? null : city);
    }
    return city;
  }

  function acceptCity(city: GazetteerPlace): Promise<unknown> {
    const { timezone } = city;
    return commitChangeSet({
      description: { code: 'trip_edited' },
      buildOps: (state) => [
        ...buildUpdateOps(state, 'trip', tripId, { ...getDestinationFields(city), timezone }),
        ...buildBookingZoneOps(state, timezone, []),
      ],
      buildDeviceWrites: () => [putDeviceValue(OFFERED_CITIES, destination, null)],
    });
  }

  useQuery({
    queryKey: ['destinationLookup', tripId, destination],
    queryFn: lookUpDestination,
    enabled:
      isOnline && !isLocated && destination !== '' && offeredCities?.has(destination) === false,
  });

  const city = offeredCities?.get(destination);
  if (!city || (isLocated && city.timezone === plan.timezone)) {
    return null;
  }
  const zoneName = formatTimezone(city.timezone);
  return (
    <Banner
      tone="accent"
      icon={Globe}
      message={
        isLocated
          ? `This trip to ${city.name} is still on ${formatTimezone(plan.timezone)}.`
          : `Did you mean ${formatCity(city)}? The trip would be on ${zoneName}.`
      }
      action={{
        label: `Use ${isLocated ? zoneName : city.name}`,
        onPress: () => runAction(() => acceptCity(city)),
      }}
      onDismiss={() => runAction(() => storeOffer(null))}
    />
  );
}
