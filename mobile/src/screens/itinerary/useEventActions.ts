import {
  buildDeleteEventOps,
  buildReorderOps,
  getPlanDay,
  listEventsInDisplayOrder,
  type Op,
  type PlanEvent,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import { UserFacingError } from '../../api/errors';
import { useRunAction } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { describeInputError } from '../../format/describe-input-error';

/** Each shows a refusal or a failure in a toast, and never rejects. */
interface EventActions {
  moveEvent: (event: PlanEvent, toIndex: number) => Promise<void>;
  /** Moves the event by `offset` rows. */
  shiftEvent: (event: PlanEvent, offset: number) => Promise<void>;
  deleteEvent: (event: PlanEvent) => Promise<void>;
}

function findDisplayIndex(plan: TripPlan, { id, dayId }: PlanEvent): number {
  return listEventsInDisplayOrder(getPlanDay(plan, dayId)).findIndex((event) => event.id === id);
}

export function useEventActions(tripId: string): EventActions {
  const { haptics } = usePlatform();
  const commitChangeSet = useCommitChangeSet(tripId);
  const runAction = useRunAction();

  function buildMoveOps(state: TripState, eventId: string, toIndex: number): Op[] {
    const result = buildReorderOps(state, eventId, toIndex);
    if (result.status === 'refused') {
      haptics.triggerFeedback('warning');
      throw new UserFacingError(describeInputError(result.error));
    }
    return result.ops;
  }

  function commitMove(
    { id, title }: PlanEvent,
    getToIndex: (plan: TripPlan) => number,
  ): Promise<void> {
    return runAction(() =>
      commitChangeSet({
        description: { code: 'moved', name: title },
        buildOps: (state, plan) => buildMoveOps(state, id, getToIndex(plan)),
      }),
    );
  }

  return {
    moveEvent: (event, toIndex) => commitMove(event, () => toIndex),
    shiftEvent: (event, offset) =>
      commitMove(event, (plan) => findDisplayIndex(plan, event) + offset),
    deleteEvent: ({ id, title }) =>
      runAction(() =>
        commitChangeSet({
          description: { code: 'deleted', name: title },
          buildOps: (state) => buildDeleteEventOps(state, id),
        }),
      ),
  };
}
