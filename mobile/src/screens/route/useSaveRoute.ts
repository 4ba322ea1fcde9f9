import {
  buildRouteOps,
  buildUpdateOps,
  createRouteLayout,
  getTripPlan,
  listPlanEvents,
  listRouteStops,
  previewLayout,
  type Op,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import { formatCount } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { chooseTripTimezone, type RouteDraft } from './route-draft';
import { useCommitLayout } from './useCommitLayout';

const DESCRIPTION = { code: 'route_changed' } as const;

/** The zone follows the route only while no event depends on it. */
function buildTripOps(state: TripState, draft: RouteDraft): Op[] {
  const plan = getTripPlan(state);
  const timezone =
    listPlanEvents(plan).length === 0 ? chooseTripTimezone(draft, plan.timezone) : plan.timezone;
  return buildUpdateOps(state, 'trip', plan.id, { travelMode: draft.travelMode, timezone });
}

/** Returns a function that saves a route as one change set. It resolves false if the user cancels. */
export function useSaveRoute(plan: TripPlan): (draft: RouteDraft) => Promise<boolean> {
  const { dialogs } = usePlatform();
  const commitChangeSet = useCommitChangeSet(plan.id);
  const commitLayout = useCommitLayout(plan);

  async function askAboutPlans({ stops }: RouteDraft): Promise<'move' | 'keep' | null> {
    const { movedEvents } = previewLayout(
      plan,
      createRouteLayout(plan, listRouteStops(plan), stops),
    );
    if (movedEvents.length === 0 || listRouteStops(plan).length === 0) {
      return 'move';
    }
    return dialogs.showDialog({
      title: 'Move your plans with the route?',
      message: `To stay with their destinations, ${formatCount(movedEvents.length, 'event')} would change date.`,
      actions: [
        { label: 'Keep events on their dates', value: 'keep' },
        { label: 'Move the plans', value: 'move' },
      ],
    });
  }

  return async (draft) => {
    if (draft.stops.length === 0) {
      await commitChangeSet({
        description: DESCRIPTION,
        buildOps: (state) => [...buildRouteOps(state, []), ...buildTripOps(state, draft)],
      });
      return true;
    }
    const answer = await askAboutPlans(draft);
    if (!answer) {
      return false;
    }
    return commitLayout({
      description: DESCRIPTION,
      createLayout: (currentPlan) =>
        createRouteLayout(
          currentPlan,
          answer === 'move' ? listRouteStops(currentPlan) : [],
          draft.stops,
        ),
      buildExtraOps: (state) => buildTripOps(state, draft),
    });
  };
}
