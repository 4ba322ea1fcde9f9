import {
  convertEventToFormValues,
  createEmptyFormValues,
  findPlanEvent,
  formatDurationText,
  getTripPlan,
  type EventFormValues,
  type TripState,
} from '@daybyday/core';
import type { EventPrefill, RootParamList } from '../../../routes/routes';

/** A place without coordinates cannot be stored, so the title or the note keeps its name. */
function createNewValues(state: TripState, dayId: string, prefill: EventPrefill): EventFormValues {
  const emptyValues = createEmptyFormValues(dayId);
  const { placeName = '', title = placeName, note = '' } = prefill;
  return {
    ...emptyValues,
    type: prefill.type ?? emptyValues.type,
    title,
    startTime: prefill.startTime ?? null,
    durationText: formatDurationText(prefill.durationMin ?? 0),
    nightCount: prefill.nightCount ?? emptyValues.nightCount,
    place: state.place.get(prefill.placeId ?? '') ?? null,
    note: `${title}\n${note}`.includes(placeName) ? note : `${placeName}\n${note}`.trim(),
  };
}

/** Returns null if `params` names an event that the trip does not have. */
export function getInitialValues(
  state: TripState,
  params: RootParamList['EventEditor'],
): EventFormValues | null {
  if ('dayId' in params) {
    return createNewValues(state, params.dayId, params.prefill ?? {});
  }
  const event = findPlanEvent(getTripPlan(state), params.eventId);
  return event ? convertEventToFormValues(state, event) : null;
}
