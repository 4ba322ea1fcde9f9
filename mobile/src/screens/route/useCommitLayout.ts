import {
  buildLayoutOps,
  previewLayout,
  type DayLayout,
  type Op,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import { UserFacingError } from '../../api/errors';
import { useFormatters, type ChangeDescription } from '../../format';
import { listEventLines } from '../../format/describe-route';
import type { CommitRequest } from '../../database/trip-store';
import { getAcceptedOps } from '../../hooks/get-accepted-ops';
import { usePlatform } from '../../platform/PlatformContext';

export interface LayoutRequest {
  description: ChangeDescription;
  /** Called again at the commit, since a sync can change the plan while a dialog is open. */
  createLayout: (plan: TripPlan) => DayLayout;
  buildExtraOps?: (state: TripState) => Op[];
}

const MOVE_ACTION = { label: 'Move these too', value: 'move' } as const;
const KEEP_ACTION = { label: 'Keep their dates', value: 'keep' } as const;

function hasSameDays(first: TripPlan, second: TripPlan): boolean {
  return (
    first.days.length === second.days.length &&
    first.days.every(({ id }, index) => id === second.days[index].id)
  );
}

/**
 * Returns a function that rearranges the days in one change set. It first asks about the bookings
 * and journeys on those days, and resolves false if the user cancels.
 */
export function useCommitLayout(
  plan: TripPlan,
  commitChangeSet: (request: CommitRequest) => Promise<unknown>,
): (request: LayoutRequest) => Promise<boolean> {
  const { dialogs } = usePlatform();
  const formatters = useFormatters();

  async function askAboutFixedEvents(layout: DayLayout): Promise<'move' | 'keep' | null> {
    const { heldEvents, blockingEvents } = previewLayout(plan, layout);
    if (heldEvents.length === 0) {
      return 'keep';
    }
    const blockingEvent = blockingEvents.at(0);
    const paragraphs = [
      listEventLines(heldEvents, formatters).join('\n'),
      blockingEvent && `Unless it moves, ${blockingEvent.title} would be outside the trip.`,
      heldEvents.some(({ booking }) => booking) &&
        "Moving a booking here doesn't rebook it. Trip check will remind you.",
    ];
    return dialogs.showDialog({
      title: 'Some plans have a fixed date',
      message: paragraphs.filter(Boolean).join('\n\n'),
      actions: blockingEvent ? [MOVE_ACTION] : [MOVE_ACTION, KEEP_ACTION],
    });
  }

  return async ({ description, createLayout, buildExtraOps }) => {
    const answer = await askAboutFixedEvents(createLayout(plan));
    if (!answer) {
      return false;
    }
    await commitChangeSet({
      description,
      buildOps: (state, currentPlan) => {
        if (!hasSameDays(plan, currentPlan)) {
          throw new UserFacingError(
            "The trip's dates have just changed. Check them and try again.",
          );
        }
        const result = buildLayoutOps(state, createLayout(currentPlan), {
          movesFixedEvents: answer === 'move',
        });
        return [...getAcceptedOps(result), ...(buildExtraOps?.(state) ?? [])];
      },
    });
    return true;
  };
}
