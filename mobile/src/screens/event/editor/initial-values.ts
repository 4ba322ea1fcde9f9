import {
  convertEventToFormValues,
  convertProposalToFormValues,
  createEmptyFormValues,
  findPlanEvent,
  formatDurationText,
  getTripPlan,
  suggestReminderOffset,
  type EventFormContext,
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
  context: EventFormContext,
  params: RootParamList['EventEditor'],
): EventFormValues | null {
  const plan = getTripPlan(context.state);
  if ('dayId' in params) {
    const { dayId, prefill = {} } = params;
    const values =
      (prefill.proposal && convertProposalToFormValues(context, prefill.proposal, dayId)) ??
      createNewValues(context.state, dayId, prefill);
    return { ...values, reminderOffsetMin: suggestReminderOffset(plan, values) };
  }
  const event = findPlanEvent(plan, params.eventId);
  return event ? convertEventToFormValues(context, event) : null;
}
