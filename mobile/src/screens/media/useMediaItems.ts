import { useMemo } from 'react';
import { useDeviceValues } from '../../hooks/useDeviceValues';
import { useOpenTrip } from '../../hooks/open-trip-hooks';
import type { MediaTarget } from '../../media/media-editor';
import { listMediaItems, type MediaItem } from '../../media/media-items';
import { UPLOADS } from '../../media/upload-values';

/** Returns the items oldest first; undefined while their uploads load. The trip must be loaded. */
export function useMediaItems({ tripId, eventId }: MediaTarget): MediaItem[] | undefined {
  const trip = useOpenTrip(tripId, (openTrip) => openTrip);
  const uploadsById = useDeviceValues(tripId, UPLOADS);
  return useMemo(
    () => uploadsById && listMediaItems(tripId, trip, uploadsById, eventId),
    [tripId, trip, uploadsById, eventId],
  );
}
