import { useState, type ReactElement } from 'react';
import { useBusyAction, useDiscardPrompt } from '../../components';
import { useUserData } from '../../hooks/session-hooks';
import type { RouteProps } from '../../routes/routes';
import { EMPTY_CATALOGUE } from './route-catalogue';
import { chooseTripTimezone, createRouteForm, type RouteForm } from './route-form';
import { RouteEditor } from './RouteEditor';
import { resetToNewTrip, StartButtons, type StartMode } from './StartButtons';
import { useStoreCatalogue } from './stored-catalogue';
import { useConfirmEndDate } from './useConfirmEndDate';
import { useRouteCatalogue } from './useRouteCatalogue';

/** The second step of New trip. Nothing is stored until the user starts the trip. */
export function NewTripRouteScreen({
  route,
  navigation,
}: RouteProps<'NewTripRoute'>): ReactElement {
  const { fields, stops, isTimezoneChosen } = route.params;
  const { trips } = useUserData();
  const { runAction, isBusy } = useBusyAction();
  const [startMode, setStartMode] = useState<StartMode>();
  const [editedForm, setEditedForm] = useState<RouteForm>();
  const form = editedForm ?? createRouteForm(stops, fields.travelMode);
  const catalogue = useRouteCatalogue(fields, form.stops) ?? EMPTY_CATALOGUE;
  const confirmEndDate = useConfirmEndDate(fields, form, setEditedForm);
  const allowLeaving = useDiscardPrompt(editedForm !== undefined);
  const storeCatalogue = useStoreCatalogue();

  async function createTrip(mode: StartMode): Promise<void> {
    setStartMode(mode);
    const endDate = await confirmEndDate();
    if (endDate) {
      const timezone = isTimezoneChosen
        ? fields.timezone
        : chooseTripTimezone(form, fields.timezone);
      const { travelMode } = form;
      const tripId = await trips.createTrip(
        { ...fields, endDate, timezone, travelMode },
        form.stops,
      );
      storeCatalogue(tripId, catalogue);
      allowLeaving();
      navigation.dispatch(resetToNewTrip(tripId, mode));
    }
  }

  return (
    <RouteEditor
      trip={fields}
      form={form}
      catalogue={catalogue}
      canEdit
      buttons={
        <StartButtons
          busyMode={isBusy ? startMode : undefined}
          onStart={(mode) => runAction(() => createTrip(mode))}
        />
      }
      onChange={setEditedForm}
    />
  );
}
