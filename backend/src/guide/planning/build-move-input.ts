import type { PlanEvent, ProposalInput } from '@daybyday/core';

export function buildMoveInput(
  event: PlanEvent,
  { date, startTime }: Pick<PlanEvent, 'date' | 'startTime'>,
  reason: string,
): ProposalInput {
  return { action: 'move', eventId: event.id, date, event: { startTime }, reason };
}
