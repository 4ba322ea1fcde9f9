import type { GuideContext } from '@daybyday/backend/guide/guide-model';
import type { LocalDate, LocalTime, ProposalInput, Stop, UnscheduledReason } from '@daybyday/core';

const NO_SLOT_NOTES: Record<UnscheduledReason, string> = {
  closed: "It isn't open long enough that day.",
  pace_limit: 'That day is already full.',
  no_free_time: "I couldn't find a free slot for it.",
};

export interface Position {
  date: LocalDate;
  startTime: LocalTime | null;
  /** Says why there is no free slot. */
  note?: string;
}

/** A `time` that the traveller named is kept, even if it earns the card a warning. */
export function choosePosition(
  { tools }: GuideContext,
  stop: Stop,
  dayIndex?: number,
  time?: LocalTime,
): Position {
  if (time) {
    return { date: tools.findDate(stop, time, dayIndex), startTime: time };
  }
  const slot = tools.findSlot(stop, dayIndex);
  return slot.status === 'found'
    ? slot
    : { date: slot.date, startTime: null, note: NO_SLOT_NOTES[slot.reason] };
}

/** Returns a sentence that points to the warnings of `proposalInputs`, if they have any. */
export async function mentionWarnings(
  { tools }: GuideContext,
  proposalInputs: ProposalInput[],
): Promise<string | false> {
  const { proposals } = await tools.validateProposals(proposalInputs);
  return (
    proposals.some(({ warnings }) => warnings.length > 0) && 'Check the warning before you approve.'
  );
}
