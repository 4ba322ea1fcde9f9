import type { TripMember } from '@daybyday/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database.service.ts';
import { findUserMember } from '../members/member-records.ts';
import { tripMembers } from '../trips/trip-records.table.ts';
import type { LockedTrip, TripStore } from '../trips/trip-store.ts';

export interface Membership {
  trip: LockedTrip;
  member: TripMember;
}

/** Locks every trip of which the user is or was a member. Call `lockUser` first. */
export async function lockUserTrips(
  tripStore: TripStore,
  transaction: Transaction,
  userId: string,
): Promise<Membership[]> {
  const rows = await transaction.orm
    .selectDistinct({ tripId: tripMembers.tripId })
    .from(tripMembers)
    .where(eq(tripMembers.userId, userId));
  const memberships: Membership[] = [];
  for (const tripId of rows.map((row) => row.tripId).sort()) {
    const trip = await tripStore.lockTrip(transaction, tripId);
    const member = findUserMember(trip.state, userId);
    // The trip may have been deleted before its lock was granted.
    if (member) {
      memberships.push({ trip, member });
    }
  }
  return memberships;
}
