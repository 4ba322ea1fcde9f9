import { MAX_TRIP_MEMBERS } from '../accounts/index.ts';
import { findTrip, listLiveRecords, type TripState } from '../change-sets/index.ts';
import type { MergeTransaction } from '../change-sets/merge-transaction.ts';
import type { TripMember } from '../schemas/index.ts';

/** Counts former members and revoked invites too. It bounds the work of one request. */
const MAX_RECOVERED_MEMBERS = 10 * MAX_TRIP_MEMBERS;

function findActiveMember(state: TripState, userId: string | undefined): TripMember | undefined {
  return listLiveRecords(state.tripMember).find(
    (member) => member.userId === userId && member.status === 'active',
  );
}

/** The owner's copy alone makes nobody a member: whoever joined after the backup is only awaited. */
function buildMember(stored: TripMember | undefined, offered: TripMember): TripMember {
  const member: TripMember = {
    ...offered,
    role: offered.role === 'owner' ? 'editor' : offered.role,
  };
  if (offered.status === 'removed') {
    const userId = stored?.userId ?? offered.userId;
    return { ...member, userId, isDeleted: userId === null, inviteEmail: '' };
  }
  const awaitedUserId = offered.userId ?? offered.awaitedUserId;
  if (!stored?.userId) {
    return { ...member, userId: null, status: 'pending', awaitedUserId };
  }
  const { role, revisionId, updatedAt, updatedBy } = member;
  const changes = { role, revisionId, updatedAt, updatedBy };
  return stored.status === 'active'
    ? { ...stored, ...changes }
    : { ...stored, ...changes, awaitedUserId, joinedAt: offered.joinedAt };
}

/** A user has at most one record, and a trip at most `MAX_TRIP_MEMBERS`. */
function canStoreMember(state: TripState, member: TripMember): boolean {
  const userId = member.userId ?? member.awaitedUserId;
  const otherMembers = listLiveRecords(state.tripMember).filter(({ id }) => id !== member.id);
  const currentCount = otherMembers.filter(({ status }) => status !== 'removed').length;
  return (
    (userId === null || otherMembers.every((other) => other.userId !== userId)) &&
    (member.status === 'removed' || currentCount < MAX_TRIP_MEMBERS)
  );
}

/** A restore without an access journal leaves each companion pending, with their `userId`. */
function reactivateSuspendedMembers(transaction: MergeTransaction, offer: TripState): void {
  listLiveRecords(transaction.state.tripMember)
    .filter(
      ({ status, userId }) => status === 'pending' && userId && findActiveMember(offer, userId),
    )
    .forEach((member) => transaction.putRecord('tripMember', { ...member, status: 'active' }));
}

function repeatOwnershipTransfer(transaction: MergeTransaction, offer: TripState): void {
  const { state, revision } = transaction;
  const trip = findTrip(state);
  const ownerId = findTrip(offer)?.ownerId;
  const storedOwner = findActiveMember(state, revision.author.id);
  const nextOwner = findActiveMember(state, ownerId);
  if (!trip || !ownerId || !storedOwner || !nextOwner || nextOwner === storedOwner) {
    return;
  }
  const updatedAt = offer.tripMember.get(storedOwner.id)?.updatedAt ?? '';
  if (updatedAt > storedOwner.updatedAt) {
    transaction.putRecord('tripMember', { ...storedOwner, role: 'editor' });
    transaction.putRecord('tripMember', { ...nextOwner, role: 'owner' });
    transaction.putRecord('trip', { ...trip, ownerId });
  }
}

/** Repeats the invites, role changes, removals and transfer that the owner's copy shows. */
export function recoverMembers(transaction: MergeTransaction, offer: TripState): void {
  reactivateSuspendedMembers(transaction, offer);
  // Removals come first, because they make room for the members who replaced them.
  const offeredMembers = Array.from(offer.tripMember.values()).sort(
    (first, second) => Number(second.status === 'removed') - Number(first.status === 'removed'),
  );
  for (const offered of offeredMembers.slice(-MAX_RECOVERED_MEMBERS)) {
    const stored = transaction.state.tripMember.get(offered.id);
    const isLater = !stored || (!stored.isDeleted && offered.updatedAt > stored.updatedAt);
    const member = buildMember(stored, offered);
    if (isLater && stored?.role !== 'owner' && canStoreMember(transaction.state, member)) {
      transaction.putRecord('tripMember', member);
    }
  }
  repeatOwnershipTransfer(transaction, offer);
}

/**
 * Activates the user's own lost membership: as the owner of a trip that the server lacks, or as an
 * awaited companion of the owner whom the user's copy names.
 */
export function recoverOwnMembership(transaction: MergeTransaction, offer: TripState): void {
  const { state, revision } = transaction;
  const { id: userId, email: inviteEmail, displayName } = revision.author;
  const ownerId = offer.trip.get(revision.tripId)?.ownerId;
  const values = { userId, inviteEmail, displayName, status: 'active' } as const;
  const ownMember = findActiveMember(offer, userId);
  const awaitedMember = listLiveRecords(state.tripMember).find(
    (member) => member.awaitedUserId === userId,
  );
  if (state.trip.size === 0 && ownerId === userId && ownMember) {
    transaction.putRecord('tripMember', { ...ownMember, ...values, role: 'owner' });
  } else if (
    awaitedMember &&
    findActiveMember(state, ownerId) &&
    canStoreMember(state, awaitedMember)
  ) {
    transaction.putRecord('tripMember', { ...awaitedMember, ...values });
  }
}

/** Whether the user's copy shows a promotion that only the owner's copy can repeat. */
export function isPromotionAwaited(state: TripState, offer: TripState, userId: string): boolean {
  const stored = findActiveMember(state, userId);
  const offered = findActiveMember(offer, userId);
  return (
    stored?.role === 'viewer' &&
    !!offered &&
    offered.role !== 'viewer' &&
    offered.updatedAt > stored.updatedAt
  );
}
