import type { TripLink } from '@daybyday/core';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns a function that opens the share sheet with a message for the group chat. */
export function useShareInviteLink(tripId: string): (link: TripLink) => Promise<void> {
  const { shares } = usePlatform();
  const { title } = useTripPlan(tripId);
  return ({ url }) => shares.shareText(`Join “${title}” on Day By Day Trip: ${url}`);
}
