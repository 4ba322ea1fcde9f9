import { useMemo } from 'react';
import type { MediaItem } from '../../media/media-items';
import { useMediaItems } from '../media/useMediaItems';

/** Returns the trip's photos newest first; undefined while they load. */
export function usePhotos(tripId: string): MediaItem[] | undefined {
  const photos = useMediaItems({ tripId, eventId: null });
  return useMemo(() => photos && [...photos].reverse(), [photos]);
}
