import {
  buildDeleteEventOps,
  buildReorderOps,
  type Op,
  type PlanEvent,
  type TripState,
} from '@daybyday/core';
import { UserFacingError } from '../../api/errors';
import { useRunAction } from '../../components';
import { usePlatform } from '../../context/PlatformContext';
import { useCommitChangeSet } from '../../hooks/useCommitChangeSet';

/** Both show a refusal or a failure in a toast, and never reject. */
interface EventActions {
  moveEvent: (event: PlanEvent, toIndex: number) => Promise<void>;
  deleteEvent: (event: PlanEvent) => Promise<void>;
}

export function useEventActions(tripId: string): EventActions {
  const { haptics } = usePlatform();
  const commitChangeSet = useCommitChangeSet(tripId);
  const runAction = useRunAction();

  function buildMoveOps(state: TripState, eventId: string, toIndex: number): Op[] {
    const result = buildReorderOps(state, eventId, toIndex);
    if (result.status === 'refused') {
      haptics.triggerFeedback('warning');
      throw new UserFacingError(result.message);
    }
    return result.ops;
  }

  return {
    moveEvent: ({ id, title }, toIndex) =>
      runAction(() =>
        commitChangeSet({
          description: `Moved ${title}`,
          buildOps: (state) => buildMoveOps(state, id, toIndex),
        }),
      ),
    deleteEvent: ({ id, title }) =>
      runAction(() =>
        commitChangeSet({
          description: `Deleted ${title}`,
          buildOps: (state) => buildDeleteEventOps(state, id),
        }),
      ),
  };
}
