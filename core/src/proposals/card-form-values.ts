import {
  convertEventToFormValues,
  type EventFormContext,
  type EventFormValues,
} from '../event-form/index.ts';
import { findPlanEvent, getTripPlan } from '../plan/index.ts';
import { projectProposals } from './apply-cards.ts';
import type { Proposal } from './proposal.ts';

/** Returns the editor's values for the event that `proposal` adds, on the day `dayId`. */
export function convertProposalToFormValues(
  context: EventFormContext,
  proposal: Proposal,
  dayId: string,
): EventFormValues | undefined {
  const payload = { ...proposal.payload, date: context.state.day.get(dayId)?.date ?? null };
  const state = projectProposals(context.state, [{ ...proposal, payload }]);
  const event = findPlanEvent(getTripPlan(state), payload.eventId);
  return event ? convertEventToFormValues({ ...context, state }, event) : undefined;
}
