import type { PlanEvent, ProposalDraft } from '@daybyday/core';

export function buildMoveDraft(
  event: PlanEvent,
  { date, startTime }: Pick<PlanEvent, 'date' | 'startTime'>,
  reason: string,
): ProposalDraft {
  return { action: 'move', eventId: event.id, date, event: { startTime }, reason };
}
