import { useQueryClient } from '@tanstack/react-query';
import { searchPlaces } from '../../api/places';
import { useAppServices } from '../../context/AppServicesContext';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../hooks/sync-hooks';
import { formatCity, getCityValues, getDeclinedQueryKey, isUnambiguousMatch } from './destination';
import type { TripFormValues } from './trip-form-schema';

/**
 * Returns a function that completes a destination which was typed but not picked from the list.
 * It asks about an uncertain match, and keeps the text if there is no match or no connection.
 */
export function useResolveDestination(): (values: TripFormValues) => Promise<TripFormValues> {
  const { apiClient } = useAppServices();
  const { dialogs } = usePlatform();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  return async (values) => {
    const { destination, destinationLat, isTimezoneChosen } = values;
    if (!isOnline || destination === '' || destinationLat !== null) {
      return values;
    }
    const [city, ...otherCities] = await searchPlaces(apiClient, {
      query: destination,
      category: 'city',
    }).catch(() => []);
    if (!city) {
      return values;
    }
    const isAccepted =
      isUnambiguousMatch(destination, city, otherCities) ||
      (await dialogs.showDialog({
        title: `Did you mean ${formatCity(city)}?`,
        message: "The destination sets the trip's time zone and where the guide looks for places.",
        cancelLabel: 'Keep what I typed',
        actions: [{ label: `Use ${city.name}`, value: 'accept' }],
      })) === 'accept';
    queryClient.setQueryData(getDeclinedQueryKey(destination), !isAccepted);
    return isAccepted ? { ...values, ...getCityValues(city, isTimezoneChosen) } : values;
  };
}
