import { compareByCreation, listLiveRecords, type TripState } from '../change-sets/index.ts';
import type { TripMember } from '../schemas/index.ts';

/**
 * `named` has no account, `former` has left the trip, and `removed` is a removed name or a revoked
 * invite. Participants are listed in this order.
 */
const PARTICIPANT_STATUSES = ['member', 'named', 'invited', 'former', 'removed'] as const;
const STATUS_BY_MEMBER_STATUS = {
  active: 'member',
  pending: 'invited',
  removed: 'former',
} as const;

/** Somebody who can pay or share an expense. */
export interface Participant {
  id: string;
  /** Empty for a revoked invite, and for a name that has been erased. */
  name: string;
  status: (typeof PARTICIPANT_STATUSES)[number];
}

export type ParticipantState = Pick<TripState, 'tripMember' | 'namedTraveller'>;

/** Returns the id of the member who has claimed the name `id`, or else `id` itself. */
export function resolveParticipantId(state: ParticipantState, id: string): string {
  const traveller = state.namedTraveller.get(id);
  const memberId = traveller?.isDeleted === false ? traveller.claimedByMemberId : null;
  return memberId !== null && state.tripMember.get(memberId)?.isDeleted === false ? memberId : id;
}

/** Describes `id` as it was before any claim. An unknown id counts as `removed`. */
export function getParticipant(state: ParticipantState, id: string): Participant {
  const member = state.tripMember.get(id);
  if (member?.isDeleted === false) {
    const name = member.displayName || member.inviteEmail;
    return { id, name, status: STATUS_BY_MEMBER_STATUS[member.status] };
  }
  const traveller = state.namedTraveller.get(id);
  const name = traveller?.name ?? '';
  const isCurrent = traveller?.isDeleted === false && !traveller.isRemoved && name !== '';
  return { id, name, status: isCurrent ? 'named' : 'removed' };
}

/** Lists each person once, so a claimed name is left out. */
export function listParticipants(state: ParticipantState): Participant[] {
  const records = [...state.tripMember.values(), ...state.namedTraveller.values()];
  return Array.from(new Set(records.sort(compareByCreation).map(({ id }) => id)))
    .filter((id) => resolveParticipantId(state, id) === id)
    .map((id) => getParticipant(state, id))
    .sort(
      (first, second) =>
        PARTICIPANT_STATUSES.indexOf(first.status) - PARTICIPANT_STATUSES.indexOf(second.status),
    );
}

/** Whether a new expense is split with this participant by default. */
export function isTravelling({ status }: Participant): boolean {
  return status === 'member' || status === 'named';
}

function isRevokedInviteWithExpenses(state: TripState, id: string): boolean {
  return (
    state.tripMember.get(id)?.isDeleted === true &&
    !state.namedTraveller.get(id)?.isRemoved &&
    listLiveRecords(state.expense).some(
      (expense) => expense.paidByMemberId === id || expense.splitMemberIds.includes(id),
    )
  );
}

/** Includes a revoked invite that expenses name, whose invitee may have joined in another way. */
export function listClaimableParticipants(state: TripState): Participant[] {
  return listParticipants(state).filter(
    ({ id, status }) => status === 'named' || isRevokedInviteWithExpenses(state, id),
  );
}

/** Returns the unclaimed names from before `member` joined; none once they have claimed one. */
export function listClaimOffers(state: TripState, member: TripMember): Participant[] {
  const { joinedAt } = member;
  const isTripCreator = member.id === member.tripId;
  const hasClaim = listLiveRecords(state.namedTraveller).some(
    ({ claimedByMemberId }) => claimedByMemberId === member.id,
  );
  if (isTripCreator || hasClaim || joinedAt === null) {
    return [];
  }
  return listClaimableParticipants(state).filter(({ id }) => {
    const record = state.tripMember.get(id) ?? state.namedTraveller.get(id);
    return record !== undefined && record.createdAt <= joinedAt;
  });
}
