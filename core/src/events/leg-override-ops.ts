import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { MAX_TRIP_DAYS } from '../limits.ts';
import type { LegOverride, Op } from '../schemas/index.ts';
import type { Leg } from '../travel/index.ts';

export type LegChoice = Pick<LegOverride, 'mode' | 'minutes'>;

/** Overrides `leg`, which reaches the event `eventId`. A null `choice` restores the estimate. */
export function buildLegOverrideOps(
  state: TripState,
  eventId: string,
  { origin, destination }: Leg,
  choice: LegChoice | null,
): Op[] {
  const legOverrides = (state.event.get(eventId)?.legOverrides ?? [])
    .filter(
      ({ originPlaceId, destinationPlaceId }) =>
        originPlaceId !== origin.id && destinationPlaceId === destination.id,
    )
    .concat(
      choice ? { originPlaceId: origin.id, destinationPlaceId: destination.id, ...choice } : [],
    )
    .slice(-MAX_TRIP_DAYS);
  return buildUpdateOps(state, 'event', eventId, { legOverrides });
}
