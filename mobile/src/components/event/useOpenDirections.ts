import type { Place } from '@daybyday/core';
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

/** Returns a function that opens the phone's maps app with a route from the user's position. */
export function useOpenDirections(): (destination: Place) => Promise<void> {
  const { device } = usePlatform();
  const showToast = useShowToast();
  return useCallback(
    async (destination) => {
      try {
        await device.openUrl(destination.mapUrl ?? buildDirectionsUrl(destination));
      } catch {
        showToast({ message: "Couldn't open a maps app on this phone." });
      }
    },
    [device, showToast],
  );
}
