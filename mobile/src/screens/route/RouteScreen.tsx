import {
  getDestinationCoordinates,
  listRouteStops,
  type RouteStop,
  type TripPlan,
} from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { Button, useBusyAction, useDiscardPrompt } from '../../components';
import { getDestinationName } from '../../format/describe-route';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import type { RouteProps } from '../../routes/routes';
import { hasSamePlaces, listImpliedStops, type RouteCatalogue } from './route-catalogue';
import { createRouteForm, type RouteForm } from './route-form';
import { RouteEditor } from './RouteEditor';
import { useStoredCatalogue } from './stored-catalogue';
import { useConfirmEndDate } from './useConfirmEndDate';
import { useSaveRoute } from './useSaveRoute';

/** A trip without a route spends every night at its destination. */
function listDefaultStops(plan: TripPlan, { place, routes }: RouteCatalogue): RouteStop[] {
  const nightCount = plan.days.length - 1;
  if (place) {
    return listImpliedStops(place, routes, nightCount);
  }
  const coordinates = getDestinationCoordinates(plan);
  const details = {
    providerPlaceId: null,
    name: getDestinationName(plan.destination) || plan.title,
    timezone: plan.timezone,
  };
  return coordinates
    ? [{ place: { ...coordinates, ...details, category: 'city' }, nightCount }]
    : [];
}

export function RouteScreen({ route, navigation }: RouteProps<'Route'>): ReactElement {
  const plan = useTripPlan(route.params.tripId);
  const canEdit = useCanEdit(plan.id);
  const { runAction, isBusy } = useBusyAction();
  const [editedForm, setEditedForm] = useState<RouteForm>();
  const savedStops = listRouteStops(plan).map((stop, previousIndex) => ({
    ...stop,
    previousIndex,
  }));
  const catalogue = useStoredCatalogue(plan, editedForm?.stops ?? savedStops);
  const initialStops = savedStops.length > 0 ? savedStops : listDefaultStops(plan, catalogue);
  const form = editedForm ?? createRouteForm(initialStops, plan.travelMode);
  const confirmEndDate = useConfirmEndDate(plan, form, setEditedForm);
  const allowLeaving = useDiscardPrompt(editedForm !== undefined);
  const saveRoute = useSaveRoute(plan);

  async function saveForm(): Promise<void> {
    const endDate = await confirmEndDate();
    const needsNoRoute =
      savedStops.length === 0 &&
      endDate === plan.endDate &&
      hasSamePlaces(form.stops, initialStops);
    if (endDate && (await saveRoute(needsNoRoute ? { ...form, stops: [] } : form))) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <RouteEditor
      trip={plan}
      form={form}
      catalogue={catalogue}
      canEdit={canEdit}
      buttons={
        <Button label="Save" size="large" isBusy={isBusy} onPress={() => runAction(saveForm)} />
      }
      onChange={setEditedForm}
    />
  );
}
