import type { AccountExport, ExportedTrip, TripPullResponse } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.ts';
import { listUserReplies } from '../guide/conversation/conversation-queries.ts';
import { findUserMember } from '../members/member-records.ts';
import { readRecordsAsJson } from '../trips/read-records.ts';
import { TripStore } from '../trips/trip-store.ts';
import { TripsService } from '../trips/trips.service.ts';
import { exportFormerTrip } from './export-former-trip.ts';
import { ProfileService } from './profile.service.ts';

type TripExport =
  { isFormer: false; pull: TripPullResponse } | { isFormer: true; trip: ExportedTrip };

@Injectable()
export class AccountExportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly tripStore: TripStore,
    private readonly tripsService: TripsService,
    private readonly profileService: ProfileService,
  ) {}

  async exportAccount(userId: string): Promise<AccountExport> {
    const account: AccountExport = {
      ...(await this.exportUser(userId)),
      trips: [],
      formerTrips: [],
    };
    for await (const entry of this.iterateTrips(userId)) {
      if (entry.isFormer) {
        account.formerTrips.push(entry.trip);
      } else {
        account.trips.push(entry.pull);
      }
    }
    return account;
  }

  async exportUser(userId: string): Promise<Pick<AccountExport, 'user' | 'guideMessages'>> {
    return {
      user: await this.profileService.getProfile(userId),
      guideMessages: await listUserReplies(this.database.orm, userId),
    };
  }

  /** Reads one trip at a time, of those of which the user is or was a member. */
  async *iterateTrips(userId: string): AsyncGenerator<TripExport> {
    const { trips: entries } = await this.tripsService.listTrips(userId);
    for (const { id: tripId } of entries) {
      const json = await readRecordsAsJson(this.database.pool, {
        tripId,
        sinceVersion: 0,
        readerId: userId,
      });
      if (json !== undefined) {
        yield { isFormer: false, pull: JSON.parse(json) as TripPullResponse };
        continue;
      }
      const state = await this.tripStore.readState(tripId);
      const member = findUserMember(state, userId);
      // A deleted trip has no members.
      if (member) {
        yield { isFormer: true, trip: exportFormerTrip(state, member) };
      }
    }
  }
}
