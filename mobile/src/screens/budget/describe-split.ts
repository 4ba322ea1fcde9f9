import { getSplit, isTravelling, resolveParticipantId, type Expense } from '@daybyday/core';
import { capitalizeText, formatList, joinDetails } from '../../format';
import type { TripParticipants } from '../../hooks/useParticipants';

function describeSharers(sharerIds: string[], { participants, getName }: TripParticipants): string {
  const travellerIds = participants.filter(isTravelling).map(({ id }) => id);
  const excludedIds = travellerIds.filter((id) => !sharerIds.includes(id));
  const hasOnlyTravellers = sharerIds.every((id) => travellerIds.includes(id));
  if (sharerIds.length < 3 || excludedIds.length > 1 || !hasOnlyTravellers) {
    return formatList(sharerIds.map(getName));
  }
  return excludedIds.length === 0 ? 'everyone' : `everyone but ${getName(excludedIds[0])}`;
}

/** "Sam paid · shared by you and Kim". Undefined for a solo traveller's own expense. */
export function describeSplit(expense: Expense, people: TripParticipants): string | undefined {
  const { participantState, participants, ownMemberId, getName } = people;
  if (expense.paidByMemberId === null) {
    return undefined;
  }
  const payerId = resolveParticipantId(participantState, expense.paidByMemberId);
  const { weightById } = getSplit(participantState, expense);
  const sharerIds = [...weightById.keys()];
  const verb = expense.amountMinor < 0 ? 'got a refund' : 'paid';
  const payerText = capitalizeText(`${getName(payerId)} ${verb}`);
  if (sharerIds.length > 1) {
    const methodText = new Set(weightById.values()).size === 1 ? 'shared' : 'shared unequally';
    return joinDetails(payerText, `${methodText} by ${describeSharers(sharerIds, people)}`);
  }
  if (sharerIds.length === 1 && sharerIds[0] !== payerId) {
    return `${payerText} for ${getName(sharerIds[0])}`;
  }
  return participants.length === 1 && payerId === ownMemberId
    ? undefined
    : joinDetails(payerText, 'not shared');
}
