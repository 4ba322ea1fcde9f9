import type { User, UserUpdateRequest } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service.ts';
import { saveMembers } from '../members/member-records.ts';
import { TripStore } from '../trips/trip-store.ts';
import { lockUserTrips } from './lock-user-trips.ts';
import { getUser, lockUser, serializeUser } from '../users/user-queries.ts';
import { users } from '../users/users.table.ts';

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: DatabaseService,
    private readonly tripStore: TripStore,
  ) {}

  async getProfile(userId: string): Promise<User> {
    return serializeUser(await getUser(this.database.orm, userId));
  }

  /** Also renames the user's member records, from which companions read the name. */
  updateProfile(userId: string, { displayName }: UserUpdateRequest): Promise<User> {
    return this.database.runInTransaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      await transaction.orm.update(users).set({ displayName }).where(eq(users.id, userId));
      for (const { trip, member } of await lockUserTrips(this.tripStore, transaction, userId)) {
        // A trip that the user has left does not learn the new name.
        if (member.status === 'active') {
          await saveMembers(trip, userId, [{ ...member, displayName }]);
        }
      }
      return serializeUser({ ...user, displayName });
    });
  }
}
