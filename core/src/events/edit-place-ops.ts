import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { listPlaceCopies, type PlaceInput } from '../places/index.ts';
import { getTripPlan, listPlanEvents } from '../plan/index.ts';
import type { Op, Place } from '../schemas/index.ts';
import { buildSameClockOps } from './booking-ops.ts';

/** Edits every copy of `place`. Its events keep their clock times if it moves to another zone. */
export function buildEditPlaceOps(state: TripState, place: Place, values: PlaceInput): Op[] {
  const copyIds = listPlaceCopies(state, place).map(({ id }) => id);
  const placeOps = copyIds.flatMap((id) => buildUpdateOps(state, 'place', id, values));
  const { timezone } = values;
  if (!timezone || timezone === place.timezone) {
    return placeOps;
  }
  const zoneOps = listPlanEvents(getTripPlan(state))
    .filter(({ placeId }) => copyIds.includes(placeId ?? ''))
    .flatMap((event) => [
      ...buildUpdateOps(state, 'event', event.id, { startTimezone: timezone }),
      ...buildSameClockOps(state, event, timezone),
    ]);
  return [...placeOps, ...zoneOps];
}
