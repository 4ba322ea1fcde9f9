import type { Place, PlaceInput } from '@daybyday/core';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useShowToast } from '../toast/ToastProvider';
import { usePlatform } from '../../platform/PlatformContext';

/** Both are web links, which open in the browser on a phone without that maps app. */
function buildDirectionsUrl({ lat, lng, name, address, isApproximate }: Place): string {
  const destination = encodeURIComponent(
    isApproximate ? `${name}, ${address}` : `${lat.toFixed(6)},${lng.toFixed(6)}`,
  );
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** Searches by name, so that the maps app shows its own page of the place, with photos. */
function buildSearchUrl({ lat, lng, name, address }: PlaceInput): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?q=${encodeURIComponent(name)}&sll=${coordinates}`;
  }
  // Google's link takes no location, so a name without an address would match near the user.
  const query = address ? `${name}, ${address}` : coordinates;
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`;
}

function useOpenMaps<P extends PlaceInput>(
  buildUrl: (place: P) => string,
): (place: P) => Promise<void> {
  const { device } = usePlatform();
  const showToast = useShowToast();
  return useCallback(
    async (place) => {
      try {
        await device.openUrl(place.mapUrl ?? buildUrl(place));
      } catch {
        showToast({ message: "Couldn't open a maps app on this phone." });
      }
    },
    [device, showToast, buildUrl],
  );
}

/** Returns a function that opens the phone's maps app with a route from the user's position. */
export function useOpenDirections(): (destination: Place) => Promise<void> {
  return useOpenMaps(buildDirectionsUrl);
}

/** Returns a function that shows a place in the phone's maps app. */
export function useLookUpPlace(): (place: PlaceInput) => Promise<void> {
  return useOpenMaps(buildSearchUrl);
}
