import {
  addDaysToDate,
  countDaysBetween,
  fitNights,
  sumNights,
  type LocalDate,
  type Trip,
} from '@daybyday/core';
import { formatCount, useFormatters } from '../../format';
import { usePlatform } from '../../platform/PlatformContext';
import type { RouteForm } from './route-form';

/**
 * Returns a function that resolves the end date of `form`, and asks first if that is not the
 * trip's. It resolves null if the user cancels, or has the nights fitted and so must review them.
 */
export function useConfirmEndDate(
  { startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>,
  form: RouteForm,
  onChange: (form: RouteForm) => void,
): () => Promise<LocalDate | null> {
  const { dialogs } = usePlatform();
  const { formatDayAndDate } = useFormatters();

  return async () => {
    const tripNightCount = countDaysBetween(startDate, endDate);
    const nightCount = sumNights(form.stops);
    if (form.stops.length === 0 || nightCount === tripNightCount) {
      return endDate;
    }
    const routeEndDate = addDaysToDate(startDate, nightCount);
    const datesAction = { label: `End on ${formatDayAndDate(routeEndDate)}`, value: 'dates' };
    const nightsAction = { label: 'Fit it to my dates', value: 'nights' };
    const answer = await dialogs.showDialog({
      title: `This route takes ${formatCount(nightCount, 'night')}`,
      message: `Your trip has ${tripNightCount}, and ends on ${formatDayAndDate(endDate)}.`,
      actions: form.stops.length > tripNightCount ? [datesAction] : [datesAction, nightsAction],
    });
    if (answer === nightsAction.value) {
      onChange({ ...form, stops: fitNights(form.stops, tripNightCount) });
    }
    return answer === datesAction.value ? routeEndDate : null;
  };
}
