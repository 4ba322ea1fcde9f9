import {
  createId,
  listLiveRecords,
  MAX_TRIP_MEMBERS,
  upsertRecords,
  type InviteRequest,
  type RecordMetadata,
  type TripMember,
  type TripState,
} from '@daybyday/core';
import { ApiException } from '../common/api-exception.ts';
import type { LockedTrip } from '../trips/trip-store.ts';

export interface MemberKey {
  tripId: string;
  memberId: string;
}

function createRevision(
  actorId: string,
): Pick<RecordMetadata, 'revisionId' | 'updatedAt' | 'updatedBy'> {
  return { revisionId: createId(), updatedAt: new Date().toISOString(), updatedBy: actorId };
}

export function buildPendingMember(
  tripId: string,
  inviterId: string,
  { email, role }: InviteRequest,
): TripMember {
  const revision = createRevision(inviterId);
  return {
    ...revision,
    id: createId(),
    tripId,
    isDeleted: false,
    hiddenAt: null,
    isErased: false,
    createdAt: revision.updatedAt,
    fieldUpdatedAt: {},
    userId: null,
    inviteEmail: email,
    displayName: '',
    role,
    status: 'pending',
    joinedAt: null,
    awaitedUserId: null,
  };
}

/** Returns the tombstone of a pending member, without the invited address. */
export function buildInviteTombstone(member: TripMember): TripMember {
  return { ...member, isDeleted: true, status: 'removed', inviteEmail: '' };
}

/** Returns the active and the pending members. */
export function listCurrentMembers(state: TripState): TripMember[] {
  return listLiveRecords(state.tripMember).filter((member) => member.status !== 'removed');
}

/** Throws 409 unless the trip can take another member. */
export function assertMemberCapacity(state: TripState): void {
  if (listCurrentMembers(state).length >= MAX_TRIP_MEMBERS) {
    throw new ApiException(
      'too_many_members',
      `A trip has at most ${MAX_TRIP_MEMBERS} members, pending ones included`,
    );
  }
}

/** Throws 404 unless the member is active or pending. */
export function getCurrentMember(state: TripState, memberId: string): TripMember {
  const member = state.tripMember.get(memberId);
  if (!member || member.status === 'removed') {
    throw new ApiException('not_found', `The trip has no member with id ${memberId}`);
  }
  return member;
}

/** A user has at most one record in a trip, active or removed. */
export function findUserMember(state: TripState, userId: string): TripMember | undefined {
  return listLiveRecords(state.tripMember).find((member) => member.userId === userId);
}

/** Stamps the field `role` if `member` changes an active member's, so that Recent changes lists it. */
function stampRoleChange(state: TripState, member: TripMember): TripMember {
  const stored = state.tripMember.get(member.id);
  if (stored?.status !== 'active' || stored.role === member.role) {
    return member;
  }
  const revision = { id: member.revisionId, authorId: member.updatedBy };
  return {
    ...member,
    fieldUpdatedAt: { ...member.fieldUpdatedAt, role: member.updatedAt },
    fieldRevisions: { ...member.fieldRevisions, role: revision },
  };
}

/** Stores `members` as a new revision by `actorId`. */
export function saveMembers(
  trip: LockedTrip,
  actorId: string,
  members: TripMember[],
): Promise<void> {
  const revision = createRevision(actorId);
  const tripMember = members.map((member) =>
    stampRoleChange(trip.state, { ...member, ...revision }),
  );
  return trip.saveState(upsertRecords(trip.state, { tripMember }));
}
