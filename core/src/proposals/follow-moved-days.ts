import type { TripState } from '../change-sets/index.ts';
import type { LocalDate } from '../time/index.ts';
import type { GuideResponse } from './guide-messages.ts';
import type { Proposal } from './proposal.ts';

function findNewDate(state: TripState, { payload }: Proposal): LocalDate | undefined {
  const day = state.day.get(payload.dayId ?? '');
  return day && !day.isDeleted && day.date !== payload.date ? day.date : undefined;
}

/** Returns `reply` with its additions and day titles on the dates that their days have now. */
export function followMovedDays(state: TripState, reply: GuideResponse): GuideResponse {
  const newDateByDate = new Map<LocalDate | null, LocalDate>();
  const proposals = reply.proposals.map((proposal) => {
    const date = findNewDate(state, proposal);
    if (!date) {
      return proposal;
    }
    newDateByDate.set(proposal.payload.date, date);
    return { ...proposal, payload: { ...proposal.payload, date } };
  });
  if (newDateByDate.size === 0) {
    return reply;
  }
  const days = reply.days?.map((day) => ({
    ...day,
    date: newDateByDate.get(day.date) ?? day.date,
  }));
  return { ...reply, proposals, days };
}
