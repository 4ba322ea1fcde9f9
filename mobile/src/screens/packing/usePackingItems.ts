import { listPackingItems, type PackingItem } from '@daybyday/core';
import { useMemo } from 'react';
import { useOpenTrip } from '../../hooks/open-trip-hooks';

/** Returns the shared items and the user's own. The trip must be loaded. */
export function usePackingItems(tripId: string): readonly PackingItem[] {
  const packingItem = useOpenTrip(tripId, ({ state }) => state.packingItem);
  const personalPackingItem = useOpenTrip(tripId, ({ state }) => state.personalPackingItem);
  return useMemo(
    () => listPackingItems({ packingItem, personalPackingItem }),
    [packingItem, personalPackingItem],
  );
}
