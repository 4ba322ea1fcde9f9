import { buildCreateOp, listLiveRecords, type TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import type { Op } from '../schemas/index.ts';
import type { PlaceInput } from './place-input.ts';
import { getPlaceKey } from './place-ops.ts';

/** Maps places to the trip's copies of them, and collects the ops that create the missing ones. */
export class PlaceResolver {
  readonly createOps: Op[] = [];
  private readonly state: TripState;
  private idByKey: Map<string, string> | undefined;

  constructor(state: TripState) {
    this.state = state;
  }

  /** Returns the new value of a place reference that holds `currentId`. Undefined changes nothing. */
  resolvePlaceId(place: PlaceInput | null | undefined, currentId: string | null): string | null {
    if (!place) {
      return place === null ? null : currentId;
    }
    const key = getPlaceKey(place);
    const currentPlace = this.state.place.get(currentId ?? '');
    if (currentPlace && getPlaceKey(currentPlace) === key) {
      return currentId;
    }
    // A hidden copy may be erased before the ops reach the server.
    this.idByKey ??= new Map(
      listLiveRecords(this.state.place)
        .filter((copy) => !copy.hiddenAt)
        .map((copy) => [getPlaceKey(copy), copy.id]),
    );
    let id = this.idByKey.get(key);
    if (id === undefined) {
      id = createId();
      this.idByKey.set(key, id);
      this.createOps.push(buildCreateOp(this.state, 'place', id, place));
    }
    return id;
  }
}
