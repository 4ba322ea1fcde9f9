import type { User, UserUpdateRequest } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DatabaseService, type Transaction } from '../database/database.service.ts';
import { saveMembers } from '../members/member-records.ts';
import { TripStore } from '../trips/trip-store.ts';
import { lockUserTrips } from './lock-user-trips.ts';
import { getUser, lockUser, serializeUser, type UserRow } from '../users/user-queries.ts';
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

  updateProfile(userId: string, { displayName }: UserUpdateRequest): Promise<User> {
    return this.database.runInTransaction(async (transaction) =>
      this.saveUser(transaction, await lockUser(transaction, userId), { displayName }),
    );
  }

  /** Changes a locked user, and their member records, from which companions read name and address. */
  async saveUser(
    transaction: Transaction,
    lockedUser: UserRow,
    changes: Partial<UserRow>,
  ): Promise<User> {
    const user = { ...lockedUser, ...changes };
    await transaction.orm.update(users).set(changes).where(eq(users.id, user.id));
    for (const { trip, member } of await lockUserTrips(this.tripStore, transaction, user.id)) {
      // A trip that the user has left learns nothing new.
      if (member.status === 'active') {
        await saveMembers(trip, user.id, [
          { ...member, displayName: user.displayName, inviteEmail: user.email },
        ]);
      }
    }
    return serializeUser(user);
  }
}
