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

  function commitOps(description: string, buildOps: (state: TripState) => Op[]): Promise<void> {
    return runAction(() => commitChangeSet({ description, buildOps }));
  }

  return {
    savePlace: (place) =>
      commitOps(`Saved ${place.name}`, (state) => buildSavePlaceOps(state, place)),
    unsavePlace: ({ id, name }) =>
      commitOps(`Removed ${name} from saved places`, (state) => buildUnsavePlaceOps(state, id)),
    addVisit: (event, day) =>
      commitOps(`Added ${event.title} to Day ${day.index + 1}`, (state) =>
        buildAddEventOps(state, event),
      ),
  };
}
