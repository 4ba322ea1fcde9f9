import type { RouteStop, TripPlan } from '@daybyday/core';
import { useCallback, useEffect } from 'react';
import { useRunAction } from '../../components';
import { putDeviceValue, type DeviceValueKind } from '../../database/device-values';
import { useUserData } from '../../hooks/session-hooks';
import { useDeviceValues } from '../../hooks/useDeviceValues';
import { EMPTY_CATALOGUE, type RouteCatalogue } from './route-catalogue';
import { useRouteCatalogue } from './useRouteCatalogue';

const ROUTE_CATALOGUE: DeviceValueKind<RouteCatalogue> = { name: 'routeCatalogue' };

export function useStoreCatalogue(): (tripId: string, catalogue: RouteCatalogue) => void {
  const { deviceValues } = useUserData();
  const runAction = useRunAction();
  return useCallback(
    (tripId, catalogue) => {
      const write = putDeviceValue(ROUTE_CATALOGUE, tripId, catalogue);
      runAction(() => deviceValues.writeValues(tripId, [write]));
    },
    [deviceValues, runAction],
  );
}

/** Like `useRouteCatalogue`, but keeps the catalogue on the device and falls back to that copy. */
export function useStoredCatalogue(plan: TripPlan, stops: readonly RouteStop[]): RouteCatalogue {
  const storeCatalogue = useStoreCatalogue();
  const storedCatalogue = useDeviceValues(plan.id, ROUTE_CATALOGUE)?.get(plan.id);
  const catalogue = useRouteCatalogue(plan, stops);

  useEffect(() => {
    if (catalogue) {
      storeCatalogue(plan.id, catalogue);
    }
  }, [catalogue, plan.id, storeCatalogue]);

  return catalogue ?? storedCatalogue ?? EMPTY_CATALOGUE;
}
