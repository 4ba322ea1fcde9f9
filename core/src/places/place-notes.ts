import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import type { Op, Place } from '../schemas/index.ts';
import { listPlaceCopies } from './place-ops.ts';

/** Joins the different notes of the place's copies, which companions wrote while offline. */
export function getPlaceNote(state: TripState, place: Place): string {
  const notes = listPlaceCopies(state, place).flatMap(({ note }) => note || []);
  return Array.from(new Set(notes)).sort().join('\n\n');
}

/**
 * Writes `note` to the copies of `place` in `baseState`, the trip as the author saw it. A copy that
 * arrived since then keeps its own note.
 */
export function buildPlaceNoteOps(
  state: TripState,
  baseState: TripState,
  place: Place,
  note: string,
): Op[] {
  return listPlaceCopies(baseState, baseState.place.get(place.id) ?? place).flatMap(({ id }) =>
    buildUpdateOps(state, 'place', id, { note }),
  );
}
