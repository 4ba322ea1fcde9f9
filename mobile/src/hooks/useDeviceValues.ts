import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { selectDeviceValues, type DeviceValueKind } from '../database/device-values';
import { useUserData } from './session-hooks';

/** Returns undefined while loading. A failed read is thrown to the nearest error boundary. */
export function useDeviceValues<Value>(
  tripId: string,
  kind: DeviceValueKind<Value>,
): ReadonlyMap<string, Value> | undefined {
  const { deviceValues } = useUserData();
  const values = useStore(deviceValues.store, (state) => selectDeviceValues(state, tripId, kind));
  const [readError, setReadError] = useState<unknown>();
  const isLoaded = values !== undefined;

  useEffect(() => {
    if (!isLoaded) {
      deviceValues.loadValues(tripId, kind).catch(setReadError);
    }
  }, [isLoaded, deviceValues, tripId, kind]);

  if (readError) {
    throw readError;
  }
  return values;
}
