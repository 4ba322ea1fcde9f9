import type { TripMember } from '@daybyday/core';
import { and, eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/database.service.ts';
import { findUserMember } from '../members/member-records.ts';
import { tripMembers } from '../trips/trip-records.table.ts';
import type { LockedTrip, TripStore } from '../trips/trip-store.ts';
import { tripRemovals, trips } from '../trips/trips.table.ts';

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
  const { orm } = transaction;
  const rows = await union(
    orm
      .select({ tripId: tripMembers.tripId })
      .from(tripMembers)
      .where(and(eq(tripMembers.userId, userId), eq(tripMembers.status, 'active'))),
    orm
      .select({ tripId: tripRemovals.tripId })
      .from(tripRemovals)
      .innerJoin(trips, eq(trips.id, tripRemovals.tripId))
      .where(eq(tripRemovals.userId, userId)),
  );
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
