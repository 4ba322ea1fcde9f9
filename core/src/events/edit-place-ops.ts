import {
  buildUpdateOps,
  listDifferentFields,
  pickMergeUnits,
  type TripState,
} from '../change-sets/index.ts';
import { listPlaceCopies, type PlaceInput } from '../places/index.ts';
import { getTripPlan, listPlanEvents } from '../plan/index.ts';
import type { Op, Place } from '../schemas/index.ts';
import { buildZoneChangeOps } from './booking-ops.ts';

/**
 * Writes to every copy of `place` those `values` that differ from it, so a form passes the place as
 * it was when the form opened. Its events keep their clock times if it moves to another zone.
 */
export function buildEditPlaceOps(state: TripState, place: Place, values: PlaceInput): Op[] {
  const changes = pickMergeUnits('place', values, listDifferentFields(place, { ...values }));
  const copyIds = listPlaceCopies(state, state.place.get(place.id) ?? place).map(({ id }) => id);
  const placeOps = copyIds.flatMap((id) => buildUpdateOps(state, 'place', id, changes));
  const { timezone } = values;
  if (!timezone || timezone === place.timezone) {
    return placeOps;
  }
  const zoneOps = listPlanEvents(getTripPlan(state))
    .filter(({ placeId }) => copyIds.includes(placeId ?? ''))
    .flatMap((event) => buildZoneChangeOps(state, event, timezone));
  return [...placeOps, ...zoneOps];
}
