import {
  buildAddEventOps,
  buildSavePlaceOps,
  buildUnsavePlaceOps,
  type NewEvent,
  type Op,
  type Place,
  type PlaceInput,
  type PlanDay,
  type TripState,
} from '@daybyday/core';
import { useRunAction } from '../../components';
import type { ChangeDescription } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';

/** Each shows a failure in a toast, and never rejects. */
interface PlaceActions {
  savePlace: (place: PlaceInput) => Promise<void>;
  unsavePlace: (place: Place) => Promise<void>;
  addVisit: (event: NewEvent, day: PlanDay) => Promise<void>;
}

export function usePlaceActions(tripId: string): PlaceActions {
  const commitChangeSet = useCommitChangeSet(tripId);
  const runAction = useRunAction();

  function commitOps(
    description: ChangeDescription,
    buildOps: (state: TripState) => Op[],
  ): Promise<void> {
    return runAction(() => commitChangeSet({ description, buildOps }));
  }

  return {
    savePlace: (place) =>
      commitOps({ code: 'saved', name: place.name }, (state) => buildSavePlaceOps(state, place)),
    unsavePlace: ({ id, name }) =>
      commitOps({ code: 'place_unsaved', name }, (state) => buildUnsavePlaceOps(state, id)),
    addVisit: (event, day) =>
      commitOps({ code: 'visit_added', name: event.title, dayNumber: day.index + 1 }, (state) =>
        buildAddEventOps(state, event),
      ),
  };
}
