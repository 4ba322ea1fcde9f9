import {
  buildRouteOps,
  buildUpdateOps,
  createRouteLayout,
  getPlaceKey,
  getTripPlan,
  listPlanEvents,
  listRouteStops,
  previewLayout,
  type Op,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import { formatCount } from '../../format';
import { useCommitForm } from '../../hooks/edit-hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { chooseTripTimezone, type RouteForm } from './route-form';
import { useCommitLayout } from './useCommitLayout';

const DESCRIPTION = { code: 'route_changed' } as const;

/** The zone follows the route only while no event depends on it. */
function buildTripOps(state: TripState, form: RouteForm): Op[] {
  const plan = getTripPlan(state);
  const timezone =
    listPlanEvents(plan).length === 0 ? chooseTripTimezone(form, plan.timezone) : plan.timezone;
  return buildUpdateOps(state, 'trip', plan.id, { travelMode: form.travelMode, timezone });
}

/** Names the destinations that have events and are not among `stops`; empty if there is none. */
function describeLeftoverPlans({ days }: TripPlan, stops: RouteForm['stops']): string {
  const placeKeys = stops.map(({ place }) => getPlaceKey(place));
  const names = days.flatMap(({ destination, events }) =>
    destination && events.length > 0 && !placeKeys.includes(getPlaceKey(destination))
      ? destination.name
      : [],
  );
  return names.length === 0
    ? ''
    : `Your plans in ${[...new Set(names)].join(' and ')} stay in the trip, for you to move or delete.`;
}

/** Returns a function that saves a route as one change set. It resolves false if the user cancels. */
export function useSaveRoute(plan: TripPlan): (form: RouteForm) => Promise<boolean> {
  const { dialogs } = usePlatform();
  const commitChangeSet = useCommitForm(plan.id);
  const commitLayout = useCommitLayout(plan, commitChangeSet);

  async function askAboutPlans({ stops }: RouteForm): Promise<'move' | 'keep' | null> {
    const previousStops = listRouteStops(plan);
    const { movedEvents } = previewLayout(plan, createRouteLayout(plan, previousStops, stops));
    const leftoverText = describeLeftoverPlans(plan, stops);
    if (movedEvents.length > 0 && previousStops.length > 0) {
      const eventText = formatCount(movedEvents.length, 'event');
      return dialogs.showDialog({
        title: 'Move your plans with the route?',
        message: `That changes the date or the nights of ${eventText}. ${leftoverText}`.trim(),
        actions: [
          { label: 'Keep events on their dates', value: 'keep' },
          { label: 'Move the plans', value: 'move' },
        ],
      });
    }
    if (leftoverText === '') {
      return 'move';
    }
    return dialogs.showDialog({
      title: 'Change the route?',
      message: leftoverText,
      actions: [{ label: 'Change the route', value: 'move' }],
    });
  }

  return async (form) => {
    if (form.stops.length === 0) {
      await commitChangeSet({
        description: DESCRIPTION,
        buildOps: (state) => [...buildRouteOps(state, []), ...buildTripOps(state, form)],
      });
      return true;
    }
    const answer = await askAboutPlans(form);
    if (!answer) {
      return false;
    }
    return commitLayout({
      description: DESCRIPTION,
      createLayout: (currentPlan) =>
        createRouteLayout(
          currentPlan,
          answer === 'move' ? listRouteStops(currentPlan) : [],
          form.stops,
        ),
      buildExtraOps: (state) => buildTripOps(state, form),
    });
  };
}
