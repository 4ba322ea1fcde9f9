import { findTrip, listLiveRecords, upsertRecords, type TripState } from '../change-sets/index.ts';
import type { TripMember } from '../schemas/index.ts';

/** The fields of a member that decide their access, without a name or an address. */
export type MemberAccess = Pick<TripMember, 'id' | 'role' | 'status' | 'updatedAt' | 'updatedBy'>;

/**
 * Repeats the removals, role changes and transfer in `members` that are later than the restored
 * `state`. It admits nobody, so the owner stays if their successor joined after the backup.
 */
export function replayMemberChanges(state: TripState, members: readonly MemberAccess[]): TripState {
  const trip = findTrip(state);
  if (!trip) {
    return state;
  }
  const accessById = new Map(members.map((access) => [access.id, access]));
  const changedMembers = listLiveRecords(state.tripMember).flatMap((stored) => {
    const access = accessById.get(stored.id);
    if (stored.status !== 'active' || !access || access.updatedAt <= stored.updatedAt) {
      return [];
    }
    return { ...stored, ...access, ...(access.status === 'removed' && { inviteEmail: '' }) };
  });
  const ownerId = changedMembers.find(({ role }) => role === 'owner')?.userId;
  return ownerId
    ? upsertRecords(state, { trip: [{ ...trip, ownerId }], tripMember: changedMembers })
    : upsertRecords(state, {
        tripMember: changedMembers.filter(({ userId }) => userId !== trip.ownerId),
      });
}
