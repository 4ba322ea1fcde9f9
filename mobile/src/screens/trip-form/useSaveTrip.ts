import {
  buildBookingZoneOps,
  buildDateChangeOps,
  buildUpdateOps,
  pickChanges,
  type Op,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import { useFormatters } from '../../format';
import { usePlatform } from '../../platform/PlatformContext';
import { useCommitForm } from '../../hooks/edit-hooks';
import { getAcceptedOps } from '../../hooks/get-accepted-ops';
import { askDateChange, type DateChangeAnswers } from './ask-date-change';
import type { TripFormValues } from './trip-form-schema';
import { useResolveDestination } from './useResolveDestination';

function buildDateOps(state: TripState, { change, removedDayAction }: DateChangeAnswers): Op[] {
  return getAcceptedOps(buildDateChangeOps(state, change, removedDayAction));
}

/**
 * Returns a function that commits the fields which differ from `initialValues`, so a companion's
 * edit to another field survives. It resolves false if the user cancels a question about the dates.
 */
export function useSaveTrip(
  plan: TripPlan,
  initialValues: TripFormValues,
): (values: TripFormValues) => Promise<boolean> {
  const { dialogs } = usePlatform();
  const formatters = useFormatters();
  const commitChangeSet = useCommitForm(plan.id);
  const resolveDestination = useResolveDestination();

  return async (values) => {
    const { destination, destinationLat, destinationLng } = initialValues;
    // The currency is left out, because changing it converts the trip's expenses at a given rate.
    const { startDate, endDate, currency, isTimezoneChosen, destinationPlace, ...details } =
      values.destination === destination && values.destinationLat === null
        ? { ...values, destinationLat, destinationLng }
        : await resolveDestination(values);
    const changedDetails = pickChanges(details, initialValues);

    const hasNewZone = details.timezone !== initialValues.timezone;
    const hasNewDates = startDate !== initialValues.startDate || endDate !== initialValues.endDate;
    const answers = hasNewDates
      ? await askDateChange(dialogs, plan, { startDate, endDate }, formatters)
      : null;
    if (hasNewDates && !answers) {
      return false;
    }
    await commitChangeSet({
      description: { code: hasNewDates ? 'dates_changed' : 'trip_edited' },
      buildOps: (state) => {
        const dateOps = answers ? buildDateOps(state, answers) : [];
        return [
          ...dateOps,
          ...buildUpdateOps(state, 'trip', plan.id, changedDetails),
          ...(hasNewZone ? buildBookingZoneOps(state, details.timezone, dateOps) : []),
        ];
      },
    });
    return true;
  };
}
